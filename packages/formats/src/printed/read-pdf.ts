import type { Contents } from '../batch.ts';
import type { ReadContext } from '../read-context.ts';
import { ReadError } from '../read-error.ts';
import { readCutsPages } from '../reference-sheet/layout/read-layout.ts';
import { readPdfPages } from './pdf-pages.ts';
import { readPrintedPages } from './read-printed.ts';

/** Offers a PDF's pages to each reader in turn. A reader gives null for a document that is not its kind. */
export async function readPdf(bytes: Uint8Array, context: ReadContext): Promise<Contents> {
  const pages = await readPdfPages(bytes, context);
  const batches = readPrintedPages(pages, context) ?? readCutsPages(pages, context);
  if (batches) return { format: 'printed', batches };
  throw new ReadError(
    'this PDF is not meet results, a heat sheet, a psych sheet, a timeline, a times report or a sheet of cuts',
  );
}
