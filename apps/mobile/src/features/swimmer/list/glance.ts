import { NO_MEET_NAME } from '@swimtrack/api/account-swims';
import { formatDate } from '@swimtrack/core/calendar';
import { countOf } from '@swimtrack/core/numbers';
import { meetHistory } from '@swimtrack/core/progression';
import { shareToDrop } from '@swimtrack/core/season-planning/reach';
import { ladderOn } from '@swimtrack/core/standards/ladder';
import { MOTIVATIONAL_LEVELS } from '@swimtrack/core/standards/levels';
import type { Publication } from '@swimtrack/core/standards/publication';
import { personalBests } from '@swimtrack/core/swim';
import { competitorOf } from '@/resources/standards';
import type { SwimmerProfile } from '@/resources/swimmers';
import { summaryOf } from '../meets/history';
import { joinFacts } from '@/ui/wording';

function latestMeetOf({ swims }: SwimmerProfile, today: string): string {
  const [latest] = meetHistory(swims);
  if (!latest) return 'No results yet';
  const { name, startDate, bestTimes } = summaryOf(latest, new Map(), today);
  return joinFacts(
    formatDate(startDate, today),
    bestTimes > 0
      ? countOf(bestTimes, 'best') + (name === NO_MEET_NAME ? ', typed in' : ` at ${name}`)
      : name,
  );
}

/** The highest level held, the nearest one in the course now being raced, and how the latest meet went. */
export function glanceAt(profile: SwimmerProfile, editions: readonly Publication[], today: string) {
  const ladders = personalBests(profile.swims).flatMap((best) => {
    const ladder = ladderOn(editions, competitorOf(profile), best, today);
    return ladder ? { ...ladder, best } : [];
  });
  const holding = (level: string) => ladders.filter(({ reached }) => reached?.level === level).length;
  const level = MOTIVATIONAL_LEVELS.filter(holding).at(-1);
  const [nearest] = ladders
    .filter(({ best }) => best.course === profile.swims[0]?.course)
    .flatMap((ladder) => {
      const { next, best } = ladder;
      return next ? { ...next, ladder, share: shareToDrop(best.timeCs, next.timeCs) } : [];
    })
    .sort((a, b) => a.share - b.share);
  return {
    top: level && { level, events: holding(level) },
    nearest,
    latestMeet: latestMeetOf(profile, today),
  };
}
