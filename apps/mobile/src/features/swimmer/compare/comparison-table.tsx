import type { AccountSwim } from '@swimtrack/api/account-swims';
import type { ComparedBest, ComparisonRow } from '@swimtrack/core/comparison';
import { eventName } from '@swimtrack/core/event';
import { sourceNote } from '@swimtrack/core/season-planning/reason';
import { formatGap, formatTime } from '@swimtrack/core/time';
import type { SwimmerProfile } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { ageOf } from '@/parts/swimmers/describe';
import { Box } from '@/platform/elements';
import { Column } from '@/ui/layout';
import { PinnedTable } from '@/ui/pinned-table';
import { TEN_MINUTES_CS, Time } from '@/parts/time';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';

interface CellProps {
  row: ComparisonRow<AccountSwim>;
  best: ComparedBest<AccountSwim> | null;
  name: string;
  compact: boolean;
}

function BestCell({ row, best, name, compact }: CellProps) {
  const styles = useStyles();
  const isTie = row.bests.filter((other) => other?.fastest).length > 1;
  const verdict = best?.fastest ? (isTie ? 'tied' : 'fastest') : best?.gapCs ? formatGap(best.gapCs) : '';
  const note = `${verdict}${best?.swim.unofficial ? ' *' : ''}`.trim();
  const spoken = best ? [formatTime(best.swim.timeCs), verdict, sourceNote(best.swim)] : ['no time'];
  return (
    <Box
      accessible
      role="group"
      aria-label={[name, eventName(row.event), ...spoken].filter(Boolean).join(', ')}
      style={[styles.cell, !compact && styles.roomy, best?.fastest && styles.fastest]}
    >
      {best ? (
        <Time
          cs={best.swim.timeCs}
          variant={compact ? 'small' : 'body'}
          bold={best.fastest}
          tone={best.fastest ? 'success' : 'text'}
        />
      ) : (
        <Text tone="muted">–</Text>
      )}
      {note !== '' && (
        <Text variant="tiny" tone={best?.fastest ? 'success' : 'muted'}>
          {note}
        </Text>
      )}
    </Box>
  );
}

export function ComparisonTable({
  profiles,
  rows,
}: {
  profiles: SwimmerProfile[];
  rows: ComparisonRow<AccountSwim>[];
}) {
  const styles = useStyles();
  const today = useToday();
  const compact = profiles.length > 3;
  const hasLongTimes = rows.some(({ bests }) =>
    bests.some((best) => best && best.swim.timeCs >= TEN_MINUTES_CS),
  );
  const compactWidth = hasLongTimes ? 68 : 61;
  const headings = profiles.map((profile, column) => {
    const [given, ...family] = profile.swimmer.name.split(' ');
    const age = ageOf(profile, today);
    const wins = rows.filter(({ bests }) => bests[column]?.fastest).length;
    return (
      <Column key={profile.swimmer.id} gap="none" style={[styles.cell, !compact && styles.roomy]}>
        <Text variant="small" bold numberOfLines={1} style={styles.fitted}>
          {given}
        </Text>
        <Text variant="tiny" tone="muted" numberOfLines={1} style={styles.fitted}>
          {family.join(' ')}
        </Text>
        <Text variant="tiny" tone="muted" numberOfLines={1}>
          {age && (compact ? age : `Age ${age}`)}
        </Text>
        <Text variant="tiny" tone={wins > 0 ? 'success' : 'muted'} bold numberOfLines={1}>
          {wins} fastest
        </Text>
      </Column>
    );
  });
  return (
    <>
      <PinnedTable
        headings={headings}
        headingHeight={80}
        rowHeight={50}
        pinnedWidth={compact ? 56 : 96}
        minCellWidth={compact ? compactWidth : 84}
        rows={rows.map((row) => ({
          key: row.event,
          pinned: (
            <Text variant="small" bold grow>
              {eventName(row.event)}
            </Text>
          ),
          cells: profiles.map(({ swimmer }, column) => (
            <BestCell
              key={swimmer.id}
              row={row}
              best={row.bests[column] ?? null}
              name={swimmer.name}
              compact={compact}
            />
          )),
        }))}
      />
      {rows.some(({ bests }) => bests.some((best) => best?.swim.unofficial)) && (
        <Text variant="small" tone="muted">
          * Unofficial: typed, or from a results file.
        </Text>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginVertical: 3,
    marginRight: 2,
    paddingRight: space.xs,
    borderRadius: radius.sm,
  },
  roomy: { marginRight: space.xs, paddingRight: space.sm },
  fitted: { maxWidth: '100%' },
  fastest: { backgroundColor: colors.successSoft },
}));
