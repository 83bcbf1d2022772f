import { inflateRawSync } from 'node:zlib';
import type { Kysely } from 'kysely';
import type { Migration } from '../migration.ts';

/** The columns that this migration reads and writes, as they were when it was written. */
interface Stored {
  meets: { id: string; altitudeFeet: number | null };
  meetSources: { meetId: string; importId: number; position: number; content: string };
  swims: { meetId: string; swimmerId: string };
  swimmers: { id: string; revision: number };
}

const SOURCES_AT_A_TIME = 50;

/** Each stored file has its meet's altitude, which until now was not kept with the meet. */
async function fillAltitudes(db: Kysely<Stored>) {
  const inOrder = db
    .selectFrom('meetSources')
    .select(['meetId', 'content'])
    .orderBy('importId')
    .orderBy('position');
  for (let offset = 0; ; offset += SOURCES_AT_A_TIME) {
    const sources = await inOrder.offset(offset).limit(SOURCES_AT_A_TIME).execute();
    for (const { meetId, content } of sources) {
      const { meet } = JSON.parse(inflateRawSync(Buffer.from(content, 'base64')).toString());
      if (meet.altitudeFeet) {
        await db
          .updateTable('meets')
          .set({ altitudeFeet: meet.altitudeFeet })
          .where('id', '=', meetId)
          .execute();
      }
    }
    if (sources.length < SOURCES_AT_A_TIME) break;
  }
  // A new revision makes devices fetch these swimmers' swims again.
  const swamHigh = db
    .selectFrom('swims')
    .innerJoin('meets', 'meets.id', 'swims.meetId')
    .select('swims.swimmerId')
    .where('meets.altitudeFeet', 'is not', null);
  await db
    .updateTable('swimmers')
    .set((row) => ({ revision: row('revision', '+', 1) }))
    .where('id', 'in', swamHigh)
    .execute();
}

export const addMeetRules: Migration = async (schema, { text }, _, db) => {
  await schema.alterTable('meetPlans').addColumn('ageDate', text).execute();
  await schema
    .alterTable('meetPlans')
    .addColumn('ignoresAltitude', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await schema.alterTable('timeGoals').addColumn('meetPlanId', text).execute();
  await schema.alterTable('meets').addColumn('altitudeFeet', 'integer').execute();
  await fillAltitudes(db as Kysely<Stored>);
};
