import type { Writer } from '../../../db/shared-data/writer.ts';
import { isFromFile, type EntrantRow } from '../../identity/entrant.ts';
import { linkedGroups, partEntrants } from '../../identity/part.ts';
import { Roster } from '../../identity/roster.ts';
import { rebuildFromSources } from '../meets/rebuild.ts';

/** Of these swimmers, those whom the operator has merged, split or hidden. */
async function decidedOn({ db, engine }: Writer, ids: Set<string>): Promise<Set<string | null>> {
  const rows = await db
    .selectFrom('swimmers')
    .select('mergedInto as swimmerId')
    .where(engine.isIn('mergedInto', ids))
    .where('id', 'not in', db.selectFrom('importJoins').select('swimmerId'))
    .union(
      db
        .selectFrom('swimmers')
        .select('id as swimmerId')
        .where(engine.isIn('id', ids))
        .where('hidden', '=', 1),
    )
    .union(db.selectFrom('swimmersApart').select('swimmerId').where(engine.isIn('swimmerId', ids)))
    .execute();
  return new Set(rows.map(({ swimmerId }) => swimmerId));
}

/** The groups of a swimmer's other entrants that only the forgotten ones held together, if there are several. */
function groupsLinkedBy(forgotten: EntrantRow[], others: EntrantRow[]): EntrantRow[][] {
  if (others.length < 2) return [];
  const linked = new Set(
    linkedGroups([...forgotten, ...others]).find((group) =>
      group.some((entrant) => forgotten.includes(entrant)),
    ),
  );
  const groups = linkedGroups(others.filter((entrant) => linked.has(entrant)));
  return groups.length > 1 ? groups : [];
}

/**
 * Forgets how an undone file wrote its swimmers, and parts those whom only that had joined. An entrant stays if a
 * swim rests on it, or if it is how a saved or hidden swimmer would be known again. Gives the forgotten ones' teams.
 */
export async function forgetEntrants(writer: Writer, ids: string[]): Promise<string[]> {
  const { db, engine } = writer;
  const ofFile = await db.selectFrom('entrants').select('swimmerId').where(engine.isIn('id', ids)).execute();
  const swimmerIds = new Set(ofFile.map(({ swimmerId }) => swimmerId));
  const theirs = engine.isIn('swimmerId', swimmerIds);
  const entrants = await db.selectFrom('entrants').selectAll().where(theirs).execute();
  const uses = await db
    .selectFrom('swims')
    .select(['swimmerId', 'entrantId'])
    .distinct()
    .where(theirs)
    .execute();
  const saved = await db.selectFrom('savedSwimmers').select('swimmerId').distinct().where(theirs).execute();
  const decided = await decidedOn(writer, swimmerIds);

  const used = new Set(uses.map(({ entrantId }) => entrantId));
  const unused = new Set(ids.filter((id) => !used.has(id)));
  // The feed can give swims to someone whom only files have described.
  const needed = new Set([...saved, ...uses].map(({ swimmerId }) => swimmerId));
  const removed: EntrantRow[] = [];
  const joins = new Map<string, EntrantRow[][]>();
  for (const [swimmerId, own] of Map.groupBy(entrants, (entrant) => entrant.swimmerId)) {
    const { forgotten = [], others = [] } = Object.groupBy(own, ({ id }) =>
      unused.has(id) ? 'forgotten' : 'others',
    );
    const isKnownOtherwise = others.some(({ id }) => used.has(id) || !isFromFile(id));
    if (decided.has(swimmerId) || (needed.has(swimmerId) && !isKnownOtherwise)) continue;
    removed.push(...forgotten);
    if (forgotten.length > 0) joins.set(swimmerId, groupsLinkedBy(forgotten, others));
  }
  await writer.writeDerived('entrants', ['id'], { added: [], changed: [], removed });

  const meetIds = [];
  for (const [swimmerId, groups] of joins)
    if (groups.length > 0) meetIds.push(...(await partEntrants(writer, swimmerId, groups)).meetIds);
  await rebuildFromSources(writer, new Roster(writer), meetIds);
  return removed.flatMap(({ teamId }) => teamId ?? []);
}
