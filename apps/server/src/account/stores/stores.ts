import { OperatorError } from '../../operator-error.ts';
import type { OperatorSettings } from '../../settings.ts';

const cannotOpen = (store: string) => (error: Error) => {
  throw new OperatorError(`The ${store} settings do not work: ${error.message}`);
};

/** Loads the library of each store that is set up, and no other. */
export async function openStores({
  apple,
  google,
  publicUrl = '',
  acceptsTestPurchases = false,
}: OperatorSettings) {
  return {
    apple:
      apple &&
      (await import('./app-store.ts')
        .then(({ openAppStore }) => openAppStore(apple, { acceptsTestPurchases }))
        .catch(cannotOpen('App Store'))),
    google:
      google &&
      (await import('./google-play.ts')
        .then(({ openGooglePlay }) => openGooglePlay(google, { acceptsTestPurchases, publicUrl }))
        .catch(cannotOpen('Google Play'))),
  };
}

export type Stores = Awaited<ReturnType<typeof openStores>>;
