import { countOf } from '@swimtrack/core/numbers';
import { Command } from 'commander';
import type { Db } from '../db/tables.ts';
import { listGrants, revokeTeam } from '../browse/teams/coach-grants.ts';
import { OperatorError } from '../operator-error.ts';
import { linkOrigin, requireAccount } from './account.ts';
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

// Addresses are not verified at sign-up, so having an account under one proves nothing. Having the link does.
const grant = dataCommand('grant')
  .description("print a one-time link that gives a coach a team's birth dates and member ids")
  .usage('[options] [email] <team>')
  .argument('[email]', 'the only account that may use the link; it need not exist yet')
  .argument('[team]', "the team's name, code or id")
  .action((first: string | undefined, second: string | undefined, options: DataOptions) =>
    withData(options, async ({ db }) => {
      const [forEmail, wanted] = second ? [first?.trim().toLowerCase(), second] : [undefined, first];
      if (!wanted) throw new OperatorError('Name a team, as in: coach grant "Harbor Aquatics"');
      if (forEmail && !forEmail.includes('@')) {
        throw new OperatorError(`${first} is not an email address. Put a team's name in quotes.`);
      }
      const team = pickTeam(await readTeams(db), wanted);
      const { storeInvite } = await import('../space/members/invites.ts');
      const { url, expires } = await storeInvite(
        db,
        { teamId: team.id, forEmail },
        await linkOrigin(),
        new Date(),
      );
      console.error(
        `This link gives the birth dates and member ids of ${team.name} to ${forEmail ?? 'whoever opens it'}.\n` +
          `It works once, until ${expires.slice(0, 10)}. Hand it to the coach yourself:`,
      );
      console.log(url);
    }),
  );

const revoke = dataCommand('revoke')
  .argument('<email>', "the coach's account")
  .argument('<team>', "the team's name, code or id")
  .description('take a team away from a coach')
  .action((typed: string, wanted: string, options: DataOptions) =>
    withData(options, async ({ db }) => {
      const email = typed.trim().toLowerCase();
      const team = pickTeam(await readTeams(db), wanted);
      const unused = await db
        .deleteFrom('invites')
        .where(({ and }) => and({ teamId: team.id, forEmail: email }))
        .executeTakeFirstOrThrow();
      const grant = (await listGrants(db)).find((each) => each.email === email && each.id === team.id);
      if (grant) await revokeTeam(db, (await requireAccount(db, email)).id, team.id);
      else if (unused.numDeletedRows === 0n)
        throw new OperatorError(`${email} has not been granted ${team.name}.`);
      console.error(`${email} no longer has ${team.name}, or a link to it.`);
    }),
  );

const cancel = dataCommand('cancel')
  .argument('<team>', "the team's name, code or id")
  .description("cancel a team's links that have not been used")
  .action((wanted: string, options: DataOptions) =>
    withData(options, async ({ db }) => {
      const team = pickTeam(await readTeams(db), wanted);
      const { cancelTeamInvites } = await import('../space/members/invites.ts');
      const count = await cancelTeamInvites(db, team.id, new Date());
      if (count === 0)
        throw new OperatorError(`${team.name} has no unused link. To see who has it: coach list`);
      console.error(`Cancelled ${countOf(count, 'link')} to ${team.name}.`);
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
  .description('grant a team to a coach, cancel a link, take a team away or list the grants')
  .addCommand(grant)
  .addCommand(cancel)
  .addCommand(revoke)
  .addCommand(list);
