import { imxGoals, timeGoals, type ImxGoal, type TimeGoal } from '@swimtrack/api/goals';
import { eventName } from '@swimtrack/core/event';
import { formatTime } from '@swimtrack/core/time';
import { patchRow, putRow, removeRow } from '@/sync/collection';
import { swimmerName } from './swimmers';

type Goal = TimeGoal | ImxGoal;

const callsFor = (goal: Goal) => ('targetCs' in goal ? timeGoals : imxGoals);

const wordsFor = (verb: string, goal: Goal) => ({
  action: `${verb} a goal for ${swimmerName(goal.swimmerId)}`,
  detail:
    'targetCs' in goal
      ? `${eventName(goal.event)} ${goal.course} in ${formatTime(goal.targetCs)}`
      : `IMX score of ${goal.targetScore} in ${goal.season}`,
});

export function addGoal(goal: Goal) {
  const { list, put: endpoint } = callsFor(goal);
  return putRow(list, goal, {
    endpoint,
    input: { params: { goalId: goal.id }, body: { ...goal, savedOnly: true } },
    ...wordsFor('save', goal),
  });
}

/** The fields that make up a target go together: a time with another device's cut would mean nothing. */
function targetOf(goal: Goal) {
  if (!('targetCs' in goal)) return { targetScore: goal.targetScore, neededTimes: goal.neededTimes };
  const { targetCs, source, standardRef, meetPlanId, label, publicationId } = goal;
  return { targetCs, source, standardRef, meetPlanId, label, publicationId };
}

export function changeTarget(goal: Goal) {
  const { list, patch: endpoint } = callsFor(goal);
  const body = targetOf(goal);
  return patchRow(list, goal.id, body, {
    endpoint,
    input: { params: { goalId: goal.id }, body },
    ...wordsFor('change', goal),
  });
}

export function setArchived(goal: Goal, archived: boolean) {
  const { list, patch: endpoint } = callsFor(goal);
  const input = { params: { goalId: goal.id }, body: { status: archived ? 'archived' : 'active' } } as const;
  return patchRow(
    list,
    goal.id,
    { archived },
    { endpoint, input, ...wordsFor(archived ? 'archive' : 'restore', goal) },
  );
}

export function deleteGoal(goal: Goal) {
  const { list, delete: endpoint } = callsFor(goal);
  return removeRow(list, goal.id, {
    endpoint,
    input: { params: { goalId: goal.id } },
    ...wordsFor('delete', goal),
  });
}
