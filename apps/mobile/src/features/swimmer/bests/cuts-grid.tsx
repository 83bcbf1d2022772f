import { assumedAge } from '@swimtrack/core/age';
import { compareEvents, eventName, isRelay, pairedEvent, type Course } from '@swimtrack/core/event';
import { verdictsAtTargets } from '@swimtrack/core/season-planning/glance';
import { levelsMeet } from '@swimtrack/core/season-planning/meet';
import { doubtLine, statusLine } from '@swimtrack/core/season-planning/reason';
import { isNearMiss } from '@swimtrack/core/season-planning/suggestions';
import { doubtsOfAll, isMet, verdictOnCut, type Verdict } from '@swimtrack/core/season-planning/verdict';
import { tableFor } from '@swimtrack/core/standards/cuts';
import { MOTIVATIONAL_LEVELS } from '@swimtrack/core/standards/levels';
import { formatTime } from '@swimtrack/core/time';
import { memo, useDeferredValue, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { LevelBadge } from '@/parts/cuts/level-badge';
import { useLevelColors } from '@/parts/cuts/level-colors';
import { shortMeetName } from '@/parts/meets/meet-summary';
import { Box } from '@/platform/elements';
import type { Season } from '@/resources/season';
import { competitorOf } from '@/resources/standards';
import type { SwimmerProfile } from '@/resources/swimmers';
import { Column } from '@/ui/layout';
import { PinnedTable } from '@/ui/pinned-table';
import { Text } from '@/ui/text';
import { radius, space, useColors } from '@/ui/theme';

const ABOVE_THE_FOLD = 6;

interface CutsGridProps {
  profile: SwimmerProfile;
  season: Season;
  course: Course;
}

/** The target meets that take the course, then the levels, each with its verdict in every event. */
function gridOf({ profile, season, course }: CutsGridProps) {
  const { ladder, today } = season.sources;
  const swimmer = competitorOf(profile);
  const levels =
    ladder && tableFor(ladder, { sex: swimmer.sex, course, age: assumedAge(swimmer.birth, today) });
  const ahead = season.ahead.filter(({ meet }) => meet.courses.includes(course));
  const bests = new Map(
    season.bests.flatMap(({ best }) => (best.course === course ? [[best.event, best]] : [])),
  );
  const atMeets = ahead.flatMap(({ events }) => events.map(({ event }) => pairedEvent(event, course)));
  const events = [...new Set([...(levels?.keys() ?? []), ...atMeets, ...bests.keys()])]
    .filter((event) => !isRelay(event))
    .sort(compareEvents);

  const meetColumns = ahead.map(({ meet }) => ({
    name: shortMeetName(meet),
    isLevel: false,
    verdicts: events.map((event) => verdictsAtTargets([meet], swimmer, { event, course })[0]),
  }));
  const anyDay = ladder && levelsMeet(ladder, today);
  const levelColumns = (anyDay && levels?.size ? MOTIVATIONAL_LEVELS : []).map((name) => ({
    name,
    isLevel: true,
    verdicts: events.map((event) => {
      const cut = levels?.get(event)?.find(({ level }) => level === name);
      return cut && anyDay ? verdictOnCut(anyDay, swimmer, cut) : undefined;
    }),
  }));
  return { events, bests, columns: [...meetColumns, ...levelColumns] };
}

const SHORT_STATUS: Partial<Record<Verdict['status'], string>> = {
  'window-unknown': 'Time met',
  bonus: 'Bonus',
  'too-old': 'Too old',
  'too-late': 'Too late',
  'cannot-tell': 'Not sure',
  'no-time': '–',
};

function cellWords(verdict: Verdict): string {
  const { status, meet, gapCs } = verdict;
  if (status === 'qualified') return meet.isMeet ? '✓ In' : '✓';
  if (status === 'not-yet') return gapCs === null ? '–' : formatTime(gapCs);
  return SHORT_STATUS[status] ?? statusLine(verdict);
}

const hasDoubt = (verdict: Verdict | undefined): verdict is Verdict =>
  Boolean(verdict?.swim && verdict.doubts.length > 0);

function Cell({ verdict, course }: { verdict: Verdict; course: Course }) {
  const { cut, meet } = verdict;
  const colors = useColors();
  const level = useLevelColors()(cut.level);
  const [ink, tint] = meet.isMeet ? [colors.success, colors.successSoft] : [level.ink, level.tint];
  const look = isMet(verdict)
    ? { color: ink, backgroundColor: tint }
    : isNearMiss(verdict) && { color: colors.accent, borderColor: colors.accent };
  return (
    <Text variant="tiny" tone="muted" center numberOfLines={2} style={[styles.cell, look]}>
      <Text variant="small" bold={Boolean(look)} style={look && { color: look.color }}>
        {cellWords(verdict) + (hasDoubt(verdict) ? '*' : '')}
      </Text>
      {`\n${formatTime(cut.timeCs)}${cut.course === course ? '' : ` ${cut.course}`}`}
    </Text>
  );
}

/** Every event against every target meet and level, for a screen with the width for it. */
export const CutsGrid = memo(function CutsGrid({ profile, season, course }: CutsGridProps) {
  const { events, bests, columns } = useMemo(
    () => gridOf({ profile, season, course }),
    [profile, season, course],
  );
  const shown = useDeferredValue(Infinity, ABOVE_THE_FOLD);
  if (columns.length === 0) return null;
  const doubtsOf = (some: typeof columns) =>
    doubtLine({ doubts: doubtsOfAll(some.flatMap(({ verdicts }) => verdicts.filter(hasDoubt))) });
  const notes = [
    ...columns.flatMap((column) => (column.isLevel ? [] : [[column.name, doubtsOf([column])]])),
    ['Levels', doubtsOf(columns.filter(({ isLevel }) => isLevel))],
  ].flatMap(([name, doubts]) => (doubts ? `\n* ${name}: ${doubts}.` : []));
  return (
    <Column gap="sm" testID="cuts-grid">
      <PinnedTable
        pinnedWidth={150}
        minCellWidth={66}
        headings={columns.map(({ name, isLevel }, at) =>
          isLevel ? (
            <Box key={at} style={styles.level}>
              <LevelBadge level={name} />
            </Box>
          ) : (
            <Text key={at} variant={name.length > 9 ? 'tiny' : 'small'} bold center numberOfLines={3}>
              {name}
            </Text>
          ),
        )}
        rows={events.slice(0, shown).map((event, row) => {
          const best = bests.get(event);
          return {
            key: `grid-${event}`,
            pinned: (
              <>
                <Text variant="small" bold grow>
                  {eventName(event)}
                </Text>
                <Text variant="small" style={styles.best}>
                  {best ? formatTime(best.timeCs) : ''}
                </Text>
              </>
            ),
            cells: columns.map(({ verdicts }, at) => {
              const verdict = verdicts[row];
              return verdict && <Cell key={at} verdict={verdict} course={course} />;
            }),
          };
        })}
      />
      <Text variant="small" tone="muted">
        Each cell has the time to go, above its cut. An outlined one is close.{notes.join('')}
      </Text>
    </Column>
  );
});

const styles = StyleSheet.create({
  cell: {
    marginHorizontal: 2,
    paddingVertical: 1,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    overflow: 'hidden',
    fontVariant: ['tabular-nums'],
  },
  level: { alignItems: 'center' },
  best: { paddingRight: space.sm, fontVariant: ['tabular-nums'] },
});
