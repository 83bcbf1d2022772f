import { compareEvents, eventName, strokeOf, type Stroke } from '@swimtrack/core/event';
import { doubtLine } from '@swimtrack/core/season-planning/reason';
import { fitOf, isTimeMet, tableVerdicts } from '@swimtrack/core/season-planning/table-verdicts';
import { doubtsOfAll } from '@swimtrack/core/season-planning/verdict';
import { cutsOfSet, type Cut } from '@swimtrack/core/standards/cuts';
import { levelsOf } from '@swimtrack/core/standards/levels';
import type { Publication, StandardSet } from '@swimtrack/core/standards/publication';
import { formatTime } from '@swimtrack/core/time';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { competitorOf } from '@/resources/standards';
import type { SwimmerProfile } from '@/resources/swimmers';
import { useMeetOfTable } from '@/resources/target-meets';
import { useToday } from '@/sync/today';
import { Box } from '@/platform/elements';
import { LevelBadge } from '@/parts/cuts/level-badge';
import { useLevelColors } from '@/parts/cuts/level-colors';
import { PinnedTable } from '@/ui/pinned-table';
import { TEN_MINUTES_CS, Time } from '@/parts/time';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

function CutCell({ cut, isMet, isDense }: { cut: Cut; isMet: boolean; isDense: boolean }) {
  const { level, timeCs } = cut;
  const { ink, tint } = useLevelColors()(level);
  return (
    <Box style={[styles.cell, !isDense && styles.roomy, isMet && { backgroundColor: tint }]}>
      <Time
        cs={timeCs}
        aria-label={`${level} ${formatTime(timeCs)}${isMet ? ', reached' : ''}`}
        variant={isDense ? 'small' : 'body'}
        bold={isMet}
        style={[
          isDense && (timeCs < TEN_MINUTES_CS ? styles.tight : styles.tighter),
          isMet && { color: ink },
        ]}
      />
    </Box>
  );
}

const ROOMY_WIDTH = 1200;

/** Each part fits a phone's screen, so its level headings stay in sight. */
const PARTS: Stroke[][] = [
  ['FR', 'BK'],
  ['BR', 'FL', 'IM'],
  ['FR-R', 'MED-R'],
];

interface StandardsTableProps {
  publication: Publication;
  set: StandardSet;
  profile: SwimmerProfile | undefined;
  /** The event that is open beside the table. */
  openEvent?: string;
  onOpen: (event: string) => void;
}

/** A row for each event and a column for each level, shaded where the swimmer has the time. */
export function StandardsTable({ publication, set, profile, openEvent, onOpen }: StandardsTableProps) {
  const today = useToday();
  const meet = useMeetOfTable(publication);
  const fit = profile && fitOf(set, competitorOf(profile), today);
  const shaded = fit === 'own' || fit === 'ahead' ? profile : undefined;
  const table = cutsOfSet(publication, set);
  const met = [...table.keys()]
    .flatMap((event) => (shaded ? tableVerdicts({ meet, set }, competitorOf(shaded), event) : []))
    .filter(isTimeMet);
  const doubts = doubtLine({ doubts: doubtsOfAll(met) });
  const levels = levelsOf([...table.values()].flat());
  const isDense = useWindowDimensions().width < ROOMY_WIDTH && levels.length > 3;

  const rows = [...table.keys()].sort(compareEvents).map((event) => {
    return {
      key: event,
      pinned: (
        <Text variant={isDense ? 'tiny' : 'body'} tone={event === openEvent ? 'accent' : 'text'} bold grow>
          {isDense ? eventName(event).replace(' ', '\n') : eventName(event)}
        </Text>
      ),
      cells: levels.map((level) => {
        const cut = table.get(event)?.find((each) => each.level === level);
        const isMet = met.some((each) => each.cut.event === event && each.cut.level === level);
        return cut && <CutCell key={level} {...{ cut, isMet, isDense }} />;
      }),
      highlighted: event === openEvent,
      onPress: () => onOpen(event),
    };
  });

  const headings = levels.map((level) => (
    <Box key={level} style={[styles.heading, !isDense && styles.roomy]}>
      <LevelBadge level={level} compact={isDense} />
    </Box>
  ));
  const parts = PARTS.map((strokes) => rows.filter(({ key }) => strokes.includes(strokeOf(key))));

  return (
    <>
      {parts.map(
        (part) =>
          part[0] && (
            <PinnedTable
              key={part[0].key}
              rows={part}
              headings={headings}
              pinnedWidth={isDense ? 50 : 104}
              minCellWidth={isDense ? 49 : levels.length > 2 ? 80 : 100}
            />
          ),
      )}
      {shaded && (
        <Text variant="small" tone="muted">
          Bold, shaded: {doubts ? 'time met' : 'reached'} by {shaded.swimmer.name}
          {doubts && ` (${doubts})`}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-end', paddingRight: space.xs },
  cell: { flex: 1, justifyContent: 'center', paddingRight: 3 },
  roomy: { paddingRight: space.md },
  tight: { letterSpacing: -0.5 },
  tighter: { fontSize: 12, letterSpacing: -0.8 },
});
