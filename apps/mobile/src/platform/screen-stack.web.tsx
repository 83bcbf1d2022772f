import { Stack } from 'expo-router';
import { Panes } from './panes.web';

/** Screens draw their own headers, so the router's frames around them are left out. */
export const ScreenStack = () => (
  <Stack layout={({ state, descriptors }) => <Panes state={state} descriptors={descriptors} />} />
);
