import { dateOf } from '@swimtrack/core/calendar';
import { COURSES } from '@swimtrack/core/event';
import { ZONES } from '@swimtrack/core/lsc';
import { SEXES } from '@swimtrack/core/sex';
import { readTypedDate } from '@swimtrack/core/written-date';
import { DATE_ORDERS, type ReadOptions } from '@swimtrack/formats/options';
import { InvalidArgumentError, Option, type Command } from 'commander';

export interface ReadFlags extends Omit<ReadOptions, 'columns'> {
  column?: Record<string, string>;
}

export const readOptionsOf = <Flags extends ReadFlags>({ column, ...flags }: Flags) => ({
  ...flags,
  columns: column,
});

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

/** Adds the flags that say what a file does not. */
export const withReadFlags = (command: Command) =>
  command
    .option('--skip-impossible', 'leave out impossible times, where otherwise one refuses the file')
    .option('--encoding <name>', 'the text encoding, such as windows-1252')
    .optionsGroup('For sheets that do not say:')
    .addOption(choice('--sex <sex>', "the swimmers' sex", SEXES))
    .addOption(choice('--course <course>', 'the course', COURSES))
    .addOption(choice('--date-order <order>', 'whether the month or the day comes first', DATE_ORDERS))
    .option('--swimmer <name>', 'whose times these are')
    .option('--team <name>', "the swimmers' team")
    .option('--meet <name>', "the meet's name")
    .option('--date <date>', 'the date of the swims, such as 2026-11-14', parseDate)
    .option(
      '--column <field=heading>',
      'the heading of a column that is not recognised; repeatable',
      addColumn,
    )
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
    .option('--as-of <date>', 'the day up to which the records are complete');
