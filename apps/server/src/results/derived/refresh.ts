import { chunksOf } from '../../chunks.ts';
import type { Database } from '../../db/database.ts';
import { raiseRevisions } from '../../db/shared-data/revision.ts';
import type { Touched } from '../../db/shared-data/touched.ts';
import type { Writer } from '../../db/shared-data/writer.ts';
import { updateRankings } from './rankings/update-rankings.ts';
import { refreshSwimmers } from './swimmers.ts';

const SWIMMERS_AT_A_TIME = 5000;

/** Those who may have swum for these teams. Swims have no index by team, so entrants stand in where they can. */
async function swimmersFor({ db, engine }: Database, teamIds: Set<string>) {
  if (teamIds.size === 0) return [];
  const ofFeed = db
    .selectFrom('teams')
    .select('id')
    .where(engine.isIn('id', teamIds))
    .where('fromFile', '=', 0);
  const table = (await ofFeed.executeTakeFirst()) ? 'swims' : 'entrants';
  return db.selectFrom(table).select('swimmerId').distinct().where(engine.isIn('teamId', teamIds)).execute();
}

/** A swim shows its meet and team, so a change to either is a change to the swimmer. */
async function spreadToSwimmers(writer: Writer) {
  const { db, engine, touched } = writer;
  if (touched.changedMeets.size > 0) {
    const swims = db
      .selectFrom('swims')
      .select('swimmerId')
      .distinct()
      .where(engine.isIn('meetId', touched.changedMeets));
    for (const { swimmerId } of await swims.execute()) {
      touched.revise(swimmerId);
      touched.reaged.add(swimmerId);
    }
  }
  if (touched.changedTeams.size === 0) return;
  for (const { swimmerId } of await swimmersFor(writer, touched.renamedTeams)) touched.revise(swimmerId);
  const members = db.selectFrom('swimmers').select('id').where(engine.isIn('teamId', touched.changedTeams));
  for (const { id } of await members.execute()) touched.revise(id);
}

export async function refreshProfiles(writer: Writer): Promise<void> {
  // A swim shows its points too.
  if (writer.counts.pointsRows) await raiseRevisions(writer.db).execute();
  await spreadToSwimmers(writer);
  for (const ids of chunksOf([...writer.touched.swimmers], SWIMMERS_AT_A_TIME))
    await refreshSwimmers(writer, ids);
}

/** Once for all of a transaction's imports, so that a best which they beat in turn is written once. */
export async function refreshRankings(transaction: Database, touched: Touched[]): Promise<void> {
  const rebuilt = new Set(touched.flatMap(({ rebuilt }) => [...rebuilt]));
  const added = touched.flatMap(({ addedSwims }) =>
    addedSwims.filter(({ swimmerId }) => !rebuilt.has(swimmerId)),
  );
  await updateRankings(transaction, { added, rebuild: [...rebuilt] });
}
