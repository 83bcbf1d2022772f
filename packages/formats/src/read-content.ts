import type { Batch, Contents, MeetResults } from './batch.ts';
import { detectContent } from './detect.ts';
import { readHy3 } from './hy3/read-hy3.ts';
import type { ReadContext } from './read-context.ts';
import { ReadError } from './read-error.ts';
import { readSdifEntries } from './sdif/read-entries.ts';
import { readSdif } from './sdif/read-sdif.ts';

const asBatches = (meets: MeetResults[]): Batch[] => meets.map((meet) => ({ kind: 'meet', meet }));

/** Hands bytes to their reader. A reader that needs a library is loaded only when its format turns up. */
export async function readContent(bytes: Uint8Array, context: ReadContext): Promise<Contents> {
  const content = detectContent(bytes);
  switch (content) {
    case 'hy3':
      return { format: 'hy3', batches: asBatches(readHy3(bytes, context)) };
    case 'sdif': {
      const meets = readSdif(bytes, context);
      if (meets.length > 0) return { format: 'sdif', batches: asBatches(meets) };
      return { format: 'sdif', batches: [{ kind: 'document', document: readSdifEntries(bytes, context) }] };
    }
    case 'ev3':
    case 'hyv': {
      const { readEventFile } = await import('./event-file/read-event-file.ts');
      const document = readEventFile(bytes, content, context);
      return { format: 'events', batches: [{ kind: 'document', document }] };
    }
    case 'xml': {
      const { readLenex } = await import('./lenex/read-lenex.ts');
      return { format: 'lenex', batches: asBatches(readLenex(bytes, context)) };
    }
    case 'zip': {
      const { readZip } = await import('./zip/read-zip.ts');
      return readZip(bytes, context, readContent);
    }
    case 'xls': {
      const { readXls } = await import('./sheet/read-workbook.ts');
      // One name for workbooks, old or new, since an import treats them alike.
      return { format: 'xlsx', batches: await readXls(bytes, context) };
    }
    case 'pdf': {
      const { readPdf } = await import('./printed/read-pdf.ts');
      return readPdf(bytes, context);
    }
    case 'report':
    case 'web-page': {
      const { readPrintedText } = await import('./printed/read-text.ts');
      return readPrintedText(bytes, content === 'web-page', context);
    }
    case 'delimited': {
      const { readCsv } = await import('./sheet/read-csv.ts');
      return { format: 'csv', batches: readCsv(bytes, context) };
    }
    case 'json':
      throw new ReadError('a feed cannot be read from a zip. Unzip it first');
  }
}
