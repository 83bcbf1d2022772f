import { countOf } from '@swimtrack/core/numbers';
import type { EntrantTeam } from '@swimtrack/formats/batch';
import { Command } from 'commander';
import { dataCommand, withData, type DataOptions } from './data-command.ts';
import { print, type PrintOptions } from './print.ts';

const teams = () => import('../results/curation/teams.ts');

const lineOf = ({ name, code, lsc }: EntrantTeam) => [name, code, lsc].filter(Boolean).join(', ');

const find = dataCommand('find')
  .description("find a team's id")
  .argument('<words...>', 'a name, or a code')
  .option('--json', 'write JSON')
  .action(async (words: string[], options: DataOptions & PrintOptions) => {
    const { findTeams } = await teams();
    const found = await withData(options, (database) => findTeams(database, words.join(' ')));
    const lines = found.map(
      (team) => `${team.id}  ${lineOf(team)}${team.mergedInto ? `, merged into ${team.mergedInto}` : ''}`,
    );
    print(options, found, lines, 'No team has that name.');
  });

const show = dataCommand('show')
  .description('list the names under which files have written a team')
  .argument('<id>')
  .option('--json', 'write JSON')
  .action((teamId: string, options: DataOptions & PrintOptions) =>
    withData(options, async (database) => {
      const { remainingTeam, spellingsOf } = await teams();
      const { id, name, code, lsc } = await remainingTeam(database.db, teamId);
      const names = (await spellingsOf(database, id)).map(({ entrantIds, ...team }) => ({
        ...team,
        entrants: entrantIds.size,
      }));
      const lines = names.map((team) => `  ${lineOf(team)}: ${countOf(team.entrants, 'entrant')}`);
      print(options, { id, name, code, lsc, names }, [`${id}  ${lineOf({ name, code, lsc })}`, ...lines]);
    }),
  );

const merge = dataCommand('merge')
  .description("make two teams one; each one's coaches then see all of it")
  .argument('<id>', 'the id that remains')
  .argument('<other-id>')
  .action(async (id: string, otherId: string, options: DataOptions) => {
    const { mergeTeams } = await teams();
    await withData(options, (database) => mergeTeams(database, id, otherId));
    console.error(`${otherId} is now part of ${id}. "swimtrack teams split ${otherId}" reverses this.`);
  });

const split = dataCommand('split')
  .description('make a team of its own of one name or, with none given, reverse a merge')
  .argument('<id>')
  .argument('[name...]', 'from "teams show"')
  .action(async (id: string, words: string[], options: DataOptions) => {
    const { splitTeam } = await teams();
    const newId = await withData(options, (database) => splitTeam(database, id, words.join(' ')));
    console.error('Now a team of its own. Check who coaches each with "swimtrack coach list".');
    console.log(newId);
  });

export const teamsCommand = new Command('teams').description('decide which team is which');
for (const command of [find, show, merge, split]) teamsCommand.addCommand(command);
