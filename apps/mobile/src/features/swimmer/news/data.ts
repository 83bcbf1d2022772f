import type { AccountSwim } from '@swimtrack/api/account-swims';
import { imxGoalProgress } from '@swimtrack/core/goals/imx-goal';
import { timeGoalProgress } from '@swimtrack/core/goals/time-goal';
import { newsOf, type News, type NewsGoal } from '@swimtrack/core/news/news';
import { isOver, type TargetMeet } from '@swimtrack/core/season-planning/meet';
import { nationalTargets } from '@swimtrack/core/season-planning/national-cuts';
import type { Publication } from '@swimtrack/core/standards/publication';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo } from 'react';
import { withData, type Loadable } from '@/sync/loadable';
import { competitorOf, useMotivational, useNationalMeets } from '@/resources/standards';
import type { SwimmerProfile } from '@/resources/swimmers';
import { useMeetPlans, useTargetMeets } from '@/resources/target-meets';
import { useToday } from '@/sync/today';
import { useGoals, type TrackedGoal } from '@/resources/tracked-goals';
import type { Unseen } from './last-seen';

export type Story = News<AccountSwim, TrackedGoal & NewsGoal> & { profile: SwimmerProfile; key: string };

const asNewsGoal = (goal: TrackedGoal): TrackedGoal & NewsGoal => ({
  ...goal,
  isReachedBy: (swims) =>
    (goal.kind === 'time'
      ? timeGoalProgress(goal, { ...competitorOf(goal.profile), swims }, goal.from)
      : imxGoalProgress(goal.tables, goal, {
          ...competitorOf(goal.profile),
          swims: swims.map((swim) => ({ age: null, ...swim })),
        })
    ).status === 'achieved',
});

export const TOPICS = ['correction', 'cut', 'goal', 'best'] as const;

export function topicOf(story: Story): (typeof TOPICS)[number] {
  if (story.kind === 'swim') return story.cuts.length > 0 ? 'cut' : 'best';
  return story.kind === 'goal' && story.isReached ? 'goal' : 'correction';
}

interface Yardsticks {
  ladder: Publication[];
  meets: TargetMeet[];
  goals: TrackedGoal[];
}

/** The banner has told a whole squad's news by the time that the screen opens. */
const told = new WeakMap<Unseen, { against: Yardsticks; stories: Story[] }>();

function storiesOf(unseen: Unseen, against: Yardsticks): Story[] {
  const last = told.get(unseen);
  if (last && replaceEqualDeep(last.against, against) === last.against) return last.stories;
  const { profile, changes, seenOn } = unseen;
  const news = newsOf(changes, competitorOf(profile), {
    ...against,
    goals: against.goals.map(asNewsGoal),
    seenOn,
  });
  const stories = news.map((item, index): Story => ({
    ...item,
    profile,
    key: `${profile.swimmer.id}/${index}`,
  }));
  told.set(unseen, { against, stories });
  return stories;
}

/** Corrections first, since they may change an entry; then cuts, goals and bests. */
export function useStories(unseen: readonly Unseen[]): Loadable<Story[]> {
  const today = useToday();
  const editions = useMotivational();
  const nationalMeets = useNationalMeets();
  const targetMeets = useTargetMeets();
  const tracked = useGoals();
  const plans = useMeetPlans().data;
  const ladder = editions.data;
  const national = nationalMeets.data;
  const planned = targetMeets.data;
  const goals = tracked.data;
  const meets = useMemo(
    () =>
      national &&
      planned && [
        ...nationalTargets(national, today, plans),
        ...planned.filter((meet) => !isOver(meet, today)),
      ],
    [national, planned, plans, today],
  );
  const stories = useMemo(() => {
    if (!ladder || !meets || !goals) return undefined;
    return unseen
      .flatMap((each) => {
        const own = goals.filter(({ swimmerId }) => swimmerId === each.profile.swimmer.id);
        return storiesOf(each, { ladder, meets, goals: own });
      })
      .sort((a, b) => TOPICS.indexOf(topicOf(a)) - TOPICS.indexOf(topicOf(b)));
  }, [unseen, ladder, meets, goals]);
  return withData([editions, nationalMeets, targetMeets, tracked], stories);
}
