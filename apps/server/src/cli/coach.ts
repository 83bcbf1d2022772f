import { Command } from 'commander';
import type { Db } from '../db/tables.ts';
import { grantTeam, listGrants, revokeTeam } from '../browse/teams/coach-grants.ts';
import { OperatorError } from '../operator-error.ts';
import { requireAccount } from './account.ts';
import { dataCommand, withData, type DataOptions } from './data-command.ts';
import { print, type PrintOptions } from './print.ts';

interface Team {
  id: string;
  name: string;
  code: string | null;
  lsc: string | null;
}

const describe = ({ id, name, lsc }: Omit<Team, 'code'>) => `${id}\t${name}${lsc ? ` (${lsc})` : ''}`;

/** Takes only a whole id, name or code that fits one team: a near match would show the wrong children. */
function pickTeam(teams: Team[], wanted: string): Team {
  const text = wanted.trim().toLowerCase();
  const byId = teams.find(({ id }) => id === wanted);
  const named = teams.filter(({ name, code }) => [name.toLowerCase(), code?.toLowerCase()].includes(text));
  const team = byId ?? (named.length === 1 ? named[0] : undefined);
  if (team) return team;
  const similar = named.length > 0 ? named : teams.filter(({ name }) => name.toLowerCase().includes(text));
  const problem = named.length > 0 ? `Several teams are called ${wanted}.` : `No team is called ${wanted}.`;
  const choices =
    similar.length > 0 ? [' Give one of these ids:', ...similar.slice(0, 20).map(describe)] : [];
  throw new OperatorError(problem + choices.join('\n'));
}

const readTeams = (db: Db) =>
  db.selectFrom('teams').select(['id', 'name', 'code', 'lsc']).orderBy('name').execute();

const teamCommand = (name: string) =>
  dataCommand(name)
    .argument('<email>', "the coach's account")
    .argument('<team>', "the team's name, code or id");

const grant = teamCommand('grant')
  .description("let a coach use a team's birth dates and member ids, for exact ages and entries files")
  .action((email: string, wanted: string, options: DataOptions) =>
    withData(options, async ({ db }) => {
      const user = await requireAccount(db, email);
      const team = pickTeam(await readTeams(db), wanted);
      await grantTeam(db, user.id, team.id);
      console.error(`${user.email} now has the birth dates and member ids of ${team.name}.`);
    }),
  );

const revoke = teamCommand('revoke')
  .description('take a team away from a coach')
  .action((email: string, wanted: string, options: DataOptions) =>
    withData(options, async ({ db }) => {
      const user = await requireAccount(db, email);
      const team = pickTeam(await readTeams(db), wanted);
      const wasGranted = await revokeTeam(db, user.id, team.id);
      if (!wasGranted) throw new OperatorError(`${user.email} has not been granted ${team.name}.`);
      console.error(`${user.email} no longer has ${team.name}.`);
    }),
  );

const list = dataCommand('list')
  .description('print each coach and team')
  .option('--json', 'print JSON')
  .action((options: DataOptions & PrintOptions) =>
    withData(options, async ({ db }) => {
      const grants = await listGrants(db);
      const lines = grants.map((each) => `${each.email}\t${describe(each)}`);
      print(options, grants, lines, 'No coach has been granted a team.');
    }),
  );

export const coachCommand = new Command('coach')
  .description('grant a team to a coach, take it away or list the grants')
  .addCommand(grant)
  .addCommand(revoke)
  .addCommand(list);
