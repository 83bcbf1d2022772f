import { insertRows, upsertRows } from '../../db/bulk.ts';
import { differs } from '../../db/compare-rows.ts';
import type { Row } from '../../db/tables.ts';
import { firstRevision, raiseRevisions } from '../../db/shared-data/revision.ts';
import type { Writer } from '../../db/shared-data/writer.ts';
import { deleteNameWords, isSoughtAlike, otherNameWords, updateNameWords } from './name-words.ts';
import { updateAges } from './ages.ts';
import { gatherEvidence, latestSwims } from './evidence.ts';
import { profileOf } from './profile.ts';

type Swimmer = Row<'swimmers'>;

/** A swim that lacks its own LSC or age is ranked by the swimmer's. */
const RANKED_BY = ['sex', 'birthYear', 'lsc', 'zone'];

/** Each swimmer's profile, with the ages at their swims brought into line with it first. */
async function profilesOf(writer: Writer, ids: string[], stored: Map<string, Swimmer>) {
  const evidence = await gatherEvidence(writer, ids);
  const profiles = new Map([...evidence].map(([id, known]) => [id, profileOf(id, known)]));
  const birthDates = new Map<string, string | null>();
  for (const [id, profile] of profiles) {
    const before = stored.get(id);
    // A new swimmer's swims were given ages by their own entrants.
    const isNews = before ? profile?.birthDate !== before.birthDate : evidence.get(id)?.entrants.length !== 1;
    if (profile && (isNews || writer.touched.reaged.has(id))) birthDates.set(id, profile.birthDate);
  }
  if (birthDates.size > 0) {
    for (const [id, latest] of await latestSwims(writer, await updateAges(writer, birthDates))) {
      const known = evidence.get(id);
      if (known) profiles.set(id, profileOf(id, { ...known, latest }));
    }
  }
  return {
    profiles,
    entrantsOf: (id: string) => evidence.get(id)?.entrants ?? [],
    isAgeGroupStated: (id: string) => evidence.get(id)?.latest?.age == null,
  };
}

/** Deletes those of whom nothing is left, unless a user, a merge or the operator's decision refers to them. */
async function deleteUnused({ db, engine }: Writer, swimmers: Swimmer[]): Promise<Set<string>> {
  const ids = new Set(
    swimmers.filter(({ hidden, mergedInto }) => !hidden && !mergedInto).map(({ id }) => id),
  );
  if (ids.size === 0) return ids;
  const named = (table: 'savedSwimmers' | 'swims') =>
    db.selectFrom(table).select('swimmerId').where(engine.isIn('swimmerId', ids));
  const remaining = db
    .selectFrom('swimmers')
    .select('mergedInto as swimmerId')
    .where(engine.isIn('mergedInto', ids))
    .$castTo<{ swimmerId: string }>();
  for (const { swimmerId } of await named('savedSwimmers').union(named('swims')).union(remaining).execute())
    ids.delete(swimmerId);
  await deleteNameWords({ db, engine }, ids);
  await db.deleteFrom('swimmers').where(engine.isIn('id', ids)).execute();
  return ids;
}

/** Brings some swimmers' rows up to date. */
export async function refreshSwimmers(writer: Writer, ids: string[]): Promise<void> {
  const { db, engine, touched } = writer;
  const rows = await db.selectFrom('swimmers').selectAll().where(engine.isIn('id', ids)).execute();
  const stored = new Map(rows.map((row) => [row.id, row]));
  const { profiles, entrantsOf, isAgeGroupStated } = await profilesOf(writer, ids, stored);
  const unknown = rows.filter(({ id }) => !profiles.get(id));
  const deleted = await deleteUnused(writer, unknown);

  const added: Swimmer[] = [];
  const changed: Swimmer[] = [];
  const revised: string[] = [];
  const sought: Swimmer[] = [];
  for (const [id, profile] of profiles) {
    const before = stored.get(id);
    if (deleted.has(id)) touched.rebuilt.add(id);
    else if (before) {
      const after = { ...before, ...profile, revision: before.revision + 1 };
      if (differs(before, after, Object.keys(profile ?? {}))) changed.push(after);
      else if (touched.revised.has(id)) revised.push(id);
      if (differs(before, after, isAgeGroupStated(id) ? [...RANKED_BY, 'ageGroup'] : RANKED_BY))
        touched.rebuilt.add(id);
      const hasOtherNames = otherNameWords(after.name, entrantsOf(id)).length > 0;
      if (hasOtherNames || !isSoughtAlike(after, before) || touched.rebuilt.has(id)) sought.push(after);
    } else if (profile)
      added.push({
        id,
        hidden: touched.hidden.has(id) ? 1 : 0,
        mergedInto: null,
        revision: firstRevision(),
        ...profile,
      });
  }
  await insertRows(writer, 'swimmers', added);
  await upsertRows(writer, 'swimmers', ['id'], changed);
  await raiseRevisions(db).where(engine.isIn('id', revised)).execute();
  await updateNameWords(writer, [...added, ...sought], entrantsOf);
  writer.count('swimmers', { added: added.length, changed: changed.length, removed: deleted.size });
}
