import { onTestFinished } from 'vitest';
import { MIGRATIONS } from '../src/db/migrations/index.ts';

const renameTeamName = (schema) => schema.alterTable('teams').renameColumn('name', 'title').execute();

/** Makes this code a later release, by one more migration. Gives the way back. */
export function becomeLaterRelease(migration = renameTeamName) {
  MIGRATIONS['999-later'] = migration;
  const goBack = () => void Reflect.deleteProperty(MIGRATIONS, '999-later');
  onTestFinished(goBack);
  return goBack;
}
