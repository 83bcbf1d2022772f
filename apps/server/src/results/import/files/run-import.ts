import { stat } from 'node:fs/promises';
import path from 'node:path';
import { stripVTControlCharacters } from 'node:util';
import cliProgress from 'cli-progress';
import type { Database } from '../../../db/database.ts';
import { OperatorError } from '../../../operator-error.ts';
import { hasChoice } from '../meets/conflict.ts';
import { findFiles, type FoundFile } from './find-files.ts';
import type { FileOptions, FileOutcome } from './import-file.ts';
import { importFiles } from './import-files.ts';
import { describeOutcome, describeSummary, summaryOf } from './report.ts';

export interface RunOptions extends FileOptions {
  json?: boolean;
}

/** Imports files in turn and reports on them. Gives how many failed. */
async function importAll(
  database: Database,
  files: FoundFile[],
  { json, ...options }: RunOptions,
): Promise<number> {
  // It draws only on a terminal.
  const bar = new cliProgress.SingleBar(
    { format: '{bar} {percentage}%  {file}', clearOnComplete: true, linewrap: null, barsize: 24 },
    cliProgress.Presets.shades_classic,
  );
  const outcomes: FileOutcome[] = [];
  function showNext() {
    const next = files[outcomes.length];
    if (next) bar.start(files.length, outcomes.length, { file: path.basename(next.path).slice(0, 45) });
  }
  const onProgress = (fraction: number) => bar.update(outcomes.length + fraction);
  try {
    showNext();
    for await (const outcome of importFiles(database, files, { ...options, onProgress })) {
      bar.stop();
      // A copy, since a name that was cut from a file's text keeps all of that text in memory.
      outcomes.push(structuredClone(outcome));
      if (!json || outcome.status === 'failed')
        console.error(stripVTControlCharacters(describeOutcome(outcome)));
      showNext();
    }
  } finally {
    bar.stop();
  }
  const summary = summaryOf(outcomes, options.dryRun ?? false);
  if (json) console.log(JSON.stringify(summary));
  else if (files.length > 1 || options.dryRun) console.error(`\n${describeSummary(summary)}`);
  return summary.failed;
}

export async function importPaths(database: Database, paths: string[], options: RunOptions): Promise<number> {
  const files = await findFiles(paths);
  if (files.length === 0) throw new OperatorError(`There are no files in ${paths.join(', ')}.`);
  if (files.length > 1 && hasChoice(options))
    throw new OperatorError('--replaces, --separate and --corrects are for one file at a time.');
  return importAll(database, files, options);
}

/** Imports what the folders hold, and then each file that arrives, until `signal` aborts. */
export async function watchPaths(
  database: Database,
  paths: string[],
  options: RunOptions,
  signal: AbortSignal,
) {
  for (const folder of paths) {
    const stats = await stat(folder).catch(() => undefined);
    if (!stats?.isDirectory()) throw new OperatorError(`--watch needs a folder, which ${folder} is not.`);
  }
  const { watchFolders } = await import('./watch-folders.ts');
  const arrivals = await watchFolders(paths, signal);
  const present = await findFiles(paths);
  if (present.length > 0) await importAll(database, present, { ...options, signal });
  if (!signal.aborted) console.error(`Watching ${paths.join(', ')} for new files. Ctrl+C stops.`);
  for await (const file of arrivals) if (!signal.aborted) await importAll(database, [file], options);
}
