import { z } from 'zod';
import { OperatorError } from './operator-error.ts';

export interface MailSettings {
  smtpUrl: string;
  from: string;
}

export interface AppleSettings {
  bundleId: string;
  appId: number;
  productIds: string[];
  rootCertificateFiles: string[];
  /** Asks Apple whether a signing certificate has been revoked. */
  checksRevocation: boolean;
}

export interface GoogleSettings {
  packageName: string;
  productIds: string[];
  serviceAccountFile: string;
  /** The service account that Pub/Sub signs its pushes as. */
  pushAccount: string;
  /** Addresses in place of Google's own. */
  endpoints?: { api: string; certificates: string };
}

/** What the operator sets in the environment. */
export interface OperatorSettings {
  publicUrl?: string;
  trustedProxies?: number;
  mail?: MailSettings;
  apple?: AppleSettings;
  google?: GoogleSettings;
  acceptsTestPurchases?: boolean;
  /** Every account has Premium, as on a club's own server. */
  premiumForAll?: boolean;
  termsUrl?: string;
  privacyUrl?: string;
}

export interface ServerSettings extends OperatorSettings {
  /** Made-up data, labelled as such in the app. */
  demo: boolean;
  /** Whether the local purchase service grants premium. Only the demo and tests turn this on. */
  localPurchases: boolean;
}

type Environment = Record<string, string | undefined>;

const text = z.string('is not set');
const list = text.transform((value) => value.split(',').map((item) => item.trim()));
const count = text.regex(/^\d+$/, 'must be a whole number').transform(Number);
const webAddress = text.pipe(z.url({ protocol: /^https?$/, error: 'must start with https:// or http://' }));
const origin = webAddress.transform((url) => new URL(url).origin);
const storePages = { TERMS_URL: webAddress, PRIVACY_URL: webAddress };

const general = z
  .object({
    PUBLIC_URL: origin,
    TRUSTED_PROXIES: count,
    PREMIUM_FOR_ALL: z.stringbool('must be true or false'),
    STORE_TEST_PURCHASES: z.stringbool('must be true or false'),
    ...storePages,
  })
  .partial()
  .transform((env) => ({
    publicUrl: env.PUBLIC_URL,
    trustedProxies: env.TRUSTED_PROXIES,
    premiumForAll: env.PREMIUM_FOR_ALL,
    acceptsTestPurchases: env.STORE_TEST_PURCHASES,
    termsUrl: env.TERMS_URL,
    privacyUrl: env.PRIVACY_URL,
  }));

const mail = z
  .object({
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtps:// or smtp://' }),
    MAIL_FROM: text,
    PUBLIC_URL: origin,
  })
  .transform((env) => ({ smtpUrl: env.SMTP_URL, from: env.MAIL_FROM }));

const apple = z
  .object({
    APPLE_BUNDLE_ID: text,
    APPLE_APP_ID: count,
    APPLE_PRODUCT_IDS: list,
    APPLE_ROOT_CERTIFICATES: list,
    ...storePages,
  })
  .transform((env) => ({
    bundleId: env.APPLE_BUNDLE_ID,
    appId: env.APPLE_APP_ID,
    productIds: env.APPLE_PRODUCT_IDS,
    rootCertificateFiles: env.APPLE_ROOT_CERTIFICATES,
    checksRevocation: true,
  }));

const google = z
  .object({
    GOOGLE_PACKAGE_NAME: text,
    GOOGLE_PRODUCT_IDS: list,
    GOOGLE_SERVICE_ACCOUNT_FILE: text,
    GOOGLE_PUSH_ACCOUNT: text,
    PUBLIC_URL: origin,
    ...storePages,
  })
  .transform((env) => ({
    packageName: env.GOOGLE_PACKAGE_NAME,
    productIds: env.GOOGLE_PRODUCT_IDS,
    serviceAccountFile: env.GOOGLE_SERVICE_ACCOUNT_FILE,
    pushAccount: env.GOOGLE_PUSH_ACCOUNT,
  }));

function parse<T>(schema: z.ZodType<T>, env: Environment): T {
  const { data, error } = schema.safeParse(env);
  if (!error) return data;
  const faults = error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new OperatorError(`${faults.join('; ')}. See docs/accounts.md.`);
}

/** A service is on once its first variable is set, and then needs all of them. */
export function readSettings(environment: Environment): OperatorSettings {
  const env = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const settings = parse(general, env);
  const store = ['APPLE_BUNDLE_ID', 'GOOGLE_PACKAGE_NAME'].find((name) => env[name]);
  if (settings.premiumForAll && store) {
    throw new OperatorError(
      `PREMIUM_FOR_ALL gives away what ${store} sells. Unset one of them. See docs/accounts.md.`,
    );
  }
  return {
    ...settings,
    mail: env.SMTP_URL ? parse(mail, env) : undefined,
    apple: env.APPLE_BUNDLE_ID ? parse(apple, env) : undefined,
    google: env.GOOGLE_PACKAGE_NAME ? parse(google, env) : undefined,
  };
}
