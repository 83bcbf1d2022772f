import type * as Native from './share-file';

const DOWNLOAD_START_MS = 60_000;

export const shareFile: typeof Native.shareFile = async ({ name, mimeType, content }) => {
  const href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
};
