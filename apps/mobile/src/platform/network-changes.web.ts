import type * as Native from './network-changes';

export const onNetworkChange: typeof Native.onNetworkChange = (listener) => {
  const listening = new AbortController();
  for (const event of ['online', 'offline']) addEventListener(event, listener, { signal: listening.signal });
  return () => listening.abort();
};
