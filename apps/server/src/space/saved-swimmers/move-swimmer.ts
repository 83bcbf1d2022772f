import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Db, Tables } from '../../db/tables.ts';

type AttachedTable = {
  [Name in keyof Tables]: Tables[Name] extends { userId: string; swimmerId: string } ? Name : never;
}[Exclude<keyof Tables, 'savedSwimmers'>];

/**
 * Every table of a space that has a `swimmerId`; the type checker asks for a new one. Where `swimmerId` is part of
 * the table's key, `onePer` is the rest of it: if both swimmers have such a row, the remaining one's stays.
 */
export const ATTACHED_TABLES: Record<AttachedTable, { onePer?: string[] }> = {
  timeGoals: {},
  imxGoals: {},
  ownTimes: {},
  keptSwims: {},
  nameAnswers: {},
  linkedSwimmers: {},
  meetEntries: { onePer: ['planId'] },
  relayLegs: {},
  meetSwims: {},
  absences: {},
  eventChoices: {},
};

/** Moves a saved swimmer, with all that is attached, to another id: in one space, or in every space. */
export async function moveSavedSwimmer(db: Db, fromId: string, toId: string, userId?: string): Promise<void> {
  if (fromId === toId) return;
  const moving = sql<boolean>`"swimmerId" = ${fromId} ${userId ? sql`and "userId" = ${userId}` : sql``}`;

  // A new revision, since the swims that they kept from files are now both swimmers'.
  const keptRevision = sql`case when "keptRevision" is not null then ${randomUUID()} end`;
  await sql`
    insert into "savedSwimmers"
      ("userId", "swimmerId", "addedAt", "enteredBirthday", "memberId", "trainingGroup", "keptRevision")
    select "userId", ${toId}, "addedAt", "enteredBirthday", "memberId", "trainingGroup", ${keptRevision}
    from "savedSwimmers" where ${moving}
    on conflict ("userId", "swimmerId") do update
    set "enteredBirthday" = coalesce("savedSwimmers"."enteredBirthday", excluded."enteredBirthday"),
      "memberId" = coalesce("savedSwimmers"."memberId", excluded."memberId"),
      "trainingGroup" = coalesce("savedSwimmers"."trainingGroup", excluded."trainingGroup"),
      "keptRevision" = coalesce(excluded."keptRevision", "savedSwimmers"."keptRevision")`.execute(db);

  const inOneMeet = await db
    .selectFrom(db.selectFrom('meetEntries').selectAll().where(moving).as('moved'))
    .innerJoin('meetEntries as kept', (join) =>
      join.onRef('kept.userId', '=', 'moved.userId').onRef('kept.planId', '=', 'moved.planId'),
    )
    .select(['kept.userId', 'kept.planId', 'kept.events', 'moved.events as more'])
    .where('kept.swimmerId', '=', toId)
    .execute();
  for (const { events, more, ...meet } of inOneMeet) {
    await db
      .updateTable('meetEntries')
      .set({ events: [...new Set(`${events},${more}`.split(','))].join() })
      .where(({ and }) => and({ ...meet, swimmerId: toId }))
      .execute();
  }

  for (const [table, { onePer }] of Object.entries(ATTACHED_TABLES)) {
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
