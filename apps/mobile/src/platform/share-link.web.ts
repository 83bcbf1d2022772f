import type * as Native from './share-link';

// Closing the sheet rejects, and is no failure.
export const shareLink: typeof Native.shareLink =
  'share' in navigator ? (url) => navigator.share({ url }).catch(() => null) : null;
