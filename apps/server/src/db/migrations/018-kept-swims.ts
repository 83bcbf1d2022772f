import type { Migration } from '../migration.ts';
import { attachedToSavedSwimmer, ownedByUser, required } from './columns.ts';

export const createKeptSwims: Migration = async (schema, { text }) => {
  const ownedTable = (name: string) =>
    schema
      .createTable(name)
      .addColumn('userId', text, ownedByUser)
      .addColumn('id', text, required)
      .addPrimaryKeyConstraint(`${name}Key`, ['userId', 'id']);

  async function addColumns(table: string, type: typeof text | 'integer', names: string[]) {
    for (const name of names) await schema.alterTable(table).addColumn(name, type).execute();
  }

  await ownedTable('keptFiles')
    .addColumn('name', text, required)
    .addColumn('keptAt', text, required)
    .addColumn('position', 'integer', required)
    .execute();

  await ownedTable('keptSwims')
    .addColumn('swimmerId', text, required)
    .addColumn('fileId', text, required)
    .addColumn('event', text, required)
    .addColumn('course', text, required)
    .addColumn('timeCs', 'integer')
    .addColumn('dq', 'integer', required)
    .addColumn('date', text, required)
    .addColumn('lastDate', text)
    .addColumn('meetName', text, required)
    .addColumn('meetStartDate', text, required)
    .addColumn('altitudeFeet', 'integer')
    .addColumn('round', text)
    .addColumn('leadOff', 'integer', required)
    .addColumn('place', 'integer')
    .addColumn('splits', text)
    .addColumn('age', 'integer')
    .addColumn('ageDate', text)
    .addColumn('teamName', text)
    .$call(attachedToSavedSwimmer('keptSwims'))
    .execute();
  await schema.createIndex('keptSwimsBySwimmer').on('keptSwims').columns(['swimmerId', 'userId']).execute();
  await schema.createIndex('keptSwimsByFile').on('keptSwims').columns(['userId', 'fileId']).execute();

  await ownedTable('nameAnswers')
    .addColumn('swimmerId', text, required)
    .addColumn('writtenAs', text, required)
    .addColumn('isSame', text, required)
    .$call(attachedToSavedSwimmer('nameAnswers'))
    .execute();

  await addColumns('ownTimes', text, ['round', 'meetStartDate', 'splits']);
  await addColumns('ownTimes', 'integer', ['dq', 'leadOff', 'place']);
  await addColumns('savedSwimmers', text, [
    'teamName',
    'teamCode',
    'lsc',
    'memberId',
    'seenOn',
    'keptRevision',
    'addedByFile',
  ]);
  await addColumns('savedSwimmers', 'integer', ['birthYear', 'seenAge']);
};
