import { Command, InvalidArgumentError } from 'commander';
import { dataCommand, withData, type DataOptions } from './data-command.ts';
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

export const importsCommand = new Command('imports')
  .description('list and undo imports')
  .addCommand(list)
  .addCommand(undo);
