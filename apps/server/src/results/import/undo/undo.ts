import type { Database } from '../../../db/database.ts';
import { OperatorError } from '../../../operator-error.ts';
import { addCounts, type Counts, type Writer } from '../../../db/shared-data/writer.ts';
import { entrantIds } from '../../identity/entrant.ts';
import { Roster } from '../../identity/roster.ts';
import { rebuildFromSources } from '../meets/rebuild.ts';
import { unpack } from '../meets/source.ts';
import { amend } from '../transaction.ts';
import { forgetEntrants } from './forget-entrants.ts';
import { removeUnusedTeams, reverseStep } from './reverse-step.ts';
import { laterImportOver, readStep, stepNumbers } from './steps.ts';

/** Enough for any one transaction of an import, so that what went in whole comes out whole. */
const STEPS_AT_A_TIME = 20;

async function checkUndoable({ db }: Database, importId: number) {
  const record = await db
    .selectFrom('imports')
    .select('undoneAt')
    .where('id', '=', importId)
    .where('bundled', '=', 0)
    .executeTakeFirst();
  if (!record)
    throw new OperatorError(`There is no import ${importId}. "swimtrack imports list" shows them.`);
  if (record.undoneAt) throw new OperatorError(`Import ${importId} has already been undone.`);
  const later = await laterImportOver(db, importId);
  if (later)
    throw new OperatorError(
      `Import ${later} has since changed rows of import ${importId}. Undo that one first.`,
    );
}

async function reverse(writer: Writer, importId: number, steps: number[]) {
  const { db, engine } = writer;
  const sources = await db
    .deleteFrom('meetSources')
    .where('importId', '=', importId)
    .returning(['meetId', 'content', 'replacedBy'])
    .execute();
  // What this import replaced stands again, unless a later one has replaced this in turn.
  const restored = await db
    .updateTable('meetSources')
    .set({ replacedBy: sources.find(({ replacedBy }) => replacedBy)?.replacedBy ?? null })
    .where('replacedBy', '=', importId)
    .returning('meetId')
    .execute();
  const meetIds = new Set<string>();
  for (const number of steps) {
    const step = await readStep(db, importId, number);
    if (!step) continue;
    const rows = await reverseStep(writer, step);
    if (step.table === 'swims') for (const row of rows) meetIds.add(String(row.meetId));
  }
  await db
    .deleteFrom('importSteps')
    .where('importId', '=', importId)
    .where(engine.isIn('step', steps))
    .execute();

  const withFiles = await db
    .selectFrom('meetSources')
    .select('meetId')
    .where(engine.isIn('meetId', meetIds))
    .execute();
  await rebuildFromSources(
    writer,
    new Roster(writer),
    [...sources, ...restored, ...withFiles].map(({ meetId }) => meetId),
  );
  return forgetEntrants(
    writer,
    sources.flatMap(({ content }) => entrantIds(unpack(content).meet)),
  );
}

/** Leaves the data as if an import had not been made. If it is interrupted, running it again finishes it. */
export async function undoImport(database: Database, importId: number): Promise<Counts> {
  await checkUndoable(database, importId);
  const steps = await stepNumbers(database.db, importId);
  const numbers = (ofTeams: boolean) =>
    steps.filter(({ tableName }) => (tableName === 'teams') === ofTeams).map(({ step }) => step);
  const counts: Counts = {};
  const teamIds = new Set<string>();
  const rest = numbers(false);
  do {
    const next = rest.splice(0, STEPS_AT_A_TIME);
    const work = async (writer: Writer) => {
      for (const id of await reverse(writer, importId, next)) teamIds.add(id);
    };
    addCounts(counts, await amend(database, work));
    if (rest.length > 0) await database.engine.letOthersWrite();
  } while (rest.length > 0);

  // Teams go last, once the swimmers who named them have been worked out anew.
  const last = await amend(database, async (writer) => {
    await reverse(writer, importId, numbers(true));
    await removeUnusedTeams(writer, teamIds);
    await writer.db
      .updateTable('imports')
      .set({ undoneAt: new Date().toISOString() })
      .where('id', '=', importId)
      .execute();
    // A row that was put back may be an outdated bundled one, which the next load of the bundle mends.
    if (steps.length > 0) await writer.db.deleteFrom('loadedBundle').execute();
  });
  return addCounts(counts, last);
}
