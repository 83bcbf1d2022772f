import type * as Native from './share-file';

const DOWNLOAD_START_MS = 60_000;

export const shareFile: typeof Native.shareFile = async ({ name, mimeType, content, encoding }) => {
  const body =
    encoding === 'base64' ? Uint8Array.from(atob(content as string), (byte) => byte.charCodeAt(0)) : content;
  const href = URL.createObjectURL(new Blob([body as BlobPart], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
};
