import type { PerformerList } from '@swimtrack/api/records';
import { formatDate } from '@swimtrack/core/calendar';
import { eventName } from '@swimtrack/core/event';
import type { EventSex } from '@swimtrack/core/sex';
import { Loaded } from '@/shell/loaded';
import { Card } from '@/ui/card';
import { Column, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Time } from '@/parts/time';
import { Text } from '@/ui/text';
import { joinFacts } from '@/ui/wording';
import { usePerformers } from '@/resources/records';
import { SourceNote } from './list-status';

interface TopPerformersProps {
  list: PerformerList;
  sex: EventSex;
  event: string;
}

export function TopPerformers({ list, sex, event }: TopPerformersProps) {
  return (
    <Section title={list.name}>
      <Loaded from={usePerformers(list.id)}>
        {({ performers }) => {
          const ranked = performers.filter(
            (performer) => performer.course === 'SCY' && performer.sex === sex && performer.event === event,
          );
          const fastestCs = Math.min(...ranked.map(({ timeCs }) => timeCs));
          if (ranked.length === 0)
            return <Text tone="muted">This list does not rank the {eventName(event)}.</Text>;
          return (
            <Card flush>
              {ranked.map(({ rank, swimmer, team, date, timeCs }, index) => (
                <ListRow
                  key={`${rank} ${swimmer}`}
                  first={index === 0}
                  leading={
                    <Text
                      variant="heading"
                      tone={rank <= 3 ? 'accent' : 'muted'}
                      center
                      style={{ minWidth: 24 }}
                    >
                      {rank}
                    </Text>
                  }
                  title={swimmer}
                  subtitle={joinFacts(team, date && formatDate(date.slice(0, 7)))}
                  trailing={
                    <Column gap="none">
                      <Time cs={timeCs} bold />
                      {timeCs > fastestCs && (
                        <Time cs={timeCs - fastestCs} gap variant="small" tone="muted" />
                      )}
                    </Column>
                  }
                />
              ))}
            </Card>
          );
        }}
      </Loaded>
      <SourceNote {...list} />
    </Section>
  );
}
