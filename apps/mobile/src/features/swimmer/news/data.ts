import type { AccountSwim } from '@swimtrack/api/account-swims';
import { newsOf, type News, type NewsGoal } from '@swimtrack/core/news/news';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo } from 'react';
import { withData, type Loadable } from '@/sync/loadable';
import { competitorOf } from '@/resources/standards';
import type { SwimmerProfile } from '@/resources/swimmers';
import type { TrackedGoal } from '@/resources/tracked-goals';
import { useYardsticks, yardsticksOf, type Yardsticks } from '@/resources/yardsticks';
import type { Unseen } from './last-seen';

export type Story = News<AccountSwim, TrackedGoal & NewsGoal> & { profile: SwimmerProfile; key: string };

export const TOPICS = ['correction', 'cut', 'goal', 'best'] as const;

export function topicOf(story: Story): (typeof TOPICS)[number] {
  if (story.kind === 'swim') return story.cuts.length > 0 ? 'cut' : 'best';
  return story.kind === 'goal' && story.isReached ? 'goal' : 'correction';
}

/** The cuts of meets that a story made, which matter more than a level. */
export const meetCutsOf = (story: Story) =>
  story.kind === 'swim' ? story.cuts.filter(({ isMotivational }) => !isMotivational) : [];

const rankOf = (story: Story) => TOPICS.indexOf(topicOf(story)) - (meetCutsOf(story).length > 0 ? 0.5 : 0);

/** The banner has told a whole squad's news by the time that the screen opens. */
const told = new WeakMap<Unseen, { against: Yardsticks; stories: Story[] }>();

function storiesOf(unseen: Unseen, against: Yardsticks): Story[] {
  const last = told.get(unseen);
  if (last && replaceEqualDeep(last.against, against) === last.against) return last.stories;
  const { profile, changes, seenOn } = unseen;
  const news = newsOf(changes, competitorOf(profile), {
    ...yardsticksOf(against, profile.swimmer.id),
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

/** Corrections first, since they may change an entry; then meets' cuts, levels, goals and bests. */
export function useStories(unseen: readonly Unseen[]): Loadable<Story[]> {
  const yardsticks = useYardsticks();
  const all = yardsticks.data;
  const stories = useMemo(() => {
    if (!all) return undefined;
    return unseen
      .flatMap((each) => {
        const own = all.goals.filter(({ swimmerId }) => swimmerId === each.profile.swimmer.id);
        return storiesOf(each, { ...all, goals: own });
      })
      .sort((a, b) => rankOf(a) - rankOf(b));
  }, [unseen, all]);
  return withData([yardsticks], stories);
}
