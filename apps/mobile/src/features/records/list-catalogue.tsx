import type { RecordList } from '@swimtrack/api/records';
import { RECORD_CATEGORIES, type RecordCategory } from '@swimtrack/core/records/record';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Card } from '@/ui/card';
import { Column, Grid, Row, Section } from '@/ui/layout';
import { RuledRow } from '@/ui/ruled-row';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { openList } from './links';
import { ListStatus } from './list-status';

const CATEGORY_NAMES: Record<RecordCategory, string> = {
  national: 'National',
  world: 'World',
  olympic: 'Olympic',
  ncaa: 'NCAA',
  lsc: 'LSC',
  other: 'Other',
};

function Category({ name, lists }: { name: string; lists: RecordList[] }) {
  const { muted } = useColors();
  return (
    <Section title={name}>
      <Card flush>
        {lists.map((list, index) => (
          <RuledRow key={list.id} first={index === 0} onPress={() => openList(list.id)}>
            <Row>
              <Column gap="xs" grow>
                <Text bold>{list.name}</Text>
                <ListStatus list={list} />
              </Column>
              <ChevronRight size={18} color={muted} />
            </Row>
          </RuledRow>
        ))}
        {lists.length === 0 && (
          <RuledRow first>
            <Text bold>No {name} records on this server</Text>
            <Text variant="small" tone="muted">
              Ask whoever runs it to import a list, and it will appear here.
            </Text>
          </RuledRow>
        )}
      </Card>
    </Section>
  );
}

export function ListCatalogue({ lists }: { lists: RecordList[] }) {
  return (
    <Grid>
      {RECORD_CATEGORIES.map((category) => (
        <Category
          key={category}
          name={CATEGORY_NAMES[category]}
          lists={lists.filter((list) => list.category === category)}
        />
      ))}
    </Grid>
  );
}
