import { Command } from 'commander';
import type { Described } from '../results/curation/lookup.ts';
import { dataCommand, withData, type DataOptions } from './data-command.ts';
import { keepHeapSmall } from './heap.ts';
import { print, type PrintOptions } from './print.ts';

const decisions = () => import('../results/curation/decisions.ts');
const lookup = () => import('../results/curation/lookup.ts');

const listed = (...facts: unknown[]) => facts.filter(Boolean).join(', ');

const lineOf = ({ id, name, sex, birthYear, team, lsc, swims, hidden }: Described) =>
  `${id}  ${listed(name, sex, birthYear && `born ${birthYear}`, team ?? 'no team', lsc, `swims: ${swims}`, hidden && 'hidden')}`;

const find = dataCommand('find')
  .description("find a swimmer's id")
  .argument('<words...>', 'a name, or a member id')
  .option('--json', 'write JSON')
  .action(async (words: string[], options: DataOptions & PrintOptions) => {
    const { findSwimmers } = await lookup();
    const found = await withData(options, (database) => findSwimmers(database, words.join(' ')));
    print(options, found, found.map(lineOf), 'No swimmer has that name.');
  });

const show = dataCommand('show')
  .description('list the entries of a swimmer: each way in which files have written them')
  .argument('<id>')
  .option('--json', 'write JSON')
  .action((swimmerId: string, options: DataOptions & PrintOptions) =>
    withData(options, async (database) => {
      const { describeSwimmers, entriesOf } = await lookup();
      const { id } = await (await decisions()).remainingSwimmer(database.db, swimmerId);
      const swimmers = await describeSwimmers(database, [id]);
      const entries = await entriesOf(database, id);
      const lines = entries.flatMap(({ entry, name, birthYear, team, meets }) => [
        `  entry ${entry}  ${listed(name, birthYear && `born ${birthYear}`, team ?? 'no team')}`,
        ...(meets.length > 0 ? meets : ['in a file that another has replaced']).map((meet) => `    ${meet}`),
      ]);
      print(options, { ...swimmers[0], entries }, [...swimmers.map(lineOf), ...lines]);
    }),
  );

const duplicates = dataCommand('duplicates')
  .description('list pairs who may be one person')
  .option('--json', 'write JSON')
  .action((options: DataOptions & PrintOptions) =>
    withData(options, async (database) => {
      keepHeapSmall();
      const { findDoubtfulPairs } = await import('../results/curation/duplicates.ts');
      const found = await findDoubtfulPairs(database);
      const { describeSwimmers } = await lookup();
      const described = await describeSwimmers(
        database,
        found.flatMap(({ ids }) => ids),
      );
      const byId = new Map(described.map((swimmer) => [swimmer.id, swimmer]));
      const pairs = found.map(({ ids, reason }) => ({
        reason,
        swimmers: ids.flatMap((id) => byId.get(id) ?? []),
      }));
      const lines = pairs.flatMap(({ reason, swimmers }) => [
        `${reason}:`,
        ...swimmers.map((swimmer) => `  ${lineOf(swimmer)}`),
      ]);
      print(options, pairs, lines, 'No pair is in doubt.');
    }),
  );

const merge = dataCommand('merge')
  .description('make two swimmers one; what users saved follows')
  .argument('<id>', 'the id that remains')
  .argument('<other-id>')
  .action(async (id: string, otherId: string, options: DataOptions) => {
    const { mergeSwimmers } = await decisions();
    await withData(options, (database) => mergeSwimmers(database, id, otherId));
    console.error(`${otherId} is now part of ${id}. "swimtrack swimmers split ${otherId}" reverses this.`);
  });

const split = dataCommand('split')
  .description('give some entries to a new swimmer or, with none named, reverse a merge')
  .argument('<id>')
  .argument('[entries...]', 'from "swimmers show"')
  .action(async (id: string, entries: string[], options: DataOptions) => {
    const { splitSwimmer } = await decisions();
    const ids = await withData(options, (database) => splitSwimmer(database, id, entries));
    console.error('Now a swimmer of their own:');
    console.log(ids.join('\n'));
  });

const visibility = (name: string, description: string, hidden: boolean) =>
  dataCommand(name)
    .description(description)
    .argument('<id>')
    .action(async (id: string, options: DataOptions) => {
      const { setHidden } = await decisions();
      await withData(options, (database) => setHidden(database, id, hidden));
      console.error(
        hidden ? `${id} is hidden, and stays so through later imports.` : `${id} is shown again.`,
      );
    });

export const swimmersCommand = new Command('swimmers').description('decide who is who');
for (const command of [find, show, duplicates, merge, split]) swimmersCommand.addCommand(command);
swimmersCommand.addCommand(visibility('hide', 'keep a swimmer out of the app, rankings and exports', true));
swimmersCommand.addCommand(visibility('unhide', 'show a hidden swimmer again', false));
