import { readFile } from 'node:fs/promises';
import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { ApiError } from '@swimtrack/api/errors';
import type { Db } from '../../db/tables.ts';
import type { AppleSettings } from '../../settings.ts';
import {
  ENDED,
  recordPurchase,
  requireOwnPremium,
  testPurchaseRefusal,
  type PurchaseState,
} from './purchase.ts';

type StoreContext = { db: Db };
type Transaction = JWSTransactionDecodedPayload;

const statusOf = (error: unknown) => (error instanceof VerificationException ? error.status : undefined);

function refuse(error: unknown): never {
  if (statusOf(error) === undefined) throw error;
  throw statusOf(error) === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
    ? new ApiError('unavailable', 'The App Store cannot be reached. Try again later.')
    : new ApiError('invalid', 'The App Store did not sign this for this app');
}

// Apple may change the case of the UUID that the app gave it.
const ownerOf = (transaction: Transaction) => transaction.appAccountToken?.toLowerCase();

const isWithdrawn = ({ revocationDate, isUpgraded }: Transaction) =>
  revocationDate !== undefined || isUpgraded;

/** Each billing period is its own purchase, so that the refund of an old one leaves the present one alone. */
const periodOf = (transaction: Transaction, userId: string): PurchaseState => ({
  store: 'apple',
  purchaseId: String(transaction.transactionId),
  userId,
  expiresAt: isWithdrawn(transaction) ? ENDED : (transaction.expiresDate ?? ENDED),
  statedAt: transaction.signedDate ?? 0,
});

export async function openAppStore(settings: AppleSettings, options: { acceptsTestPurchases: boolean }) {
  const { bundleId, appId, productIds, checksRevocation } = settings;
  const roots = await Promise.all(settings.rootCertificateFiles.map((file) => readFile(file)));
  // Never the Xcode or LocalTesting environments, whose verifiers accept unsigned tokens.
  const production = new SignedDataVerifier(roots, checksRevocation, Environment.PRODUCTION, bundleId, appId);
  const sandbox = new SignedDataVerifier(roots, checksRevocation, Environment.SANDBOX, bundleId);

  /** A sandbox notification fails in production on its missing app id, before its environment is looked at. */
  const verify = <T>(decode: (verifier: SignedDataVerifier) => Promise<T>): Promise<T> =>
    decode(production)
      .catch((error: unknown) => {
        const { INVALID_ENVIRONMENT, INVALID_APP_IDENTIFIER } = VerificationStatus;
        if (statusOf(error) !== INVALID_ENVIRONMENT && statusOf(error) !== INVALID_APP_IDENTIFIER)
          throw error;
        return decode(sandbox);
      })
      .catch(refuse);

  const readTransaction = (token: string) => verify((verifier) => verifier.verifyAndDecodeTransaction(token));
  const isPremium = ({ productId = '' }: Transaction) => productIds.includes(productId);
  const isAccepted = ({ environment }: Transaction) =>
    environment === Environment.PRODUCTION || options.acceptsTestPurchases;

  return {
    async redeem({ db }: StoreContext, token: string, userId: string): Promise<void> {
      const transaction = await readTransaction(token);
      if (!isAccepted(transaction)) throw testPurchaseRefusal();
      requireOwnPremium({ isPremium: isPremium(transaction), owner: ownerOf(transaction) }, userId);
      await recordPurchase(db, periodOf(transaction, userId));
    },

    async follow({ db }: StoreContext, signedPayload: string): Promise<void> {
      const { data } = await verify((verifier) => verifier.verifyAndDecodeNotification(signedPayload));
      const { signedTransactionInfo, signedRenewalInfo } = data ?? {};
      if (!signedTransactionInfo) return;
      const transaction = await readTransaction(signedTransactionInfo);
      const renewal = signedRenewalInfo
        ? await verify((verifier) => verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo))
        : undefined;
      const userId = ownerOf(transaction);
      if (!userId || !isAccepted(transaction) || !isPremium(transaction)) return;

      const period = periodOf(transaction, userId);
      await recordPurchase(db, period);
      if (!renewal) return;
      // Kept apart, since the receipt that the app sends at launch says nothing of grace.
      const inGrace = renewal.isInBillingRetryPeriod && !isWithdrawn(transaction);
      await recordPurchase(db, {
        ...period,
        purchaseId: `grace:${transaction.originalTransactionId}`,
        expiresAt: inGrace ? (renewal.gracePeriodExpiresDate ?? ENDED) : ENDED,
      });
    },
  };
}
