import { stripVTControlCharacters } from 'node:util';
import { Command, InvalidArgumentError } from 'commander';
import { dataCommand, withData, type DataOptions } from './data-command.ts';
import { keepHeapSmall } from './heap.ts';
import { print, type PrintOptions } from './print.ts';

export function parseCount(text: string): number {
  if (!/^[1-9]\d{0,8}$/.test(text)) throw new InvalidArgumentError('Use a whole number above zero.');
  return Number(text);
}

const list = dataCommand('list')
  .description('show what each import changed, newest first')
  .option('--limit <count>', 'how many to show', parseCount, 100)
  .option('--json', 'write JSON')
  .action(async (options: DataOptions & PrintOptions & { limit: number }) => {
    const { listImports } = await import('../results/import/history.ts');
    const { describeCounts, shownCounts } = await import('../results/import/files/report.ts');
    const imports = await withData(options, ({ db }) => listImports(db, options.limit));
    const lines = imports.map(
      ({ id, importedAt, source, counts, undoneAt }) =>
        `${String(id).padEnd(5)} ${importedAt.slice(0, 16).replace('T', ' ')} UTC  ${source}\n      ${describeCounts(counts)}${undoneAt ? ' (undone)' : ''}`,
    );
    const answer = imports.map((record) => ({ ...record, counts: shownCounts(record.counts) }));
    print(options, answer, lines, 'Nothing has been imported yet.');
  });

const undo = dataCommand('undo')
  .description('take an import out again')
  .argument('<number>', 'its number in "imports list"', parseCount)
  .action(async (id: number, options: DataOptions) => {
    const { undoImport } = await import('../results/import/undo/undo.ts');
    const { describeCounts } = await import('../results/import/files/report.ts');
    const counts = await withData(options, (database) => undoImport(database, id));
    console.error(`Import ${id} is undone: ${describeCounts(counts)}.`);
  });

const recheckCommand = dataCommand('recheck')
  .description('list the swims that release 0.1 dropped, and the people and teams that it joined')
  .option('--repair', 'put them right')
  .option(
    '--separate <number>',
    'an import that the list asks about is a meet of its own; repeatable',
    (text, all: number[] = []) => [...all, parseCount(text)],
  )
  .action((options: DataOptions & { repair?: boolean; separate?: number[] }) =>
    withData(options, async (database) => {
      const { recheck } = await import('../results/recheck/recheck.ts');
      keepHeapSmall();
      let found = 0;
      for await (const line of recheck(database, options)) {
        console.log(stripVTControlCharacters(line));
        if (!line.startsWith('your choice')) found++;
      }
      if (found === 0) console.error('There is nothing to repair.');
      else
        console.error(
          options.repair ? 'These are repaired.' : 'Nothing was changed. Add --repair to put these right.',
        );
    }),
  );

export const importsCommand = new Command('imports')
  .description('list, undo and recheck imports')
  .addCommand(list)
  .addCommand(undo)
  .addCommand(recheckCommand);
