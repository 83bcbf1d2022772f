import { bandName, OPEN_BAND } from '@swimtrack/core/age-group';
import { countOf } from '@swimtrack/core/numbers';
import { eventName, lengthsIn } from '@swimtrack/core/event';
import { formatTime } from '@swimtrack/core/time';
import { raceName } from './race-name';
import { joinFacts } from '@/ui/wording';
import type { TrackedGoal, TrackedImxGoal, TrackedTimeGoal } from '@/resources/tracked-goals';

export const goalLink = (goalId: string) => `/goals/${goalId}` as const;

/** Once a table is revised or removed, the target is no longer that cut and must not pass for it. */
const labelOf = ({ label, standardRef, from }: TrackedTimeGoal) => (standardRef && !from ? null : label);

export const goalTitle = (goal: TrackedGoal): string =>
  goal.kind === 'time' ? joinFacts(raceName(goal), labelOf(goal)) : `IMX ${goal.course} · age ${goal.age}`;

export function goalFigures(goal: TrackedGoal): Record<'from' | 'now' | 'target', string> {
  return goal.kind === 'time'
    ? {
        from: formatTime(goal.baselineCs),
        now: formatTime(goal.currentCs),
        target: formatTime(goal.targetCs),
      }
    : { from: String(goal.baselineScore), now: String(goal.currentScore), target: String(goal.targetScore) };
}

function timeLeft(goal: TrackedTimeGoal): string {
  const { achievedBy, currentCs, targetCs, event, course, verdict, from } = goal;
  if (achievedBy?.file) return `Achieved at ${achievedBy.meetName}, from a results file`;
  if (achievedBy)
    return achievedBy.unofficial ? 'Achieved with an unofficial time' : `Achieved at ${achievedBy.meetName}`;
  if (currentCs <= targetCs) {
    if (verdict && verdict.cut.setId === from?.cut.setId) return 'The time is reached, but not yet the cut';
    return `The time is reached, but not the cut: it is for ages ${bandName(from?.cut ?? OPEN_BAND)}`;
  }
  const gapCs = currentCs - targetCs;
  const lengths = lengthsIn(event, course);
  const perLength = formatTime(Math.max(1, Math.round(gapCs / lengths)));
  return `${formatTime(gapCs)} to go${lengths > 1 ? `, about ${perLength} a length` : ''}`;
}

function pointsLeft({ score, targetScore, percent }: TrackedImxGoal): string {
  if (percent === 100) return `Achieved with ${score.total} points`;
  const gap = targetScore - score.subtotal;
  const missing = score.missing.length > 0 && `still to swim: ${score.missing.map(eventName).join(', ')}`;
  return joinFacts(gap > 0 ? `${countOf(gap, 'point')} to go` : 'Enough points', missing);
}

export const whatIsLeft = (goal: TrackedGoal): string =>
  goal.kind === 'time' ? timeLeft(goal) : pointsLeft(goal);
