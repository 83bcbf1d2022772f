import { shareFile } from '../share-file';
import type * as Native from './share-pdf';

export const sharePdf: typeof Native.sharePdf = async (title, ...pages) => {
  const { writePdf } = await import('./write-pdf.web');
  await shareFile({
    name: `${title}.pdf`,
    mimeType: 'application/pdf',
    content: await writePdf(title, pages),
  });
};
