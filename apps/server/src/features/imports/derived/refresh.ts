import { nameWords } from '@swimtrack/core/names';
import { deleteRows, insertRows, upsertRows } from '../../../db/bulk.ts';
import type { Row } from '../../../db/tables.ts';
import { isFromFile } from '../../identity/entrant.ts';
import { ageAtMeet } from '../swim-row.ts';
import { differs, type Writer } from '../writer.ts';
import { gatherEvidence, latestSwims } from './evidence.ts';
import { SWIM_LISTENERS } from './listeners.ts';
import { profileOf } from './profile.ts';

type Swimmer = Row<'swimmers'>;
interface Update {
  before: Swimmer | undefined;
  after: Swimmer;
}

const SWIMMERS_AT_A_TIME = 5000;

/** A swim shows its meet and team, so a change to either is a change to the swimmer. */
async function spreadToSwimmers({ db, engine, touched }: Writer) {
  const affected = async (column: 'meetId' | 'teamId', ids: Set<string>) =>
    ids.size > 0
      ? db.selectFrom('swims').select('swimmerId').distinct().where(engine.isIn(column, ids)).execute()
      : [];
  for (const { swimmerId } of await affected('meetId', touched.changedMeets)) {
    touched.revise(swimmerId);
    touched.reaged.add(swimmerId);
  }
  if (touched.changedTeams.size === 0) return;
  for (const { swimmerId } of await affected('teamId', touched.renamedTeams)) touched.revise(swimmerId);
  const members = db.selectFrom('swimmers').select('id').where(engine.isIn('teamId', touched.changedTeams));
  for (const { id } of await members.execute()) touched.revise(id);
}

async function updateAges(writer: Writer, birthDates: Map<string, string | null>) {
  const swims = await writer.db
    .selectFrom('swims')
    .innerJoin('meets', 'meets.id', 'swims.meetId')
    .selectAll('swims')
    .select('meets.startDate')
    .where(writer.engine.isIn('swimmerId', birthDates.keys()))
    .execute();
  const changed = swims.flatMap(({ startDate, ...before }) => {
    const birthDate = birthDates.get(before.swimmerId);
    const byBirthDate = ageAtMeet(birthDate, startDate);
    // The feed's age is its word; a file's stands in only until the birth date is known.
    const age = isFromFile(before.entrantId)
      ? (byBirthDate ?? before.statedAge)
      : (before.statedAge ?? byBirthDate);
    return age === before.age ? [] : [{ before, after: { ...before, age } }];
  });
  await writer.writeDerived('swims', ['id'], { added: [], changed, removed: [] });
  return new Set(changed.map(({ after }) => after.swimmerId));
}

async function updateNameWords(writer: Writer, updates: Update[]) {
  const renamed = updates.filter(
    ({ before, after }) => before?.name !== after.name || writer.touched.rebuilt.has(after.id),
  );
  await deleteRows(
    writer,
    'nameWords',
    ['swimmerId'],
    renamed.flatMap(({ before }) => (before ? { swimmerId: before.id } : [])),
  );
  const words = renamed
    .filter(({ after }) => !after.hidden && !after.mergedInto)
    .flatMap(({ after }) =>
      [...new Set(nameWords(after.name))].map((word) => ({ word, swimmerId: after.id })),
    );
  await insertRows(writer, 'nameWords', words);
}

/** Deletes those of whom nothing is left, unless a user, a merge or the operator's decision refers to them. */
async function deleteUnused(writer: Writer, swimmers: Swimmer[]): Promise<Set<string>> {
  const { db, engine } = writer;
  const ids = new Set(
    swimmers.filter(({ hidden, mergedInto }) => !hidden && !mergedInto).map(({ id }) => id),
  );
  if (ids.size === 0) return ids;
  const kept = await db
    .selectFrom('savedSwimmers')
    .select('swimmerId')
    .where(engine.isIn('swimmerId', ids))
    .union(db.selectFrom('swims').select('swimmerId').where(engine.isIn('swimmerId', ids)))
    .union(
      db
        .selectFrom('swimmers')
        .select('mergedInto as swimmerId')
        .where(engine.isIn('mergedInto', ids))
        .$castTo<{ swimmerId: string }>(),
    )
    .execute();
  for (const { swimmerId } of kept) ids.delete(swimmerId);
  await db.deleteFrom('nameWords').where(engine.isIn('swimmerId', ids)).execute();
  await db.deleteFrom('swimmers').where(engine.isIn('id', ids)).execute();
  return ids;
}

/** Brings the swimmers' rows up to date, and gives those who are hidden. */
async function refreshSwimmers(writer: Writer, ids: string[]): Promise<string[]> {
  const { db, engine, touched } = writer;
  const rows = await db.selectFrom('swimmers').selectAll().where(engine.isIn('id', ids)).execute();
  const stored = new Map(rows.map((row) => [row.id, row]));
  const evidence = await gatherEvidence(writer, ids);

  const birthDates = new Map<string, string | null>();
  const profiles = new Map([...evidence].map(([id, known]) => [id, profileOf(id, known)]));
  for (const [id, profile] of profiles) {
    const before = stored.get(id);
    const isNews = before ? profile?.birthDate !== before.birthDate : evidence.get(id)?.entrants.length !== 1;
    if (profile && (isNews || touched.reaged.has(id))) birthDates.set(id, profile.birthDate);
  }
  if (birthDates.size > 0) {
    for (const [id, latest] of await latestSwims(writer, [...(await updateAges(writer, birthDates))])) {
      const known = evidence.get(id);
      if (known) profiles.set(id, profileOf(id, { ...known, latest }));
    }
  }

  const deleted = await deleteUnused(
    writer,
    rows.filter(({ id }) => !profiles.get(id)),
  );
  const updates: Update[] = [];
  const count = { added: 0, changed: 0, removed: deleted.size };
  for (const id of ids) {
    const before = stored.get(id);
    const profile = profiles.get(id);
    if (deleted.has(id)) touched.rebuilt.add(id);
    else if (before) {
      const after = { ...before, ...profile, revision: before.revision + 1 };
      const isChanged = differs(before, after, Object.keys(profile ?? {}));
      if (isChanged) count.changed++;
      if (isChanged || touched.revised.has(id)) updates.push({ before, after });
      const isStated = evidence.get(id)?.latest?.age == null;
      if (differs(before, after, ['sex', 'birthYear', 'zone', ...(isStated ? ['ageGroup'] : [])]))
        touched.rebuilt.add(id);
    } else if (profile) {
      count.added++;
      updates.push({ before, after: { id, hidden: 0, mergedInto: null, revision: 1, ...profile } });
    }
  }
  await upsertRows(
    writer,
    'swimmers',
    ['id'],
    updates.map(({ after }) => after),
  );
  await updateNameWords(writer, updates);
  writer.count('swimmers', count);
  return rows.filter((row) => row.hidden).map((row) => row.id);
}

/** The one place that keeps derived data current. Every change to shared data ends here. */
export async function refreshDerived(writer: Writer): Promise<void> {
  const { touched } = writer;
  await spreadToSwimmers(writer);
  const ids = [...touched.swimmers];
  const hidden = new Set<string>();
  for (let start = 0; start < ids.length; start += SWIMMERS_AT_A_TIME) {
    for (const id of await refreshSwimmers(writer, ids.slice(start, start + SWIMMERS_AT_A_TIME)))
      hidden.add(id);
  }
  const added = touched.addedSwims.filter(
    ({ swimmerId }) => !touched.rebuilt.has(swimmerId) && !hidden.has(swimmerId),
  );
  if (added.length + touched.rebuilt.size === 0) return;
  for (const listener of SWIM_LISTENERS) await listener(writer, { added, rebuild: [...touched.rebuilt] });
}
