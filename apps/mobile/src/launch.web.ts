import { currentUser } from '@/data/session';
import { homeFor } from '@/shell/home';
// These ship in the first script. Fetched as routes, each would wait for the layout around it.
import './app/_layout';
import './app/(tabs)/_layout';
import './app/(tabs)/standards/_layout';
import './app/(tabs)/standards/index';
import './app/(tabs)/swimmers/_layout';
import './app/(tabs)/swimmers/index';

// Quicker than letting the router draw one screen only to be sent to another.
if (location.pathname === '/') history.replaceState(null, '', homeFor(currentUser()));
