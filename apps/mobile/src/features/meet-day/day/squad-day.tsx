import { useState } from 'react';

import { TrainingGroupChip } from '@/parts/swimmers/training-group';
import { Card } from '@/ui/card';
import { Gradually } from '@/ui/gradually';
import { Row, Section } from '@/ui/layout';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { byEvent, withLeg } from './by-event';
import type { DayProps } from './family-day';
import { SwimRow } from './swim-row';
import { TimingButton } from './timing-button';

const VIEWS = [
  { value: 'ahead', label: 'To come' },
  { value: 'all', label: 'Every event' },
] as const;

export function SquadDay({ program, meaning, onOpen }: DayProps) {
  const [view, setView] = useState<'ahead' | 'all'>('ahead');
  const events = byEvent(program);
  const ahead = events.filter(({ items }) => items.some(({ isOver }) => !isOver));
  const isUnderWay = ahead.length > 0 && ahead.length < events.length;
  return (
    <>
      {isUnderWay && <Segmented label="Events" options={VIEWS} value={view} onChange={setView} />}
      <Row spread wrap>
        <TrainingGroupChip />
        <Text tone="muted">{`${program.swims.filter(({ isOver }) => !isOver).length} of ${program.swims.length} swims to come`}</Text>
        <TimingButton program={program} />
      </Row>
      <Gradually first={3}>
        {(isUnderWay && view === 'ahead' ? ahead : events).map(({ key, title, items }) => (
          <Section key={key} title={title}>
            <Card flush>
              {items.map((item, index) => (
                <SwimRow
                  key={item.swim.id}
                  item={item}
                  title={withLeg(item)}

                  meaning={meaning}
                  first={index === 0}
                  onOpen={onOpen}
                />
              ))}
            </Card>
          </Section>
        ))}
      </Gradually>
    </>
  );
}
