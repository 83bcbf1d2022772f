import { formatTime } from '@swimtrack/core/time';
import { chunksOf } from '../../chunks.ts';
import type { Database } from '../../db/database.ts';
import type { Writer } from '../../db/shared-data/writer.ts';
import { Roster } from '../identity/roster.ts';
import { rebuildFromSources } from '../import/meets/rebuild.ts';
import { readStatements } from '../import/meets/stored-sources.ts';
import { amend, type Work } from '../import/transaction.ts';
import { restoreFeedSwims, separateDoubtfulFiles } from './meets.ts';
import { dropFalseBirthDates, noteFirstImports, partPeople, swimmersWrittenTwice } from './people.ts';
import { partTeams } from './teams.ts';

export interface RecheckOptions {
  /** Without it, every change is rolled back. */
  repair?: boolean;
  /** Imports that are meets of their own. */
  separate?: number[];
}

/** About one large meet's worth of compressed files. */
const BYTES_AT_A_TIME = 150_000;
const SWIMMERS_AT_A_TIME = 2000;

async function meetsInGroups({ db }: Database): Promise<string[][]> {
  const meets = await db
    .selectFrom('meetSources')
    .select(({ fn }) => ['meetId', fn.sum(fn<number>('length', ['content'])).as('bytes')])
    .groupBy('meetId')
    .orderBy(({ fn }) => fn.min('importId'))
    .execute();
  let total = 0;
  const groups = Map.groupBy(meets, ({ bytes }) => Math.floor((total += Number(bytes)) / BYTES_AT_A_TIME));
  return [...groups.values()].map((group) => group.map(({ meetId }) => meetId));
}

/** Each swim of some meets as a line for the operator, by its id and result. */
async function swimLines({ db, engine }: Database, meetIds: string[]): Promise<Map<string, string>> {
  const swims = await db
    .selectFrom('swims')
    .innerJoin('meets', 'meets.id', 'swims.meetId')
    .leftJoin('entrants', 'entrants.id', 'swims.entrantId')
    .select([
      'meets.name as meet',
      'entrants.name',
      'swims.id',
      'event',
      'swims.course',
      'timeCs',
      'dq',
      'date',
    ])
    .where(engine.isIn('meetId', meetIds))
    .execute();
  return new Map(
    swims.map(({ id, meet, name, event, course, timeCs, dq, date }) => {
      const result = dq || timeCs === null ? 'DQ' : formatTime(timeCs);
      return [`${id} ${result}`, `${meet}, ${date}: ${name} ${event} ${course} ${result}`];
    }),
  );
}

async function recheckMeets(writer: Writer, meetIds: string[], separate: number[]) {
  const before = await swimLines(writer, meetIds);
  const statements = await readStatements(writer, meetIds);
  await partTeams(writer, statements);
  const roster = new Roster(writer);
  await dropFalseBirthDates(writer, roster, statements);
  const all = [...meetIds, ...(await separateDoubtfulFiles(writer, roster, meetIds, separate))];
  await restoreFeedSwims(writer, roster, statements);
  await rebuildFromSources(writer, roster, all);

  const after = await swimLines(writer, all);
  const [had, has] = [new Set(before.values()), new Set(after.values())];
  for (const [key, line] of after)
    if (!before.has(key) && !had.has(line)) writer.notes.push(`dropped swim: ${line}`);
  for (const [key, line] of before)
    if (!after.has(key) && !has.has(line)) writer.notes.push(`outdated swim: ${line}`);
}

/**
 * Works every meet, swimmer and team out anew from the stored files, by today's rules, and gives a line for each
 * thing that release 0.1 got wrong. It goes a few meets at a time, so the server can keep running.
 */
export async function* recheck(
  database: Database,
  { repair, separate = [] }: RecheckOptions,
): AsyncGenerator<string> {
  const told = new Set<string>();
  async function* step(work: Work) {
    let notes: string[] = [];
    await amend(database, (writer) => ((notes = writer.notes), work(writer)), !repair);
    yield* new Set(notes).difference(told);
    for (const note of notes) told.add(note);
    await database.engine.letOthersWrite();
  }

  const groups = await meetsInGroups(database);
  if (repair) for (const meetIds of groups) yield* step((writer) => noteFirstImports(writer, meetIds));
  for (const meetIds of groups) yield* step((writer) => recheckMeets(writer, meetIds, separate));
  for (const ids of chunksOf(await swimmersWrittenTwice(database), SWIMMERS_AT_A_TIME))
    yield* step((writer) => partPeople(writer, new Roster(writer), ids));
}
