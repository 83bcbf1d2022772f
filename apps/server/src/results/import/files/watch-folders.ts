import { EventEmitter, on } from 'node:events';
import path from 'node:path';
import { watch } from 'chokidar';
import { isScratchName, type FoundFile } from './find-files.ts';

/** A file that has stopped growing for this long has been copied whole. */
const SETTLED_MS = 700;

/** Starts watching at once, and gives each file that is added or changed from then on, until `signal` aborts. */
export async function watchFolders(
  folders: string[],
  signal: AbortSignal,
): Promise<AsyncGenerator<FoundFile>> {
  const roots = new Set(folders.map((folder) => path.resolve(folder)));
  const watcher = watch(folders, {
    ignoreInitial: true,
    ignored: (file) => !roots.has(path.resolve(file)) && isScratchName(path.basename(file)),
    awaitWriteFinish: { stabilityThreshold: SETTLED_MS },
  });
  const arrivals = new EventEmitter();
  const queue = on(arrivals, 'file', { close: ['close'] });
  const arrive = (file: string) => arrivals.emit('file', file);
  watcher
    .on('add', arrive)
    .on('change', arrive)
    .on('error', (error) => arrivals.emit('error', error));
  signal.addEventListener('abort', () => arrivals.emit('close'));
  await new Promise<void>((resolve) => watcher.once('ready', resolve));

  return (async function* () {
    try {
      for await (const [file] of queue) yield { path: file, inFolder: true };
    } finally {
      await watcher.close();
    }
  })();
}
