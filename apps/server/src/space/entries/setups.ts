import { absences, clubDetails, eventChoices, meetSetups, NO_SETUP } from '@swimtrack/api/meet-setup';
import { entryRules, type EntryRules } from '@swimtrack/core/meet-entries/limits';
import type { Db } from '../../db/tables.ts';
import type { SpaceRequest } from '../../http/route.ts';
import { readJson, rowRoutes } from '../rows.ts';
import { ensureMeet, keyOf, readEventLimit, requireOnList, type SpaceMeet } from './entries.ts';

async function requireMeet({ db, space }: SpaceRequest, planId: string) {
  await requireOnList(db, { space, planId });
  await ensureMeet(db, { space, planId });
}

export const setupRoutes = [
  ...rowRoutes(meetSetups, {
    table: 'meetSetups',
    json: ['eventFile', 'bonus'],
    blank: NO_SETUP,
    check: ({ id }, request) => requireMeet(request, id),
  }),
  ...rowRoutes(absences, { table: 'absences', check: ({ planId }, request) => requireMeet(request, planId) }),
  ...rowRoutes(eventChoices, {
    table: 'eventChoices',
    check: ({ planId }, request) => requireMeet(request, planId),
  }),
  ...rowRoutes(clubDetails, { table: 'clubDetails' }),
];

export async function readEntryRules(db: Db, meet: SpaceMeet): Promise<EntryRules> {
  const row = await db
    .selectFrom('meetSetups')
    .selectAll()
    .where(({ and }) => and({ userId: meet.space.id, id: meet.planId }))
    .executeTakeFirst();
  const setup = row && { ...row, eventFile: readJson(row.eventFile), bonus: readJson(row.bonus) };
  return entryRules(setup, await readEventLimit(db, meet));
}

export const readAbsences = (db: Db, meet: SpaceMeet) =>
  db
    .selectFrom('absences')
    .select(['swimmerId', 'day'])
    .where(({ and }) => and(keyOf(meet)))
    .execute();

export const readEventChoices = (db: Db, meet: SpaceMeet) =>
  db
    .selectFrom('eventChoices')
    .select(['swimmerId', 'number'])
    .where(({ and }) => and(keyOf(meet)))
    .execute();

export const findClubDetails = (db: Db, { space }: SpaceMeet) =>
  db.selectFrom('clubDetails').selectAll().where('userId', '=', space.id).executeTakeFirst();
