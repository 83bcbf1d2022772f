import type { AccountSwim } from '@swimtrack/api/account-swims';
import { bandName } from '@swimtrack/core/age-group';
import { formatDate } from '@swimtrack/core/calendar';
import { groupsOf } from '@swimtrack/core/groups';
import type { Stake } from '@swimtrack/core/meet-day/stakes';
import { cutDoubts } from '@swimtrack/core/news/wording';
import { doubtLine, toGo } from '@swimtrack/core/season-planning/reason';
import { doubtsOfAll, sourceDoubts, type Doubt } from '@swimtrack/core/season-planning/verdict';
import { formatTime } from '@swimtrack/core/time';
import Check from 'lucide-react-native/icons/check';
import type { ComponentProps } from 'react';
import { LevelBadge } from '@/parts/cuts/level-badge';
import { goalFigures, goalTitle } from '@/parts/goal-wording';
import { useToday } from '@/sync/today';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { joinFacts } from '@/ui/wording';
import type { SwimEarned } from '../meaning';

type Fact = ComponentProps<typeof ListRow>;

interface ResultFactsProps {
  result: AccountSwim;
  earned: SwimEarned;
  /** What is still to earn. */
  stakes: Stake[];
}

/** The best, the cuts made, the goals reached and what is next. */
export function ResultFacts({
  result,
  earned: { bestBefore, dropCs, cuts, goals },
  stakes,
}: ResultFactsProps) {
  const today = useToday();
  const tick = <Check size={20} color={useColors().success} aria-label="Yes" />;
  const best = bestBefore && `${formatTime(bestBefore.timeCs)} on ${formatDate(bestBefore.date, today)}`;
  const offCs = bestBefore && result.timeCs && !result.dq ? result.timeCs - bestBefore.timeCs : 0;

  // The screen's heading says where this swim came from.
  const isUnsaid = (doubt: Doubt) => !sourceDoubts(result).includes(doubt);

  const bestFact: Fact = dropCs
    ? {
        title: 'Best time',
        subtitle: `Was ${best}`,
        trailing: <Text tone="success" bold>{`dropped ${formatTime(dropCs)}`}</Text>,
      }
    : {
        title: 'Best so far',
        subtitle: best,
        trailing: offCs > 0 && <Text bold>{`${formatTime(offCs)} off`}</Text>,
      };
  const facts: Fact[] = [
    ...(best ? [bestFact] : []),
    ...cuts.map((cut) => ({
      title: cut.isMotivational ? `First ${cut.level} time in this event` : `Made ${cut.name}`,
      subtitle: joinFacts(
        `${cut.isMotivational ? `${bandName(cut)} ${cut.level}` : 'The cut'} is ${formatTime(cut.timeCs)}`,
        cutDoubts([cut]),
      ),
      trailing: cut.isMotivational ? <LevelBadge level={cut.level} /> : tick,
    })),
    ...goals.map((goal) => ({
      title: 'Goal reached',
      subtitle: joinFacts(goalTitle(goal), `target ${goalFigures(goal).target}`),
      trailing: tick,
    })),
    ...groupsOf(stakes, ({ timeCs }) => timeCs).map((same) => ({
      title: `Next: ${[...new Set(same.map(({ name }) => name))].join(' and ')}`,
      subtitle: joinFacts(
        formatTime(same[0].timeCs),
        doubtLine({ doubts: doubtsOfAll(same).filter(isUnsaid) }),
      ),
      trailing: same[0].gapCs !== null && <Text bold>{toGo(same[0].gapCs)}</Text>,
    })),
  ];
  if (facts.length === 0) return null;
  return (
    <Card flush>
      {facts.map((fact, index) => (
        <ListRow key={index} first={index === 0} {...fact} />
      ))}
    </Card>
  );
}
