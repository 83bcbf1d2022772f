import { dateOf } from '@swimtrack/core/calendar';
import { COURSES } from '@swimtrack/core/event';
import { ZONES } from '@swimtrack/core/lsc';
import { SEXES } from '@swimtrack/core/sex';
import { readTypedDate } from '@swimtrack/core/written-date';
import { DATE_ORDERS } from '@swimtrack/formats/options';
import { InvalidArgumentError, Option } from 'commander';
import type { RunOptions } from '../results/import/files/run-import.ts';
import { dataCommand, withData, type DataOptions } from './data-command.ts';
import { keepHeapSmall } from './heap.ts';
import { parseCount } from './imports.ts';

interface ImportFlags extends DataOptions, Omit<RunOptions, 'columns'> {
  column?: Record<string, string>;
  watch?: boolean;
}

function addColumn(text: string, columns: Record<string, string> = {}) {
  const [, field, heading] = /^([^=]+)=(.+)$/.exec(text) ?? [];
  if (!field || !heading) throw new InvalidArgumentError('Write it as field=Heading, such as time=Zeit.');
  return { ...columns, [field.trim()]: heading.trim() };
}

function parseDate(text: string): string {
  const date = readTypedDate(text, dateOf(new Date()), 'refused');
  if (!date) throw new InvalidArgumentError('Write it as 2026-11-14.');
  return date;
}

/** One of a few words, typed in either case. */
const choice = (flags: string, description: string, words: readonly string[]) =>
  new Option(flags, description).choices(words).argParser((text) => {
    const word = words.find((own) => own.toLowerCase() === text.toLowerCase());
    if (!word) throw new InvalidArgumentError(`Use ${words.join(' or ')}.`);
    return word;
  });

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

export const importCommand = dataCommand('import')
  .description('import results, standards or records; each file goes in whole or not at all')
  .argument('<path...>', 'files or folders')
  .option('--dry-run', 'say what would change, and store nothing')
  .option('--json', 'write the report to stdout as JSON')
  .option('--watch', 'go on to import each file that is dropped into the folders')
  .option('--skip-impossible', 'leave out impossible times, where otherwise one refuses the file')
  .option('--encoding <name>', 'the text encoding, such as windows-1252')
  .optionsGroup('For a file that could be a correction or another meet:')
  .addOption(answer('--replaces <number>', 'it takes the place of that import').argParser(parseCount))
  .addOption(answer('--separate', 'it is a meet of its own'))
  .addOption(answer('--corrects', 'it corrects the races that it holds, and the rest stands'))
  .optionsGroup('For sheets that do not say:')
  .addOption(choice('--sex <sex>', "the swimmers' sex", SEXES))
  .addOption(choice('--course <course>', 'the course', COURSES))
  .addOption(choice('--date-order <order>', 'whether the month or the day comes first', DATE_ORDERS))
  .option('--swimmer <name>', 'whose times these are')
  .option('--team <name>', "the swimmers' team")
  .option('--meet <name>', "the meet's name")
  .option('--date <date>', 'the date of the swims, such as 2026-11-14', parseDate)
  .option('--column <field=heading>', 'the heading of a column that is not recognised; repeatable', addColumn)
  .optionsGroup('For sheets of standards or records:')
  .option('--standards <name>', 'the sheet holds time standards of this name')
  .option('--records <name>', 'the sheet holds the record list of this name')
  .option('--type <type>', 'the type of standards or category of records, such as lsc')
  .option('--ages <ages>', 'the age group, such as 11-12, 10U or Open')
  .option('--season <season>', 'the season, such as 2026-2027')
  .option('--publisher <name>', 'whom to credit')
  .option('--lsc <code>', 'the LSC, such as PC')
  .addOption(choice('--zone <zone>', 'the zone', ZONES))
  .option('--qualify-from <date>', 'the first day on which a swim counts')
  .option('--qualify-to <date>', 'the last day on which a swim counts')
  .option('--meet-date <date>', "the meet's first day")
  .option('--entry-deadline <date>', 'the day on which entries close')
  .option('--as-of <date>', 'the day up to which the records are complete')
  .action(async (paths: string[], { data, column, watch, ...flags }: ImportFlags) => {
    const { importPaths, watchPaths } = await import('../results/import/files/run-import.ts');
    keepHeapSmall();
    const options = { ...flags, columns: column };
    await withData({ data }, async (database) => {
      if (watch) await watchPaths(database, paths, options, untilStopped());
      else if ((await importPaths(database, paths, options)) > 0) process.exitCode = 1;
    });
  });
