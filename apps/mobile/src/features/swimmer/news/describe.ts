import { formatDate } from '@swimtrack/core/calendar';
import type { SwimNews } from '@swimtrack/core/news/news';
import { correctionText, cutDoubts, cutNames } from '@swimtrack/core/news/wording';
import { countOf } from '@swimtrack/core/numbers';
import { doubtLine } from '@swimtrack/core/season-planning/reason';
import { formatTime } from '@swimtrack/core/time';
import { goalFigures, goalTitle } from '@/parts/goal-wording';
import { raceName } from '@/parts/race-name';
import { joinFacts } from '@/ui/wording';
import { topicOf, TOPICS, type Story } from './data';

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
      cutDoubts(cuts),
      `${swim.meetName}, ${formatDate(swim.date, today)}`,
    ),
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
