import { Option } from 'commander';
import type { RunOptions } from '../results/import/files/run-import.ts';
import { dataCommand, withData, type DataOptions } from './data-command.ts';
import { keepHeapSmall } from './heap.ts';
import { parseCount } from './imports.ts';
import { readOptionsOf, withReadFlags, type ReadFlags } from './read-flags.ts';

interface ImportFlags extends DataOptions, ReadFlags, Omit<RunOptions, 'columns'> {
  watch?: boolean;
}

function answer(flags: string, description: string): Option {
  const option = new Option(flags, description);
  return option.conflicts(
    ['replaces', 'separate', 'corrects', 'watch'].filter((name) => name !== option.name()),
  );
}

/** Lets the file in hand finish. A second signal ends the process at once. */
function untilStopped(): AbortSignal {
  const controller = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => controller.abort());
  return controller.signal;
}

export const importCommand = withReadFlags(
  dataCommand('import')
    .description('import results, standards or records; each file goes in whole or not at all')
    .argument('<path...>', 'files or folders')
    .option('--dry-run', 'say what would change, and store nothing')
    .option('--json', 'write the report to stdout as JSON')
    .option('--watch', 'go on to import each file that is dropped into the folders'),
)
  .optionsGroup('For a file that could be a correction or another meet:')
  .addOption(answer('--replaces <number>', 'it takes the place of that import').argParser(parseCount))
  .addOption(answer('--separate', 'it is a meet of its own'))
  .addOption(answer('--corrects', 'it corrects the races that it holds, and the rest stands'))
  .action(async (paths: string[], { data, watch, ...flags }: ImportFlags) => {
    const { importPaths, watchPaths } = await import('../results/import/files/run-import.ts');
    keepHeapSmall();
    const options = readOptionsOf(flags);
    await withData({ data }, async (database) => {
      if (watch) await watchPaths(database, paths, options, untilStopped());
      else if ((await importPaths(database, paths, options)) > 0) process.exitCode = 1;
    });
  });
