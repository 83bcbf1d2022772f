import { isRelay } from '@swimtrack/core/event';
import { groupsOf } from '@swimtrack/core/groups';
import { doubtLine } from '@swimtrack/core/season-planning/reason';
import { doubtsOfAll } from '@swimtrack/core/season-planning/verdict';
import { formatTime } from '@swimtrack/core/time';
import type { DaySwim } from '@/resources/meet-program';
import { Column } from '@/ui/layout';
import { Text, type Tone } from '@/ui/text';
import { joinFacts } from '@/ui/wording';
import type { Meaning } from '../meaning';

export const herOrHis = ({ profile }: DaySwim): string => (profile.swimmer.sex === 'F' ? 'her' : 'his');

/** "29.29 makes A, 29.19 makes State", over the best so far. */
export function StakeLines({ item, meaning, tone }: { item: DaySwim; meaning: Meaning; tone?: Tone }) {
  if (isRelay(item.swim.event)) return null;
  const stakes = meaning.stakesOf(item);
  const best = meaning.bestOf(item);
  return (
    <Column gap="none">
      {stakes.length > 0 && (
        <Text tone={tone}>
          {groupsOf(stakes, ({ timeCs }) => timeCs).map((same, index) => (
            <Text key={same[0].timeCs} tone={tone}>
              {index > 0 && ', '}
              <Text tone={tone} variant="heading">
                {formatTime(same[0].timeCs)}
              </Text>
              {` makes ${[...new Set(same.map(({ name }) => name))].join(' and ')}`}
            </Text>
          ))}
        </Text>
      )}
      <Text variant="small" tone={tone ?? 'muted'}>
        {joinFacts(
          best
            ? `${herOrHis(item).replace('h', 'H')} best is ${formatTime(best.timeCs)}`
            : 'No time in this event yet',
          doubtLine({ doubts: doubtsOfAll(stakes) }),
        )}
      </Text>
    </Column>
  );
}
