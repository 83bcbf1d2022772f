import type { MeetResults, Reading } from '@swimtrack/formats/batch';
import type { Database } from '../../../db/database.ts';
import { hasChoice } from '../meets/conflict.ts';
import { meetParts, MOST_SWIMS_IN_MEET, swimsIn } from '../parts.ts';
import { FileQueue } from './file-queue.ts';
import type { FoundFile } from './find-files.ts';
import { importAlone, readFound, type FileOptions } from './import-file.ts';

/** The meets of a file that holds nothing else and is stored in one part. Any other file is imported by itself. */
async function onlyMeets({ format, batches }: Reading): Promise<MeetResults[] | undefined> {
  if (format === 'feed') return undefined;
  const all = await Array.fromAsync(batches());
  const meets = all.flatMap((batch) => (batch.kind === 'meet' ? batch.meet : []));
  const swims = swimsIn(meets);
  const isOnePart = swims > 0 && swims <= MOST_SWIMS_IN_MEET && meetParts(meets).length === 1;
  return isOnePart && meets.length === all.length ? meets : undefined;
}

/** Imports files in order, each as an import of its own, and gives each outcome once it is committed. */
export async function* importFiles(database: Database, files: FoundFile[], options: FileOptions) {
  const queue = new FileQueue(database);
  for (const found of files) {
    if (options.signal?.aborted) return;
    let file;
    try {
      file = await readFound(found, options);
    } catch (error) {
      yield* queue.storeAll();
      throw error;
    }
    if ('status' in file) {
      yield* queue.add(file);
      continue;
    }
    const meets = options.dryRun || hasChoice(options) ? undefined : await onlyMeets(file.reading);
    if (meets) yield* queue.add({ ...file, meets });
    else {
      yield* queue.storeAll();
      yield await importAlone(database, file, options);
    }
  }
  yield* queue.storeAll();
}
