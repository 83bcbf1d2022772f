import { weekdayOf } from '@swimtrack/core/calendar';
import { groupsOf } from '@swimtrack/core/groups';
import { hasResult } from '@swimtrack/core/meet-day/program';

import { namesIn, swimTitle } from '@/parts/meet-day/wording';
import type { DaySwim, Program } from '@/resources/meet-program';
import { useToday } from '@/sync/today';
import { Card } from '@/ui/card';
import { Section } from '@/ui/layout';
import { joinFacts } from '@/ui/wording';
import type { Meaning } from '../meaning';
import { canBeTyped } from '../result/save-result';
import { NextCard } from './next-card';
import { SwimRow, type OpenSwim } from './swim-row';
import { TimingButton } from './timing-button';

export interface DayProps {
  program: Program;
  meaning: Meaning;

  onOpen: OpenSwim;
}

export function FamilyDay({ program, meaning, onOpen }: DayProps) {
  const timing = <TimingButton program={program} />;
  const today = useToday();
  const nameOf = namesIn(program);
  const { swims, meet } = program;
  const next = swims.find(({ isOver }) => !isOver) ?? (swims.some(hasResult) ? undefined : swims[0]);
  const others = swims.filter((item) => item !== next);
  const later = groupsOf(
    others.filter(({ isOver }) => !isOver),
    ({ date }) => date,
  );
  const swum = others.filter(({ isOver }) => isOver);

  const rows = (items: DaySwim[]) => (
    <Card flush>
      {items.map((item, index) => (
        <SwimRow
          key={item.swim.id}
          item={item}
          title={joinFacts(nameOf(item), swimTitle(item, program))}
          badge={item.swim.eventNumber}

          meaning={meaning}
          first={index === 0}
          onOpen={onOpen}
        />
      ))}
    </Card>
  );
  const titleOf = (date: string | null) =>
    date === next?.date ? 'Later' : date ? weekdayOf(date) : 'Day to come';

  return (
    <>
      {next && (
        <NextCard
          item={next}
          program={program}
          meaning={meaning}
          onType={canBeTyped(next, meet, today) ? () => onOpen(next.swim.id, false) : undefined}
        />
      )}
      {later.length === 0 && timing}
      {later.map((items, index) => (
        <Section key={items[0].date} title={titleOf(items[0].date)} action={index === 0 && timing}>
          {rows(items)}
        </Section>
      ))}
      {swum.length > 0 && <Section title="Swum">{rows(swum)}</Section>}
    </>
  );
}
