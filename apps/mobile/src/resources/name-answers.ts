import { nameAnswers } from '@swimtrack/api/name-answers';
import { writtenAs, type FilePerson } from '@swimtrack/core/own-times/who-is-who';
import { randomUUID } from 'expo-crypto';
import { currentRows, useCollection } from '@/sync/collection';
import { rowWrites } from '@/sync/row-writes';
import { swimmerName } from './swimmers';

const writes = rowWrites(nameAnswers, ({ swimmerId }) => ({
  name: `an answer about ${swimmerName(swimmerId)}`,
}));

export const useNameAnswers = () => useCollection(nameAnswers.list);

/** Remembers whether someone in a file is this swimmer, for every later file too. */
export function answerIsThis(swimmerId: string, person: FilePerson, isSame: boolean) {
  const answer = { swimmerId, writtenAs: writtenAs(person) };
  const earlier = currentRows(nameAnswers.list).find(
    (row) => row.swimmerId === swimmerId && row.writtenAs === answer.writtenAs,
  );
  return writes.add({ ...answer, isSame, id: earlier?.id ?? randomUUID() });
}
