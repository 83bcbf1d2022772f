import { sql } from 'kysely';
import type { Db, Tables } from '../../db/tables.ts';

interface AttachedTable {
  table: keyof Tables;
  /** The rest of a key that includes `swimmerId`. Where both swimmers have the row, the remaining one's stays. */
  onePer?: string[];
}

/** Every table that references `savedSwimmers`. */
export const ATTACHED_TABLES: AttachedTable[] = [
  { table: 'timeGoals' },
  { table: 'imxGoals' },
  { table: 'ownTimes' },
  { table: 'meetEntries', onePer: ['planId'] },
  { table: 'relayLegs' },
];

/** Moves a saved swimmer, with all that is attached, to another id: for one account, or for every account. */
export async function moveSavedSwimmer(db: Db, fromId: string, toId: string, userId?: string): Promise<void> {
  if (fromId === toId) return;
  const moving = sql<boolean>`"swimmerId" = ${fromId} ${userId ? sql`and "userId" = ${userId}` : sql``}`;

  await sql`
    insert into "savedSwimmers" ("userId", "swimmerId", "addedAt", "enteredBirthday")
    select "userId", ${toId}, "addedAt", "enteredBirthday" from "savedSwimmers" where ${moving}
    on conflict ("userId", "swimmerId") do update
    set "enteredBirthday" = coalesce("savedSwimmers"."enteredBirthday", excluded."enteredBirthday")`.execute(
    db,
  );

  for (const { table, onePer } of ATTACHED_TABLES) {
    const sameKey = ['userId', ...(onePer ?? [])].map(
      (column) => sql`${sql.id('kept', column)} = ${sql.id(table, column)}`,
    );
    const isFree = sql`not exists (
      select 1 from ${sql.table(table)} as kept
      where kept."swimmerId" = ${toId} and ${sql.join(sameKey, sql` and `)})`;
    await sql`
      update ${sql.table(table)} set "swimmerId" = ${toId}
      where ${moving} ${onePer ? sql`and ${isFree}` : sql``}`.execute(db);
  }

  await db.deleteFrom('savedSwimmers').where(moving).execute();
}
