import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PAGE, PAGE_FONT, type PdfPage } from './page';

const escapeText = (text: string) => text.replace(/[<>&]/g, (character) => `&#${character.charCodeAt(0)};`);

function toSvg({ boxes, labels }: PdfPage): string {
  const shapes = [
    ...boxes.map(
      ({ x, y, width, height, color }) =>
        `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${color}"/>`,
    ),
    ...labels.map(
      ({ text, x, y, size, color, bold, alignRight }) =>
        `<text x="${x}" y="${y}" font-size="${size}" fill="${color}" font-weight="${bold ? 700 : 400}" text-anchor="${alignRight ? 'end' : 'start'}">${escapeText(text)}</text>`,
    ),
  ];
  return `<svg viewBox="0 0 ${PAGE.width} ${PAGE.height}" font-family="${PAGE_FONT}">${shapes.join('')}</svg>`;
}

// Just under the full width, so that rounding cannot spill onto another page.
const toHtml = (
  title: string,
  pages: PdfPage[],
) => `<!doctype html><meta charset="utf-8"><title>${escapeText(title)}</title>
<style>@page { margin: 0 } body { margin: 0 } svg { display: block; width: 99.5% } svg + svg { page-break-before: always }</style>
${pages.map(toSvg).join('')}`;

/** Opens the share sheet with the PDF on a phone, and downloads it on the web. */
export async function sharePdf(title: string, ...pages: PdfPage[]): Promise<void> {
  const { uri } = await printToFileAsync({ html: toHtml(title, pages), ...PAGE });
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
}
