import type { SavedSwimmer } from '@swimtrack/api/saved-swimmers';
import type { SavedStandard } from '@swimtrack/api/standards';
import { eventName } from '@swimtrack/core/event';
import { canBeGoal } from '@swimtrack/core/goals/goal-cut';
import { meetOfTable } from '@swimtrack/core/season-planning/meet';
import { doubtLine } from '@swimtrack/core/season-planning/reason';
import { checkTables, type Table } from '@swimtrack/core/season-planning/table-verdicts';
import { sharedDoubts, type Doubt, type Verdict } from '@swimtrack/core/season-planning/verdict';
import { editionName, tableName } from '@swimtrack/core/standards/names';
import { formatTime } from '@swimtrack/core/time';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, type ScrollViewInstance } from 'react-native';
import { allOf } from '@/sync/loadable';
import { useToday } from '@/sync/today';
import { competitorOf, usePublicationsById } from '@/resources/standards';
import { useProfileOf, type SwimmerProfile } from '@/resources/swimmers';
import { useMeetPlans } from '@/resources/target-meets';
import { openGoalFor } from '@/parts/cuts/goal-link';
import { VerdictTag } from '@/parts/cuts/verdict-tag';
import { Loaded } from '@/shell/loaded';
import { Scroller } from '@/shell/scroller';
import { LevelBadge } from '@/parts/cuts/level-badge';
import { Column } from '@/ui/layout';
import { PinnedHeadings, PinnedTable } from '@/ui/pinned-table';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface CheckCellProps {
  reached: Verdict | null;
  next: Verdict | null;
  profile: SwimmerProfile;
  /** By the column's heading. */
  stated: Doubt[];
}

/** A table of one level shows its verdict. One of several shows the level reached and the gap to the next. */
function CheckCell({ reached, next, profile, stated }: CheckCellProps) {
  const today = useToday();
  const verdict = reached ?? next;
  if (!verdict) return null;
  const omitted = verdict.status === 'no-time' ? verdict.doubts : stated;
  const isOpen = next && canBeGoal(next, competitorOf(profile), today);
  const level = reached && !/^(Qualifying|Bonus)$/.test(reached.cut.level) && reached.cut.level;
  const isPlain = reached?.status === 'qualified' && reached.doubts.every((doubt) => stated.includes(doubt));
  const nextLevel = next?.cut.level === 'Qualifying' ? 'qualify' : next?.cut.level;
  return (
    <Touchable onPress={isOpen ? () => openGoalFor(profile.swimmer.id, next) : undefined} style={styles.cell}>
      {level && <LevelBadge level={level} />}
      {!(level && isPlain) && <VerdictTag verdict={verdict} stated={omitted} align="center" />}
      {next?.gapCs && (reached ?? nextLevel !== 'qualify') ? (
        <Text variant="tiny" tone="muted" center>
          {reached && `${formatTime(next.gapCs)} `}to {nextLevel}
        </Text>
      ) : null}
    </Touchable>
  );
}

const WIDTHS = { pinnedWidth: 60, minCellWidth: 100 };

interface CheckTablesProps {
  profile: SwimmerProfile;
  tables: Table[];
  above: ReactNode;
}

function CheckTables({ profile, tables, above }: CheckTablesProps) {
  const headingRow = useRef<ScrollViewInstance>(null);
  const rows = checkTables(competitorOf(profile), tables);
  const verdictsIn = (column: number) =>
    rows
      .flatMap(({ cells }) => cells[column]?.reached ?? cells[column]?.next ?? [])
      .filter(({ status }) => status !== 'no-time');
  const stated = tables.map((_, column) => sharedDoubts(verdictsIn(column)));
  const isWordy = stated.some((shared, column) =>
    verdictsIn(column).some(
      ({ doubts, status }) =>
        doubts.length > shared.length || (status !== 'qualified' && status !== 'not-yet'),
    ),
  );
  const headings = tables.map(({ meet, set }, column) => (
    <Column key={set.id} gap="none" style={styles.heading}>
      <Text variant="tiny" bold center>
        {editionName(meet.publication)}
      </Text>
      <Text variant="tiny" center>
        {tableName(set)}
      </Text>
      <Text variant="tiny" tone="warning" center>
        {doubtLine({ doubts: stated[column] ?? [] })}
      </Text>
    </Column>
  ));
  return (
    <Scroller stickyHeaderIndices={[1]} contentContainerStyle={styles.scroller}>
      <Column style={styles.above}>{above}</Column>
      <PinnedHeadings ref={headingRow} headings={headings} {...WIDTHS} />
      <PinnedTable
        {...WIDTHS}
        rowHeight={isWordy ? 80 : 52}
        onScroll={({ nativeEvent }) =>
          headingRow.current?.scrollTo({ x: nativeEvent.contentOffset.x, animated: false })
        }
        rows={rows.map(({ event, cells }) => ({
          key: event,
          pinned: (
            <Text variant="small" bold grow>
              {eventName(event).replace(' ', '\n')}
            </Text>
          ),
          cells: cells.map((cell, column) => (
            <CheckCell key={column} {...cell} profile={profile} stated={stated[column] ?? []} />
          )),
        }))}
      />
      <Text variant="small" tone="muted" style={styles.note}>
        A blank cell has no cut. Tap a gap to make it a goal.
      </Text>
    </Scroller>
  );
}

interface CheckGridProps {
  swimmer: SavedSwimmer;
  sets: SavedStandard[];
  /** Scrolls away, while the headings stay. */
  above: ReactNode;
}

export function CheckGrid({ swimmer, sets, above }: CheckGridProps) {
  const today = useToday();
  const needed = allOf({
    profile: useProfileOf(swimmer),
    publications: usePublicationsById(sets.map(({ publicationId }) => publicationId)),
    meetPlans: useMeetPlans(),
  });
  return (
    <>
      {!needed.data && above}
      <Loaded from={needed}>
        {({ profile, publications, meetPlans }) => {
          const tables = sets.flatMap(({ id, publicationId }) => {
            const publication = publications.find((each) => each.id === publicationId);
            const set = publication?.sets.find((each) => each.id === id);
            return publication && set ? { meet: meetOfTable(publication, meetPlans, today), set } : [];
          });
          return <CheckTables profile={profile} tables={tables} above={above} />;
        }}
      </Loaded>
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { gap: 0 },
  above: { paddingBottom: space.md },
  note: { paddingTop: space.md },
  heading: { flex: 1, paddingHorizontal: space.xs },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingHorizontal: 2 },
});
