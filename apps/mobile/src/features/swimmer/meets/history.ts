import { isTyped, type AccountSwim } from '@swimtrack/api/account-swims';
import { formatDate } from '@swimtrack/core/calendar';
import type { MeetVisit } from '@swimtrack/core/progression';
import type { Cut } from '@swimtrack/core/standards/cuts';
import { cutsFirstReached } from '@swimtrack/core/standards/history';
import { useMemo } from 'react';
import { competitorOf, useMotivational } from '@/resources/standards';
import type { SwimmerProfile } from '@/resources/swimmers';
import { joinFacts } from '@/ui/wording';

export type Meet = MeetVisit<AccountSwim>;
export type FirstCuts = ReadonlyMap<AccountSwim, Cut[]>;

/** The cuts that each swim was the first to reach. Empty until the standards are on the device. */
export function useFirstCuts(profile: SwimmerProfile): FirstCuts {
  const editions = useMotivational().data;
  return useMemo(() => cutsFirstReached(editions ?? [], competitorOf(profile)), [editions, profile]);
}

export function summaryOf({ steps }: Meet, firstCuts: FirstCuts, today: string) {
  const [{ swim: first }] = steps;
  const drops = steps.flatMap(({ changeCs }) => (changeCs !== null && changeCs < 0 ? -changeCs : []));
  // A final that passes the morning's new cut leaves one new cut in that event: the higher.
  const newCuts = new Map(
    steps.flatMap(({ swim }) => firstCuts.get(swim) ?? []).map((cut) => [cut.event + cut.course, cut]),
  );
  return {
    name: first.meetName,
    startDate: first.meetStartDate,
    when: joinFacts(formatDate(first.meetStartDate, today), ...new Set(steps.map(({ swim }) => swim.course))),
    isTyped: isTyped(first),
    isFromFile: Boolean(first.file),
    bestTimes: drops.length,
    droppedCs: drops.reduce((total, dropCs) => total + dropCs, 0),
    newCuts: [...newCuts.values()],
  };
}
