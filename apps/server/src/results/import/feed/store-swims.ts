import { ageByBirthDate } from '@swimtrack/core/age';
import type { Feed } from '@swimtrack/api/feed/feed';

import { feedEntrantId } from '../../identity/entrant.ts';
import { swimsDiffer, type SwimRow } from '../swim-row.ts';
import type { Difference } from '../../../db/shared-data/difference.ts';
import type { Writer } from '../../../db/shared-data/writer.ts';
import { numberIdlessSwims } from './idless-swims.ts';
import { joinToMeetFiles } from './meet-files.ts';

type FeedSwim = NonNullable<Feed['swims']>[number];

/** Who each id stands for now. The feed's word may be newer than the swimmer's row, which is derived later. */
async function swimmersOf({ db, engine }: Writer, swims: FeedSwim[]) {
  const ids = [...new Set(swims.map((swim) => swim.swimmerId))];
  const columns = ['id', 'birthDate', 'teamId', 'lsc'] as const;
  const rows = await db
    .selectFrom('swimmers')
    .select(columns)
    .select('mergedInto')
    .where(engine.isIn('id', ids))
    .execute();
  const words = await db
    .selectFrom('entrants')
    .select(columns)
    .where(engine.isIn('id', ids.map(feedEntrantId)))
    .execute();
  const byId = new Map(rows.map((row) => [row.id, row]));
  const byEntrantId = new Map(words.map((word) => [word.id, word]));
  return new Map(
    ids.map((id) => {
      const row = byId.get(id);
      const word = byEntrantId.get(feedEntrantId(id));
      const { teamId = null, lsc = null } = word ?? row ?? {};
      return [id, { id: row?.mergedInto ?? id, birthDate: word?.birthDate ?? row?.birthDate, teamId, lsc }];
    }),
  );
}

/** The rows for a feed's swims. A swim without an id has an empty one. */
async function rowsOf(writer: Writer, swims: FeedSwim[]): Promise<SwimRow[]> {
  const { db, engine, importId } = writer;
  const swimmers = await swimmersOf(writer, swims);
  const meetIds = new Set(swims.map((swim) => swim.meetId));
  const meets = await db
    .selectFrom('meets')
    .select(['id', 'startDate'])
    .where(engine.isIn('id', meetIds))
    .execute();
  const startDates = new Map(meets.map(({ id, startDate }) => [id, startDate]));
  const teamIds = new Set([...swims, ...swimmers.values()].flatMap(({ teamId }) => teamId ?? []));
  const teams = await db
    .selectFrom('teams')
    .select(['id', 'lsc'])
    .where(engine.isIn('id', teamIds))
    .execute();
  const lscs = new Map<string | null, string | null>(teams.map(({ id, lsc }) => [id, lsc]));

  return swims.map((swim) => {
    const swimmer = swimmers.get(swim.swimmerId);
    const teamId = swim.teamId === undefined ? (swimmer?.teamId ?? null) : swim.teamId;
    const startDate = startDates.get(swim.meetId) ?? swim.date;
    return {
      id: swim.id ?? '',
      swimmerId: swimmer?.id ?? swim.swimmerId,
      meetId: swim.meetId,
      teamId,
      lsc: swim.lsc === undefined ? (lscs.get(teamId) ?? swimmer?.lsc ?? null) : swim.lsc,
      event: swim.event,
      course: swim.course,
      timeCs: swim.timeCs ?? null,
      date: swim.date,
      dq: swim.dq ? 1 : 0,
      round: swim.round ?? null,
      leadOff: swim.leadOff ? 1 : 0,
      age: swim.age ?? ageByBirthDate(swimmer?.birthDate, startDate),
      place: swim.place ?? null,
      splits: swim.splits ? JSON.stringify(swim.splits) : null,
      statedAge: swim.age ?? null,
      importId,
      entrantId: feedEntrantId(swim.swimmerId),
      seenBy: null,
    };
  });
}

export async function storeSwims(writer: Writer, { swims = [] }: Feed, seenBy: string): Promise<void> {
  if (swims.length === 0) return;
  const { db, engine } = writer;
  const rows = await rowsOf(writer, swims);
  const givenIds = rows.flatMap(({ id }) => id || []);
  const idless = await numberIdlessSwims(writer, rows, swims, seenBy);
  const stored = await db.selectFrom('swims').selectAll().where(engine.isIn('id', givenIds)).execute();

  const wanted = new Map(rows.map((row) => [row.id, row]));
  const difference: Difference<SwimRow> = { added: [], changed: [], removed: idless.replaced };
  const unchanged = [];
  for (const before of [...stored, ...idless.stored]) {
    const after = wanted.get(before.id);
    if (after && swimsDiffer(before, after)) difference.changed.push({ before, after });
    else if (after?.seenBy) unchanged.push(before.id);
    wanted.delete(before.id);
  }
  await writer.write('swims', ['id'], { ...difference, added: [...wanted.values()] });
  const written = [...wanted.values(), ...difference.changed.map(({ after }) => after)];
  const teamIds = new Set(written.flatMap(({ teamId }) => teamId ?? []));
  await db
    .updateTable('teams')
    .set({ fromFile: 0 })
    .where(engine.isIn('id', teamIds))
    .where('fromFile', '=', 1)
    .execute();
  if (unchanged.length > 0)
    await db.updateTable('swims').set({ seenBy }).where(engine.isIn('id', unchanged)).execute();
  await joinToMeetFiles(writer, new Set([...wanted.values()].map(({ meetId }) => meetId)));
}
