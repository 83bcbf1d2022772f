import type { Database } from '../../db/database.ts';
import type { Writer } from '../../db/shared-data/writer.ts';
import { compareBirths, haveOtherNewIds } from '../identity/compare.ts';
import { entrantIds, isFromFile, withoutFalseBirthDates, type EntrantRow } from '../identity/entrant.ts';
import { givenLikeness } from '../identity/names.ts';
import { linkedGroups, partEntrants } from '../identity/part.ts';
import type { Roster } from '../identity/roster.ts';
import { rebuildFromSources } from '../import/meets/rebuild.ts';
import { pack } from '../import/meets/source.ts';
import { readStatements, type StoredStatement } from '../import/meets/stored-sources.ts';

/** Release 0.1 did not note which import first wrote an entrant, and that decides who keeps a parted swimmer's id. */
export async function noteFirstImports(writer: Writer, meetIds: string[]): Promise<void> {
  const { db, engine } = writer;
  for (const { importId, meet } of await readStatements(writer, meetIds)) {
    await db
      .updateTable('entrants')
      .set({ firstImportId: importId })
      .where(engine.isIn('id', entrantIds(meet)))
      .where(({ or, eb }) => or([eb('firstImportId', 'is', null), eb('firstImportId', '>', importId)]))
      .execute();
  }
}

/** Writes anew those whose birth date was a placeholder, and parts the namesakes whom it had made one. */
export async function dropFalseBirthDates(writer: Writer, roster: Roster, statements: StoredStatement[]) {
  const { db, engine } = writer;
  for (const statement of statements) {
    const { importId, position, meetId } = statement;
    const meet = withoutFalseBirthDates(statement.meet);
    if (meet === statement.meet) continue;
    const [content] = await pack([{ ...statement, meet }]);
    await db
      .updateTable('meetSources')
      .set({ content })
      .where('importId', '=', importId)
      .where('position', '=', position)
      .execute();

    // Each stays with the swimmer whom their times belong to, until `partPeople` has compared their ages.
    const newIds = entrantIds(meet);
    await roster.identify([meet]);
    await db
      .updateTable('entrants')
      .set({ firstImportId: importId })
      .where(engine.isIn('id', newIds))
      .where('firstImportId', '>', importId)
      .execute();
    await rebuildFromSources(writer, roster, [meetId]);
    const outdated = await db
      .selectFrom('entrants')
      .selectAll()
      .where(engine.isIn('id', new Set(entrantIds(statement.meet)).difference(new Set(newIds))))
      .execute();
    for (const { name } of outdated)
      writer.notes.push(`false birth date: ${name}, who may be several people`);
    const uses = await swimsByEntrant(writer, outdated);
    const removed = outdated.filter(({ id }) => !uses.has(id));
    await writer.writeDerived('entrants', ['id'], { added: [], changed: [], removed });
  }
}

async function swimsByEntrant({ db, engine }: Database, entrants: EntrantRow[]) {
  const swimmerIds = new Set(entrants.map(({ swimmerId }) => swimmerId));
  const uses = await db
    .selectFrom('swims')
    .select('entrantId')
    .distinct()
    .where(engine.isIn('swimmerId', swimmerIds))
    .execute();
  return new Set(uses.map(({ entrantId }) => entrantId));
}

export async function swimmersWrittenTwice({ db }: Database): Promise<string[]> {
  const rows = await db
    .selectFrom('entrants')
    .select('swimmerId')
    .groupBy('swimmerId')
    .having(({ fn }) => fn.countAll(), '>', 1)
    .execute();
  return rows.map(({ swimmerId }) => swimmerId);
}

/** An entrant with no swim left may be a slip that a reissue mended, so only another given name makes them someone else. */
function areTwoPeople(a: EntrantRow, b: EntrantRow, bothSwam: boolean): boolean {
  if (haveOtherNewIds([a], [b])) return bothSwam || givenLikeness(a, b) === 'other';
  const agesDiffer = ['strained', 'differs'].includes(compareBirths(a, b)) && !(a.birthKey && b.birthKey);
  return bothSwam && agesDiffer;
}

/** Parts swimmers who have two current member ids, or ages that cannot both be true. */
export async function partPeople(writer: Writer, roster: Roster, swimmerIds: string[]): Promise<void> {
  const { db, engine } = writer;
  const entrants = await db
    .selectFrom('entrants')
    .selectAll()
    .where(engine.isIn('swimmerId', swimmerIds))
    .execute();
  const used = await swimsByEntrant(writer, entrants);
  const areApart = (ours: EntrantRow[], theirs: EntrantRow[]) =>
    ours.some((a) => theirs.some((b) => areTwoPeople(a, b, used.has(a.id) && used.has(b.id))));
  for (const [swimmerId, own] of Map.groupBy(entrants, (entrant) => entrant.swimmerId)) {
    const groups = linkedGroups(own.filter(({ id }) => isFromFile(id)));
    const people: EntrantRow[][] = [];
    for (const group of groups.filter((one) => groups.some((other) => other !== one && areApart(one, other))))
      if (people.every((person) => areApart(person, group))) people.push(group);
    if (people.length < 2) continue;
    await rebuildFromSources(writer, roster, (await partEntrants(writer, swimmerId, people)).meetIds);
  }
}
