import { ctx as routes } from 'expo-router/_ctx';

async function register(): Promise<void> {
  const { waiting } = await navigator.serviceWorker.register('/sw.js');
  if (!waiting) return;
  // A release that was fetched on an earlier visit takes over now, before anything has been typed.
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
  waiting.postMessage({ type: 'SKIP_WAITING' });
}

export function keepAppOffline(): void {
  // Browsers offer service workers only on HTTPS and localhost. Without one, the app still works online.
  if (!__DEV__ && 'serviceWorker' in navigator) register().catch(() => null);
}

const LIKELIEST_NEXT = './(tabs)/swimmers/[swimmerId]/index.tsx';

/** React holds back a screen whose code is not loaded yet by 300 ms, even when that code is on the device. */
export async function loadEveryScreen(): Promise<void> {
  if (!('serviceWorker' in navigator)) return;
  await navigator.serviceWorker.ready;
  for (const route of [LIKELIEST_NEXT, ...routes.keys()]) await routes(route);
}
