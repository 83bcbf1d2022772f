import { upsertRows } from '../../../db/bulk.ts';
import { differs } from '../../../db/compare-rows.ts';
import { serialIdMaker } from '../../../db/shared-data/ids.ts';
import type { Difference, Writer } from '../../../db/shared-data/writer.ts';
import { isFromFile } from '../../identity/entrant.ts';
import type { Roster } from '../../identity/roster.ts';
import type { SwimRow } from '../swim-row.ts';
import { foldSources } from './fold.ts';
import { meetRowOf, type MeetRow } from './header.ts';
import type { Held } from './held.ts';
import { meetsAround } from './recognise.ts';
import { reconcile, swimRowOf, type Reconciled } from './reconcile.ts';
import { withoutRepeatedRows, type Settled } from './sheet-rows.ts';
import { isSheet, type Source } from './source.ts';
import { readSources } from './stored-sources.ts';

const nothing = <R>(): Difference<R> => ({ added: [], changed: [], removed: [] });

async function writeSwims(writer: Writer, meets: Settled[], storedSwims: SwimRow[], news: Set<Source>) {
  const { db, engine, touched } = writer;
  const swimmerIds = new Set<string>();
  for (const { held } of meets) for (const { entrant } of held) swimmerIds.add(entrant.swimmerId);
  const swimmers = await db
    .selectFrom('swimmers')
    .select(['id', 'birthDate'])
    .where(engine.isIn('id', swimmerIds))
    .execute();
  const birthDates = new Map(swimmers.map(({ id, birthDate }) => [id, birthDate]));
  const birthDateOf = ({ entrant }: Held) => {
    const stored = birthDates.get(entrant.swimmerId);
    return stored === undefined ? entrant.birthDate : stored;
  };

  const newId = serialIdMaker();
  const stored = Map.groupBy(storedSwims, ({ meetId }) => meetId);
  const bringsResults = [...news].some((source) => !isSheet(source));
  const result: Reconciled = { derived: nothing(), overridden: nothing(), relinked: [] };
  for (const { meet, held } of meets) {
    const wanted = held.map((swim) => swimRowOf(swim, newId(), meet, birthDateOf(swim)));
    reconcile(
      wanted,
      stored.get(meet.id) ?? [],
      (row) => bringsResults && row.importId === writer.importId,
      result,
    );
  }
  await writer.write('swims', ['id'], result.overridden);
  await writer.writeDerived('swims', ['id'], result.derived);
  await upsertRows(writer, 'swims', ['id'], result.relinked);
  for (const { swimmerId } of result.relinked) touched.swimmers.add(swimmerId);
}

/**
 * Makes the rows and swims of some meets agree with their sources, which `sources` holds by meet. `news` are
 * those now being imported.
 */
export async function settle(
  writer: Writer,
  roster: Roster,
  sources: Map<string, Source[]>,
  news = new Set<Source>(),
) {
  const { db, engine } = writer;
  const known = await db.selectFrom('meets').selectAll().where(engine.isIn('id', sources.keys())).execute();
  const startDates = [...known, ...[...news].map(({ meet }) => meet)].map(({ startDate }) => startDate);
  // Whether a sheet's row stands depends on the other meets of its week.
  const sheetMeets = (await meetsAround(writer, startDates)).filter(
    ({ id, origin }) => origin === 'sheet' && !sources.has(id),
  );
  const theirSources = await readSources(
    writer,
    roster,
    sheetMeets.map(({ id }) => id),
  );
  const all = [...sources, ...Map.groupBy(theirSources, ({ meetId }) => meetId)];
  const stored = new Map([...known, ...sheetMeets].map((meet) => [meet.id, meet]));
  const storedSwims = await db
    .selectFrom('swims')
    .selectAll()
    .where(engine.isIn('meetId', stored.keys()))
    .execute();

  const withFeedSwims = new Set(
    storedSwims.flatMap(({ meetId, entrantId }) => (isFromFile(entrantId) ? [] : meetId)),
  );
  const rows = nothing<MeetRow>();
  const meets: Settled[] = [];
  for (const [id, own] of all.sort(([, a], [, b]) => (a[0]?.importId ?? 0) - (b[0]?.importId ?? 0))) {
    const before = stored.get(id);
    const after = before?.origin === 'feed' ? before : meetRowOf(id, own);
    const meet = after ?? before;
    if (meet) meets.push({ meet, held: foldSources(own) });
    if (!after) {
      if (before && !withFeedSwims.has(id)) rows.removed.push(before);
    } else if (!before) rows.added.push(after);
    else if (differs(before, after, Object.keys(after))) rows.changed.push({ before, after });
  }
  await writer.writeDerived('meets', ['id'], rows);
  await writeSwims(writer, await withoutRepeatedRows(writer, meets, storedSwims), storedSwims, news);
}

/** Works some meets out anew from their stored sources, along with any that the roster has unsettled. */
export async function resettle(writer: Writer, roster: Roster, meetIds: Iterable<string> = []) {
  for (const id of meetIds) roster.unsettledMeets.add(id);
  while (roster.unsettledMeets.size > 0) {
    const ids = [...roster.unsettledMeets];
    roster.unsettledMeets.clear();
    const sources = Map.groupBy(await readSources(writer, roster, ids), ({ meetId }) => meetId);
    await settle(writer, roster, new Map(ids.map((id) => [id, sources.get(id) ?? []])));
  }
}
