import { colorString, PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import { PAGE, PAGE_FONT, type Label, type PdfPage } from './page';

const PIXELS_PER_POINT = 6;
/** The room above and below the baseline, as shares of the font size. */
const ASCENT = 1.2;
const DESCENT = 0.4;

/** A PDF's built-in fonts have Western European letters only, so the browser draws any other name. */
function drawnByBrowser({ text, size, bold, color }: Label) {
  const canvas = document.createElement('canvas');
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('This browser cannot draw text');
  const font = `${bold ? 700 : 400} ${size * PIXELS_PER_POINT}px ${PAGE_FONT}`;
  pen.font = font;
  canvas.width = Math.ceil(pen.measureText(text).width);
  canvas.height = Math.ceil(size * (ASCENT + DESCENT) * PIXELS_PER_POINT);
  Object.assign(pen, { font, fillStyle: color }).fillText(text, 0, size * ASCENT * PIXELS_PER_POINT);
  return {
    png: canvas.toDataURL(),
    width: canvas.width / PIXELS_PER_POINT,
    height: canvas.height / PIXELS_PER_POINT,
  };
}

async function addPage(pdf: PDFDocument, { boxes, labels }: PdfPage): Promise<void> {
  const page = pdf.addPage([PAGE.width, PAGE.height]);
  const regular = pdf.embedStandardFont(StandardFonts.Helvetica);
  const heavy = pdf.embedStandardFont(StandardFonts.HelveticaBold);
  const builtIn = new Set(regular.getCharacterSet().map((code) => String.fromCodePoint(code)));

  for (const { y, color, ...box } of boxes) {
    page.drawRectangle({ ...box, y: PAGE.height - y - box.height, color: colorString(color).rgb });
  }
  for (const label of labels) {
    const { text, size, bold, alignRight, color } = label;
    const y = PAGE.height - label.y;
    const startOf = (width: number) => label.x - (alignRight ? width : 0);
    if ([...text].every((character) => builtIn.has(character))) {
      const font = bold ? heavy : regular;
      page.drawText(text, {
        x: startOf(font.widthOfTextAtSize(text, size)),
        y,
        size,
        font,
        color: colorString(color).rgb,
      });
    } else {
      const { png, width, height } = drawnByBrowser(label);
      page.drawImage(await pdf.embedPng(png), { x: startOf(width), y: y - size * DESCENT, width, height });
    }
  }
}

export async function writePdf(title: string, pages: PdfPage[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  pdf.setTitle(title);
  for (const page of pages) await addPage(pdf, page);
  return pdf.save();
}
