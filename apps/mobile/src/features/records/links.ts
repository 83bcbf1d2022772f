import type { RecordScope } from '@swimtrack/core/records/record';
import { bandName } from '@swimtrack/core/age-group';
import { router } from 'expo-router';

/** What tells a record from the others of its list, as the parameters of its link. */
export const recordParams = (scope: RecordScope) => ({
  listId: scope.listId,
  event: scope.event.replace(' ', '-'),
  course: scope.course,
  sex: scope.sex ?? 'any',
  ages: bandName(scope),
});

export const openRecord = (scope: RecordScope) =>
  router.push({ pathname: '/records/[listId]/[event]', params: recordParams(scope) });

export const openList = (listId: string) =>
  router.push({ pathname: '/records/[listId]', params: { listId } });
