import { upsertRows } from '../../../db/bulk.ts';
import { differs } from '../../../db/compare-rows.ts';
import { serialIdMaker } from '../../../db/shared-data/ids.ts';
import type { Difference } from '../../../db/shared-data/difference.ts';
import type { Writer } from '../../../db/shared-data/writer.ts';
import { isFromFile } from '../../identity/entrant.ts';
import type { Roster } from '../../identity/roster.ts';
import type { SwimRow } from '../swim-row.ts';
import { combineSources } from './combine.ts';
import { againstFeed } from './feed-swims.ts';
import { meetRowOf, type MeetRow } from './header.ts';
import { reconcile, swimRowOf } from './reconcile.ts';
import { sheetMeetsAffectedBy, withoutRepeatedRows, type MeetSwims } from './repeated-rows.ts';
import type { SourceSwim } from './source-swim.ts';
import { isSheet, type Source } from './source.ts';
import { readSources } from './stored-sources.ts';

const nothing = <R>(): Difference<R> => ({ added: [], changed: [], removed: [] });

async function writeSwims(writer: Writer, meets: MeetSwims[], storedSwims: SwimRow[], news: Set<Source>) {
  const { db, engine, touched } = writer;
  const swimmerIds = new Set(
    storedSwims.flatMap(({ swimmerId, entrantId }) => (isFromFile(entrantId) ? [] : swimmerId)),
  );
  for (const { swims } of meets) for (const { swimmerId } of swims) swimmerIds.add(swimmerId);
  const rows = await db
    .selectFrom('swimmers')
    .select(['id', 'sex', 'birthDate'])
    .where(engine.isIn('id', swimmerIds))
    .execute();
  const swimmers = new Map(rows.map((row) => [row.id, row]));

  const newId = serialIdMaker();
  const stored = Map.groupBy(storedSwims, ({ meetId }) => meetId);
  const newResults = [...news].find((source) => !isSheet(source));
  const [ofFiles, ofFeed] = [nothing<SwimRow>(), nothing<SwimRow>()];
  const relinked: SwimRow[] = [];
  for (const { meet, swims } of meets) {
    const rowOf = (swim: SourceSwim) =>
      swimRowOf(swim, newId(), meet, (swimmers.get(swim.swimmerId) ?? swim.entrant).birthDate);
    const { files = [], feed = [] } = Object.groupBy(stored.get(meet.id) ?? [], ({ entrantId }) =>
      isFromFile(entrantId) ? 'files' : 'feed',
    );
    const { unmatched, corrected, withdrawn } = againstFeed(swims, feed, swimmers, newResults);
    for (const [swim, before] of corrected)
      ofFeed.changed.push({ before, after: { ...rowOf(swim), id: before.id } });
    for (const row of withdrawn) ofFeed.removed.push(row);
    reconcile(unmatched.map(rowOf), files, ofFiles, relinked);
  }
  // No source holds the feed's swims, so undoing has to remember them.
  await writer.write('swims', ['id'], ofFeed);
  await writer.writeDerived('swims', ['id'], ofFiles);
  await upsertRows(writer, 'swims', ['id'], relinked);
  for (const { swimmerId } of relinked) touched.swimmers.add(swimmerId);
  return {
    gone: [ofFiles, ofFeed].flatMap(({ changed, removed }) => [
      ...changed.map(({ before }) => before),
      ...removed,
    ]),
    came:
      newResults || news.size === 0 ? [...ofFiles.added, ...ofFiles.changed.map(({ after }) => after)] : [],
  };
}

/**
 * Makes the rows and swims of some meets agree with their sources, which `sources` holds by meet. `news` are
 * those now being imported.
 */
export async function rebuildMeets(
  writer: Writer,
  roster: Roster,
  sources: Map<string, Source[]>,
  news = new Set<Source>(),
): Promise<void> {
  const { db, engine } = writer;
  const known = await db.selectFrom('meets').selectAll().where(engine.isIn('id', sources.keys())).execute();
  const stored = new Map(known.map((meet) => [meet.id, meet]));
  const storedSwims = await db
    .selectFrom('swims')
    .selectAll()
    .where(engine.isIn('meetId', stored.keys()))
    .execute();

  const withFeedSwims = new Set(
    storedSwims.flatMap(({ meetId, entrantId }) => (isFromFile(entrantId) ? [] : meetId)),
  );
  const rows = nothing<MeetRow>();
  const meets: MeetSwims[] = [];
  for (const [id, own] of [...sources].sort(
    ([, a], [, b]) => (a[0]?.importId ?? 0) - (b[0]?.importId ?? 0),
  )) {
    const before = stored.get(id);
    const after = before?.origin === 'feed' ? before : meetRowOf(id, own);
    const meet = after ?? before;
    if (meet) meets.push({ meet, swims: combineSources(own) });
    if (!after) {
      if (before && !withFeedSwims.has(id)) rows.removed.push(before);
    } else if (!before) rows.added.push(after);
    else if (differs(before, after, Object.keys(after))) rows.changed.push({ before, after });
  }
  await writer.writeDerived('meets', ['id'], rows);
  const changes = await writeSwims(
    writer,
    await withoutRepeatedRows(writer, meets, storedSwims),
    storedSwims,
    news,
  );
  for (const id of await sheetMeetsAffectedBy(writer, changes))
    if (!sources.has(id)) roster.meetsToRebuild.add(id);
}

/** Works some meets out anew from their stored sources, and then any others that this or the roster has outdated. */
export async function rebuildFromSources(writer: Writer, roster: Roster, meetIds: Iterable<string> = []) {
  for (const id of meetIds) roster.meetsToRebuild.add(id);
  while (roster.meetsToRebuild.size > 0) {
    const ids = [...roster.meetsToRebuild];
    roster.meetsToRebuild.clear();
    const sources = Map.groupBy(await readSources(writer, roster, ids), ({ meetId }) => meetId);
    await rebuildMeets(writer, roster, new Map(ids.map((id) => [id, sources.get(id) ?? []])));
  }
}
