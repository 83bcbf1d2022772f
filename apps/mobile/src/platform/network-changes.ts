import { addNetworkStateListener } from 'expo-network';

/** Gives a function that stops listening. */
export function onNetworkChange(listener: () => void): () => void {
  const subscription = addNetworkStateListener(listener);
  return () => subscription.remove();
}
