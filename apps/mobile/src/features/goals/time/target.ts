import type { TimeGoalInput } from '@swimtrack/api/goals';
import { lessPercent, targetProblem, type TargetSource } from '@swimtrack/core/goals/time-goal';
import { parseTime, parseTypedTime } from '@swimtrack/core/time';
import { TIME_HELP } from '@/ui/field';

export type Target = Pick<TimeGoalInput, 'targetCs' | 'standardRef' | 'label'>;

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

const HELP: Record<TargetSource, string> = {
  best: 'Type how much to drop, such as 1.5',
  standard: 'Choose a cut',
  manual: TIME_HELP,
};

export function readTarget(entry: TargetEntry, baselineCs: number): Target | { problem: string } {
  const { source, cut, typed } = entry;
  const targetCs = {
    best: marginTime(entry, baselineCs),
    standard: cut?.targetCs,
    manual: parseTypedTime(typed),
  }[source];
  if (!targetCs) return { problem: HELP[source] };
  const problem = targetProblem(targetCs, baselineCs);
  if (problem) return { problem };
  return source === 'standard' && cut ? cut : { targetCs, standardRef: null, label: null };
}
