import { ctx as routes } from 'expo-router/_ctx';
import { atom, getDefaultStore } from 'jotai';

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

const PROFILE = './(tabs)/swimmers/[swimmerId]/index.tsx';

/** A relaunch on a profile, the one common landing that the first script does not hold. */
export async function loadLandingScreen(): Promise<void> {
  const isOnDevice = navigator.serviceWorker?.controller;
  if (isOnDevice && /^\/swimmers\/[^/]+$/.test(location.pathname)) await routes(PROFILE);
}

const TAB_START = /^\.\/\(tabs\)\/\w+\/(_layout|index)\.tsx$/;

export const hasEveryTabAtom = atom(false);

/** React holds back a screen whose code is not loaded yet by 300 ms, even when that code is on the device. */
export async function loadEveryScreen(): Promise<void> {
  if (!('serviceWorker' in navigator)) return;
  await navigator.serviceWorker.ready;
  const all = routes.keys();
  for (const route of [PROFILE, ...all.filter((key) => TAB_START.test(key))]) await routes(route);
  getDefaultStore().set(hasEveryTabAtom, true);
  for (const route of all) await routes(route);
}
