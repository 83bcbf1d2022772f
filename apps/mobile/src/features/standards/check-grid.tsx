import type { ResponseOf } from '@swimtrack/api/endpoint';
import type { checkStandards } from '@swimtrack/api/season';
import type { SavedStandard } from '@swimtrack/api/standards';
import { bandName } from '@swimtrack/core/age-group';
import { eventName } from '@swimtrack/core/event';
import type { PublicationFacts } from '@swimtrack/core/standards/publication';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { useCatalogue } from '@/resources/standards';
import { verdictWords } from '@/parts/cuts/cut-row';
import { openGoalFor } from '@/parts/cuts/goal-link';
import { Loaded } from '@/shell/loaded';
import { Column, Row } from '@/ui/layout';
import { useLevelColors } from '@/ui/level-colors';
import { PinnedTable } from '@/ui/pinned-table';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useStandardsCheck } from './data';
import { useSavedSetName } from './saved-sets';

type Cell = ResponseOf<typeof checkStandards>['rows'][number]['cells'][number];

interface CheckCellProps extends Cell {
  swimmerId: string;
  publication: PublicationFacts | undefined;
}

function CheckCell({ reached, next, swimmerId, publication }: CheckCellProps) {
  const { ink, tint } = useLevelColors()(reached?.cut.level ?? '');
  const openGoal =
    next && publication && next.state !== 'too-fast'
      ? () => openGoalFor(swimmerId, next.cut, publication, next.counting)
      : undefined;
  const toLevel = next?.state === 'short' && next.cut.level !== 'Qualifying' ? ` to ${next.cut.level}` : '';
  return (
    <Touchable onPress={openGoal} style={[styles.cell, reached && { backgroundColor: tint }]}>
      {reached && (
        <Row gap="xs">
          <Check size={14} strokeWidth={3} color={ink} aria-label="achieved" />
          <Text variant="small" bold numberOfLines={1} style={{ color: ink }}>
            {reached.cut.level === 'Qualifying' && reached.state !== 'achieved'
              ? 'Time met'
              : reached.cut.level}
          </Text>
        </Row>
      )}
      {reached?.state === 'window-unknown' && (
        <Text variant="tiny" center>
          window unknown
        </Text>
      )}
      {next && (
        <Text variant={reached ? 'tiny' : 'small'} tone={next.state === 'no-time' ? 'muted' : 'text'} center>
          {verdictWords(next) + toLevel}
        </Text>
      )}
    </Touchable>
  );
}

export function CheckGrid({ swimmerId, sets }: { swimmerId: string; sets: SavedStandard[] }) {
  const check = useStandardsCheck(
    swimmerId,
    sets.map(({ id }) => id),
  );
  const catalogue = useCatalogue().data;
  const nameOf = useSavedSetName();
  const publications = sets.map((set) => catalogue?.find(({ id }) => id === set.publicationId));
  const headings = sets.map((set, column) => (
    <Column key={set.id} gap="none" style={styles.heading}>
      <Text variant="tiny" bold center numberOfLines={3}>
        {nameOf(set)}
      </Text>
      <Text variant="tiny" tone="muted" center numberOfLines={1}>
        {bandName(set)} {set.course}
      </Text>
      {publications[column]?.confirmed === false && (
        <Text variant="tiny" tone="warning" center>
          unconfirmed
        </Text>
      )}
    </Column>
  ));
  return (
    <Loaded from={check}>
      {({ rows }) => (
        <>
          <PinnedTable
            headings={headings}
            headingHeight={78}
            rowHeight={52}
            pinnedWidth={60}
            minCellWidth={100}
            rows={rows.map(({ event, cells }) => ({
              key: event,
              pinned: (
                <Text variant="small" bold grow>
                  {eventName(event).replace(' ', '\n')}
                </Text>
              ),
              cells: cells.map((cell, column) => (
                <CheckCell key={column} {...cell} swimmerId={swimmerId} publication={publications[column]} />
              )),
            }))}
          />
          <Text variant="small" tone="muted">
            Ticked: the time is met for that table’s ages. A blank cell has no cut. Tap a gap to make it a
            goal.
          </Text>
        </>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.xs },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 2 },
});
