import { idMaker } from '../../db/shared-data/ids.ts';
import type { Writer } from '../../db/shared-data/writer.ts';
import { compareEntrants, VERDICT } from './compare.ts';
import { isFromFile, type EntrantRow } from './entrant.ts';

/** How like an entrant is to the closest of some others: the verdict counts most, then the very name, then the team. */
export const likeness = (entrant: EntrantRow, others: EntrantRow[]) =>
  Math.max(
    ...others.map(
      (other) =>
        compareEntrants(entrant, other) * 4 +
        Number(entrant.name === other.name) * 2 +
        Number(entrant.teamId === other.teamId),
    ),
  );

/** Entrants in groups, such that a chain of matches leads from any one to any other of its group. */
export function linkedGroups(entrants: EntrantRow[]): EntrantRow[][] {
  let groups: EntrantRow[][] = [];
  for (const entrant of entrants) {
    const linked = groups.filter((group) =>
      group.some((other) => compareEntrants(entrant, other) >= VERDICT.likely),
    );
    groups = [...groups.filter((group) => !linked.includes(group)), [...linked.flat(), entrant]];
  }
  return groups;
}

/** Gives some of a swimmer's entrants, with their swims, to another id. Gives the meets to work out anew. */
export async function moveEntrants(
  writer: Writer,
  fromId: string,
  toId: string,
  ids: string[],
): Promise<string[]> {
  const { db, engine, touched } = writer;
  const meets = await db
    .selectFrom('swims')
    .innerJoin('meetSources', 'meetSources.meetId', 'swims.meetId')
    .select('swims.meetId')
    .distinct()
    .where('swimmerId', '=', fromId)
    .execute();
  await db
    .updateTable('entrants')
    .set({ swimmerId: toId, homeId: toId })
    .where(engine.isIn('id', ids))
    .execute();
  await db
    .updateTable('swims')
    .set({ swimmerId: toId })
    .where('swimmerId', '=', fromId)
    .where(engine.isIn('entrantId', ids))
    .execute();
  for (const id of [fromId, toId]) {
    touched.rebuild(id);
    touched.reaged.add(id);
  }
  return meets.map(({ meetId }) => meetId);
}

/** Lowest for the entrant whom users will take the id for: the feed's, or the first to be written under that id. */
const claimTo = (swimmerId: string) => (entrant: EntrantRow) => {
  if (entrant.homeId !== swimmerId) return Number.MAX_SAFE_INTEGER;
  return isFromFile(entrant.id) ? (entrant.firstImportId ?? 0) : -1;
};

/**
 * Makes several people of one swimmer. Each of `people` is some entrants of one person, and every other entrant
 * goes to the person whom it is most like. Whoever came first keeps the id, and with it what users have saved.
 * A swimmer whom the operator has merged stays one. Gives the new swimmer of each entrant that moved.
 */
export async function partEntrants(writer: Writer, swimmerId: string, people: EntrantRow[][]) {
  const { db, touched } = writer;
  const moves = new Map<string, string>();
  const meetIds: string[] = [];
  const merged = await db
    .selectFrom('swimmers')
    .leftJoin('importJoins', 'importJoins.swimmerId', 'swimmers.id')
    .select(['id', 'importJoins.swimmerId as joinedByImport'])
    .where('mergedInto', '=', swimmerId)
    .execute();
  if (merged.some(({ joinedByImport }) => !joinedByImport)) return { moves, meetIds };

  const claim = claimTo(swimmerId);
  const byClaim = (a: EntrantRow[], b: EntrantRow[]) => Math.min(...a.map(claim)) - Math.min(...b.map(claim));
  const sorted = people.toSorted(byClaim);
  const entrants = await db.selectFrom('entrants').selectAll().where('swimmerId', '=', swimmerId).execute();
  const groups = Map.groupBy(entrants, (entrant) => {
    const own = sorted.find((person) => person.some(({ id }) => id === entrant.id));
    return own ?? sorted.toSorted((a, b) => likeness(entrant, b) - likeness(entrant, a))[0];
  });
  const [kept = [], ...others] = sorted.map((person) => groups.get(person) ?? []).sort(byClaim);

  const swimmer = await db
    .selectFrom('swimmers')
    .select('hidden')
    .where('id', '=', swimmerId)
    .executeTakeFirst();
  const formerIds = new Set(merged.map(({ id }) => id));
  for (const group of others) {
    // Someone whom an import had joined to this swimmer gets their old id back.
    const id = group.find(({ homeId }) => formerIds.has(homeId))?.homeId ?? idMaker()();
    if (formerIds.delete(id)) {
      await db.updateTable('swimmers').set({ mergedInto: null }).where('id', '=', id).execute();
      await db.deleteFrom('importJoins').where('swimmerId', '=', id).execute();
    } else if (swimmer?.hidden) touched.hidden.add(id);
    meetIds.push(
      ...(await moveEntrants(
        writer,
        swimmerId,
        id,
        group.map((entrant) => entrant.id),
      )),
    );
    for (const entrant of group) moves.set(entrant.id, id);
    const names = [kept, group].map((own) => own.map(({ name }) => name).sort()[0]).sort();
    writer.notes.push(`two people: ${names.join(' and ')}, joined as ${swimmerId}`);
  }
  return { moves, meetIds };
}
