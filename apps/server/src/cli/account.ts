import { Command } from 'commander';
import type { Database } from '../db/database.ts';
import type { Db } from '../db/tables.ts';
import { OperatorError } from '../operator-error.ts';
import { dataCommand, withData, type DataOptions } from './data-command.ts';

export async function requireAccount(db: Db, email: string) {
  const user = await db
    .selectFrom('user')
    .select(['id', 'email'])
    .where('email', '=', email.trim().toLowerCase())
    .executeTakeFirst();
  if (!user) throw new OperatorError(`No account has the email ${email}. "account list" shows them all.`);
  return user;
}

/** What a link that the operator hands over starts with. */
export async function linkOrigin(): Promise<string> {
  const { readSettings } = await import('../settings.ts');
  return readSettings(process.env).publicUrl ?? `http://127.0.0.1:${process.env.PORT ?? 3000}`;
}

async function openAccount(database: Database, email: string) {
  const user = await requireAccount(database.db, email);
  const { openAccounts } = await import('../account/sign-in/accounts.ts');
  return { user, accounts: await openAccounts(database) };
}

const list = dataCommand('list')
  .description("print each account's email and the day it was made")
  .action((options: DataOptions) =>
    withData(options, async ({ db }) => {
      const users = await db.selectFrom('user').select(['email', 'createdAt']).orderBy('email').execute();
      for (const { email, createdAt } of users) {
        console.log(`${email}\t${new Date(createdAt).toISOString().slice(0, 10)}`);
      }
    }),
  );

const resetPassword = dataCommand('reset-password')
  .description('print a link that sets a new password, to pass on to its owner')
  .argument('<email>')
  .action((email: string, options: DataOptions) =>
    withData(options, async (database) => {
      const { resetLink } = await import('../account/sign-in/reset-link.ts');
      const publicUrl = await linkOrigin();
      const { user, accounts } = await openAccount(database, email);
      const token = await (await accounts.auth()).createResetToken(user.email);
      if (!token) throw new OperatorError(`The account of ${email} has just been deleted.`);
      console.error(`This link works once, within 24 hours. Give it only to ${user.email}:`);
      console.log(resetLink(publicUrl, token));
    }),
  );

const remove = dataCommand('delete')
  .description('delete an account and everything stored about it')
  .argument('<email>')
  .option('--yes', 'confirm, since this cannot be undone')
  .action((email: string, options: DataOptions & { yes?: true }) =>
    withData(options, async (database) => {
      const { eraseAccount } = await import('../account/sign-in/account-data.ts');
      const { user, accounts } = await openAccount(database, email);
      if (!options.yes) {
        const { readMembers } = await import('../space/members/members.ts');
        const members = (await readMembers(database.db, user.id)).map((member) => member.email).join(', ');
        const others = members && ` It also takes the shared swimmers from ${members}.`;
        throw new OperatorError(`Deleting ${user.email} cannot be undone.${others} Add --yes to go on.`);
      }
      await eraseAccount(database.db, accounts, user);
      console.error(
        `Deleted ${user.email}. A store subscription goes on billing until its owner cancels it.`,
      );
    }),
  );

export const accountCommand = new Command('account')
  .description('list accounts, reset a password or delete an account')
  .addCommand(list)
  .addCommand(resetPassword)
  .addCommand(remove);
