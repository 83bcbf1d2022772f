import type { Race } from '@swimtrack/core/event';
import { lessPercent, targetProblem, type TargetSource } from '@swimtrack/core/goals/time-goal';
import { timeProblem } from '@swimtrack/core/plausible-time';
import { parseTime } from '@swimtrack/core/time';
import { readTypedTime } from '@swimtrack/core/typed-time';
import { targetOfTime, type Target } from '@/resources/goals';

/** What the form holds for each of the three ways to a target. */
export interface TargetEntry {
  source: TargetSource;
  margin: string;
  marginUnit: 'seconds' | 'percent';
  cut: Target | undefined;
  typed: string;
}

function marginTime({ margin, marginUnit }: TargetEntry, baselineCs: number): number | null {
  // A margin of 1.5 reads as 150 hundredths, whether of a second or of a percent.
  const hundredths = parseTime(margin.trim().replace(/^(?=[.,])/, '0'));
  if (hundredths === null) return null;
  const timeCs =
    marginUnit === 'seconds' ? baselineCs - hundredths : lessPercent(baselineCs, hundredths / 100);
  return timeCs > 0 ? timeCs : null;
}

const HELP = { best: 'Type how much to drop, such as 1.5', standard: 'Choose a cut' };

export function readTarget(entry: TargetEntry, baselineCs: number, race: Race): Target | { problem: string } {
  const { source, cut, typed } = entry;
  const manual = readTypedTime(typed, race);
  const targetCs = {
    best: marginTime(entry, baselineCs),
    standard: cut?.targetCs,
    manual: manual.timeCs,
  }[source];
  if (!targetCs) return { problem: { ...HELP, manual: manual.problem ?? '' }[source] };
  const problem = targetProblem(targetCs, baselineCs) ?? timeProblem(race.event, race.course, targetCs);
  if (problem) return { problem };
  return source === 'standard' && cut ? cut : targetOfTime(targetCs);
}
