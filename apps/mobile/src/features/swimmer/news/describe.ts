import { formatDate } from '@swimtrack/core/calendar';
import { eventName } from '@swimtrack/core/event';
import type { SwimNews } from '@swimtrack/core/news/news';
import { correctionText, cutDoubts, cutNames } from '@swimtrack/core/news/wording';
import { countOf } from '@swimtrack/core/numbers';
import { doubtLine } from '@swimtrack/core/season-planning/reason';
import { doubtsOfAll, sourceDoubts } from '@swimtrack/core/season-planning/verdict';
import { formatTime } from '@swimtrack/core/time';
import { goalFigures, goalTitle } from '@/parts/goal-wording';
import { raceName } from '@/parts/race-name';
import { joinFacts } from '@/ui/wording';
import { meetCutsOf, topicOf, TOPICS, type Story } from './data';

const dropLine = ({ isBest, dropCs }: SwimNews): string | null =>
  dropCs ? `Dropped ${formatTime(dropCs)}` : isBest ? 'First swim' : null;

export function describe(story: Story, today: string): { title: string; detail: string } {
  if (story.kind === 'correction')
    return { title: `${raceName(story.was)} corrected`, detail: correctionText(story) };
  if (story.kind === 'goal') {
    const verdict = story.goal.kind === 'time' && story.goal.verdict;
    return {
      title: story.isReached ? 'Goal reached' : 'Goal open again',
      detail: joinFacts(
        goalTitle(story.goal),
        `target ${goalFigures(story.goal).target}`,
        verdict && doubtLine(verdict),
      ),
    };
  }
  const { swim, cuts } = story;
  return {
    title: `${cuts.length > 0 ? `Made ${cutNames(cuts)}` : 'New best'} in ${raceName(swim)}`,
    detail: joinFacts(
      formatTime(swim.timeCs),
      dropLine(story),
      cuts.length > 0 ? cutDoubts(cuts) : doubtLine({ doubts: sourceDoubts(swim) }),
      `${swim.meetName}, ${formatDate(swim.date, today)}`,
    ),
  };
}

/** "Maya made State in the 50 Free": the first meet's cut in the news, with all that its swimmer made there. */
export function headlineOf(stories: readonly Story[]) {
  const story = stories.find((each) => meetCutsOf(each).length > 0);
  const first = story && meetCutsOf(story)[0];
  if (!first) return null;
  const made = stories
    .filter(({ profile }) => profile === story.profile)
    .flatMap(meetCutsOf)
    .filter(({ name }) => name === first.name);
  const events = made.length > 1 ? countOf(made.length, 'event') : `the ${eventName(first.event)}`;
  return {
    story,
    title: `${story.profile.swimmer.name.split(' ')[0]} made ${first.name} in ${events}`,
    doubts: doubtLine({ doubts: doubtsOfAll(made) }),
  };
}

const COUNTED = {
  correction: (count: number) => countOf(count, 'correction'),
  cut: (count: number) => countOf(count, 'new cut'),
  goal: (count: number) => `${countOf(count, 'goal')} reached`,
  best: (count: number) => countOf(count, 'new best'),
};

/** "1 correction · 2 new cuts · 5 new bests". A best that earned a cut counts as both. */
export const summarise = (stories: readonly Story[]): string =>
  joinFacts(
    ...TOPICS.map((topic) => {
      const { length } = stories.filter((story) =>
        topic === 'best' ? story.kind === 'swim' && story.isBest : topicOf(story) === topic,
      );
      return length > 0 && COUNTED[topic](length);
    }),
  );
