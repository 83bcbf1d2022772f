import { chunksOf } from '../../../chunks.ts';
import { reviseShared } from '../../../shared-data/revision.ts';
import type { Writer } from '../../../shared-data/writer.ts';
import { updateRankings } from '../../rankings/update-rankings.ts';
import { refreshSwimmers } from './swimmers.ts';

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

/** A swim shows its points too. */
const reviseAllSwimmers = ({ db }: Writer) =>
  db
    .updateTable('swimmers')
    .set((column) => ({ revision: column('revision', '+', 1) }))
    .execute();

/** The one place that keeps derived data current. Every change to shared data ends here. */
export async function refreshDerived(writer: Writer): Promise<void> {
  const { touched } = writer;
  if (Object.keys(writer.counts).length > 0) await reviseShared(writer.db);
  if (writer.counts.pointsRows) await reviseAllSwimmers(writer);
  await spreadToSwimmers(writer);
  const ids = [...touched.swimmers];
  const hidden = new Set<string>();
  for (const someIds of chunksOf(ids, SWIMMERS_AT_A_TIME)) {
    for (const id of await refreshSwimmers(writer, someIds)) hidden.add(id);
  }
  const added = touched.addedSwims.filter(
    ({ swimmerId }) => !touched.rebuilt.has(swimmerId) && !hidden.has(swimmerId),
  );
  if (added.length + touched.rebuilt.size === 0) return;
  await updateRankings(writer, { added, rebuild: [...touched.rebuilt] });
}
