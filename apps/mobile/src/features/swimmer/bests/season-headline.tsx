import { eventName, type Course } from '@swimtrack/core/event';
import { countOf } from '@swimtrack/core/numbers';
import { nextAgeUp } from '@swimtrack/core/season-planning/birthday';
import { aimName, closestCuts } from '@swimtrack/core/season-planning/closest-cuts';
import { doubtLine, toGo } from '@swimtrack/core/season-planning/reason';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { competitorOf } from '@/resources/standards';
import type { SwimmerProfile } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { useChases } from '@/resources/season';
import { seasonLink } from '@/parts/meets/links';
import { HeadlineLink } from '@/ui/headline-link';
import { joinFacts } from '@/ui/wording';

const AGE_UP_NOTICE_DAYS = 180;

/** The nearest cut in a course, and an age-up that is coming. */
export function SeasonHeadline({ profile, course }: { profile: SwimmerProfile; course: Course }) {
  const today = useToday();
  const chases = useChases(profile).data;
  const closest = useMemo(
    () =>
      chases && closestCuts(chases, competitorOf(profile), today).find(({ cut }) => cut.course === course),
    [chases, profile, today, course],
  );
  if (!closest) return null;
  const { age, days = null } = (profile.birth && nextAgeUp(profile.birth, today)) ?? {};
  const ageUp = days !== null && days <= AGE_UP_NOTICE_DAYS && `turns ${age} in ${countOf(days, 'day')}`;
  return (
    <HeadlineLink
      title={`Closest cut: ${eventName(closest.cut.event)} ${aimName(closest)}`}
      detail={joinFacts(toGo(closest.gapCs), doubtLine(closest), ageUp)}
      onPress={() => router.push(seasonLink(profile.swimmer.id, 'closest'))}
    />
  );
}
