// Installs the loader of screens.
import 'expo';
import { restoreFirstScreen } from '@/sync/launched';
import { currentUser } from '@/sync/session';
import { loadLandingScreen } from '@/platform/offline-shell.web';
import { homeFor } from '@/shell/home';
// These ship in the first script. Fetched as routes, each would wait for the layout around it.
import './app/_layout';
import './app/(tabs)/_layout';
import './app/(tabs)/standards/_layout';
import './app/(tabs)/standards/index';
import './app/(tabs)/swimmers/_layout';
import './app/(tabs)/swimmers/index';

/** Storage that does not answer must not keep the app from opening. */
const PATIENCE_MS = 1000;

async function launch(): Promise<void> {
  // Quicker than letting the router draw one screen only to be sent to another.
  if (location.pathname === '/') history.replaceState(null, '', homeFor(currentUser()));
  // With its data and code in hand, the first screen is drawn once, whole.
  await Promise.race([
    Promise.allSettled([restoreFirstScreen(), loadLandingScreen()]),
    new Promise((giveUp) => setTimeout(giveUp, PATIENCE_MS)),
  ]);
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` would be a second download.
  require('expo-router/entry');
}

// A download begun from the script's top level makes a debugger parse it all again, which spoils timings.
queueMicrotask(launch);
