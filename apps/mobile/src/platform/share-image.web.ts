import { shareFile } from './share-file';
import type * as Native from './share-image';

const WIDTH_PX = 1080;

export const shareImage: typeof Native.shareImage = async (view, name) => {
  const { default: html2canvas } = await import('html2canvas-pro');
  const element = view as unknown as HTMLElement;
  const canvas = await html2canvas(element, { scale: WIDTH_PX / element.offsetWidth, logging: false });
  const image = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve));
  if (!image) throw new Error('The browser could not draw the picture');
  await shareFile({
    name: `${name}.png`,
    mimeType: image.type,
    content: new Uint8Array(await image.arrayBuffer()),
  });
};
