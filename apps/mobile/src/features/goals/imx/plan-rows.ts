import { eventName } from '@swimtrack/core/event';
import { imxScoreOfPlan } from '@swimtrack/core/goals/imx-goal';
import { formatTime } from '@swimtrack/core/time';
import type { TrackedImxGoal } from '@/resources/tracked-goals';

/** Each event of an IMX goal in words, for the screen and the printed plan alike. */
export function planRows(goal: TrackedImxGoal) {
  const plan = imxScoreOfPlan(goal.tables, goal, goal.profile.swimmer.sex, goal.neededTimes);
  return plan.events.map(({ event, timeCs: neededCs, points }, index) => {
    const best = goal.score.events[index];
    const gapCs = best?.timeCs && neededCs ? best.timeCs - neededCs : null;
    const isDone = gapCs !== null && gapCs <= 0;
    return {
      name: eventName(event),
      best: best?.timeCs ? formatTime(best.timeCs) : '–',
      bestPoints: best?.points ?? null,
      needed: neededCs ? formatTime(neededCs) : '–',
      points: String(points ?? '–'),
      isDone,
      left: gapCs === null ? 'not swum yet' : isDone ? 'done' : `drop ${formatTime(gapCs)}`,
    };
  });
}
