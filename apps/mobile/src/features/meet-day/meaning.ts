import type { AccountSwim } from '@swimtrack/api/account-swims';
import { isRelay } from '@swimtrack/core/event';
import { dayOfResult } from '@swimtrack/core/meet-day/meet-day';
import { stakesOf, type Stake } from '@swimtrack/core/meet-day/stakes';
import { earnedBy } from '@swimtrack/core/news/earned';
import { meetCutName } from '@swimtrack/core/season-planning/meet';
import { isMet, verdictsOf } from '@swimtrack/core/season-planning/verdict';
import { bestSwim } from '@swimtrack/core/swim';
import { useMemo } from 'react';
import type { DaySwim, Program } from '@/resources/meet-program';
import { competitorOf } from '@/resources/standards';
import { useTargetMeets } from '@/resources/target-meets';
import { useYardsticks, yardsticksOf } from '@/resources/yardsticks';
import { useToday } from '@/sync/today';

/** Answers what a swim could earn and what it did. Until the standards are on the device, only bests are known. */
export function useMeaning({ meet }: Program) {
  const today = useToday();
  const { data: all, error } = useYardsticks();
  const targets = useTargetMeets().data;
  return useMemo(() => {
    const yardsticks = all ?? { ladder: [], meets: [], goals: [] };
    const { course, firstDay } = meet;
    return {
      lacksCuts: !all && error !== null,

      bestOf: ({ swim, profile }: DaySwim) => bestSwim(profile.swims, swim.event, course),

      stakesOf({ swim: { event, swimmerId }, date, profile }: DaySwim): Stake[] {
        if (isRelay(event)) return [];
        const goals = yardsticks.goals.flatMap((goal) =>
          goal.kind === 'time' && goal.status === 'active' && goal.swimmerId === swimmerId ? goal : [],
        );
        const start = { event, course, firstDay, date: date ?? dayOfResult(meet, null, today) };
        return stakesOf(start, competitorOf(profile), {
          ladder: yardsticks.ladder,
          meets: targets ?? [],
          goals,
        });
      },

      earnedBy: ({ profile }: DaySwim, result: AccountSwim) =>
        earnedBy(result, competitorOf(profile), yardsticksOf(yardsticks, profile.swimmer.id)),

      /** How many events the swimmer now has at the meet of a cut that they made. */
      eventsAt({ profile }: DaySwim, cut: { name: string; level: string }): number {
        const target = yardsticks.meets.find((each) => meetCutName(each, cut.level) === cut.name);
        return target ? verdictsOf(target, competitorOf(profile)).filter(isMet).length : 0;
      },
    };
  }, [all, error, targets, meet, today]);
}

export type Meaning = ReturnType<typeof useMeaning>;
export type SwimEarned = ReturnType<Meaning['earnedBy']>;
