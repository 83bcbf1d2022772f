import { restoreLigatures } from '@swimtrack/core/printed/line';
import { getDocumentProxy } from 'unpdf';
import { LIMITS, pastLimit } from '../limits.ts';
import type { ReadContext } from '../read-context.ts';
import { ReadError } from '../read-error.ts';
import type { Cell, Page } from './positioned-text.ts';

type Pdf = Awaited<ReturnType<typeof getDocumentProxy>>;

/** The text of each page of a PDF, with its place. */
export async function readPdfPages(bytes: Uint8Array, context: ReadContext): Promise<Page[]> {
  // PDF.js takes over the array that it is given, and logs its warnings to stdout unless silenced.
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 }).catch(refuse);
  try {
    if (pdf.numPages > LIMITS.pages) throw pastLimit('the number of pages', LIMITS.pages);
    const pages: Page[] = [];
    let cells = 0;
    for (let number = 1; number <= pdf.numPages; number++) {
      const page = await readPage(pdf, number).catch(refuse);
      cells += page.cells.length;
      if (cells > LIMITS.pdfCells) throw pastLimit('the number of pieces of text', LIMITS.pdfCells);
      pages.push(page);
      context.onPage(number, pdf.numPages);
    }
    if (cells > 0) return pages;
    throw new ReadError(
      'this PDF is a scan or a photo, with no text to read. Ask the meet host for the original PDF',
    );
  } finally {
    await pdf.loadingTask.destroy();
  }
}

function refuse(error: unknown): never {
  throw new ReadError(
    error instanceof Error && error.name === 'PasswordException'
      ? 'this PDF is locked with a password. Ask for a copy without one'
      : 'this PDF is damaged or incomplete. Download it again',
  );
}

async function readPage(pdf: Pdf, number: number): Promise<Page> {
  const page = await pdf.getPage(number);
  const viewport = page.getViewport({ scale: 1 });
  const [a = 1, b = 0, c = 0, d = -1, e = 0, f = 0] = viewport.transform;
  const cells: Cell[] = [];
  for (const item of (await page.getTextContent()).items) {
    if (!('str' in item) || item.str.trim() === '') continue;
    const [, , , , x = 0, y = 0] = item.transform as number[];
    const text = restoreLigatures(item.str);
    cells.push({ text, x: a * x + c * y + e, y: b * x + d * y + f, width: item.width, height: item.height });
  }
  return { number, width: viewport.width, height: viewport.height, cells };
}
