import { idMaker } from '../../db/shared-data/ids.ts';
import type { Writer } from '../../db/shared-data/writer.ts';
import type { Roster } from '../identity/roster.ts';
import { combineSources } from '../import/meets/combine.ts';
import { differencesOf, isInDoubt, rivalOf } from '../import/meets/conflict.ts';
import { againstFeed } from '../import/meets/feed-swims.ts';
import { swimsOf } from '../import/meets/source-swim.ts';
import { readSources, type StoredStatement } from '../import/meets/stored-sources.ts';
import type { SwimRow } from '../import/swim-row.ts';
import { readStep, stepNumbers } from '../import/undo/steps.ts';

/**
 * Lists the files that release 0.1 took for corrections and that could be meets of their own. Only the operator
 * knows: those in `separate` get a meet each, whose ids this gives.
 */
export async function separateDoubtfulFiles(
  writer: Writer,
  roster: Roster,
  meetIds: string[],
  separate: number[],
) {
  const newIds = [];
  for (const sources of Map.groupBy(
    await readSources(writer, roster, meetIds),
    ({ meetId }) => meetId,
  ).values()) {
    for (const [index, source] of sources.entries()) {
      const { importId, position, meet } = source;
      const differences = source.isFromFirstRelease && differencesOf(source, sources.slice(0, index));
      if (!differences || !isInDoubt(differences)) continue;
      if (!separate.includes(importId)) {
        writer.notes.push(
          `your choice: import ${importId} (${meet.name}, ${meet.startDate}) counts as a correction of import ` +
            `${rivalOf(differences)}. If it is another meet, add --separate ${importId}`,
        );
        continue;
      }
      const meetId = idMaker()();
      newIds.push(meetId);
      await writer.db
        .updateTable('meetSources')
        .set({ meetId })
        .where('importId', '=', importId)
        .where('position', '=', position)
        .execute();
    }
  }
  return newIds;
}

/** The feed's swims that a file removed and that are still gone, with the swimmers whom they would belong to now. */
async function removedFeedSwims({ db, engine }: Writer, { importId, meetId }: StoredStatement) {
  const rows: SwimRow[] = [];
  for (const { step, tableName } of await stepNumbers(db, importId))
    if (tableName === 'swims')
      rows.push(...(((await readStep(db, importId, step))?.previousRows ?? []) as SwimRow[]));
  if (rows.length === 0) return { gone: [], swimmers: new Map() };
  const present = await db
    .selectFrom('swims')
    .select('id')
    .where(
      engine.isIn(
        'id',
        rows.map(({ id }) => id),
      ),
    )
    .execute();
  const presentIds = new Set(present.map(({ id }) => id));
  const known = await db
    .selectFrom('swimmers')
    .select(['id', 'sex', 'birthDate', 'mergedInto'])
    .where(
      engine.isIn(
        'id',
        rows.map(({ swimmerId }) => swimmerId),
      ),
    )
    .execute();
  const byId = new Map(known.map((swimmer) => [swimmer.id, swimmer]));
  const gone = rows.flatMap((row) => {
    const swimmer = byId.get(row.swimmerId);
    return swimmer && row.meetId === meetId && !presentIds.has(row.id)
      ? { ...row, swimmerId: swimmer.mergedInto ?? swimmer.id }
      : [];
  });
  return { gone, swimmers: new Map(known.map((swimmer) => [swimmer.mergedInto ?? swimmer.id, swimmer])) };
}

/** Puts back the feed's swims that a file removed without holding their races, such as the girls' by a boys' file. */
export async function restoreFeedSwims(
  writer: Writer,
  roster: Roster,
  statements: StoredStatement[],
): Promise<void> {
  for (const statement of statements.filter(({ isFromFirstRelease }) => isFromFirstRelease)) {
    const { gone, swimmers } = await removedFeedSwims(writer, statement);
    if (gone.length === 0) continue;
    const sources = await readSources(writer, roster, [statement.meetId]);
    const answered = new Set([
      ...againstFeed(combineSources(sources), gone, swimmers, undefined).matched,
      ...sources.flatMap((source) =>
        source.importId >= statement.importId
          ? againstFeed(swimsOf(source), gone, swimmers, source).withdrawn
          : [],
      ),
    ]);
    const added = gone.filter((row) => !answered.has(row));
    await writer.writeDerived('swims', ['id'], { added, changed: [], removed: [] });
  }
}
