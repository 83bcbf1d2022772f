import { ageRangeOn, formatAgeRange } from '@swimtrack/core/age';
import { toTypedDate } from '@swimtrack/core/calendar';
import { sexName } from '@swimtrack/core/sex';
import { memo } from 'react';
import { Box } from '@/platform/elements';
import { useToday } from '@/sync/today';
import { Tag } from '@/ui/badge';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { ruleAbove, space, themedStyles, useIsWide } from '@/ui/theme';
import { TickBox } from '@/ui/tick-box';
import { Touchable } from '@/ui/touchable';
import { joinFacts } from '@/ui/wording';
import { birthdayOf, type RosterSwimmer } from '../club/club-swimmers';

interface TickProps {
  label: string;
  isTicked: boolean;
  onPress: () => void;
}

const Tick = ({ label, isTicked, onPress }: TickProps) => (
  <Touchable
    role="checkbox"
    aria-checked={isTicked}
    aria-label={label}
    onPress={onPress}
    style={useStyles().tick}
  >
    <TickBox isTicked={isTicked} />
  </Touchable>
);

export function RosterHeading({ count, ...tick }: { count: string } & Omit<TickProps, 'label'>) {
  const styles = useStyles();
  const columns = useIsWide() ? ['Age', 'Group', 'Birthday', 'Member id'] : [];
  return (
    <Box style={styles.row}>
      <Tick label="Select everyone shown" {...tick} />
      <Box style={styles.cells}>
        {[count, ...columns].map((title, at) => (
          <Text key={title} variant="small" tone="muted" bold style={at === 0 ? styles.name : styles.cell}>
            {title}
          </Text>
        ))}
      </Box>
    </Box>
  );
}

interface RosterRowProps {
  swimmer: RosterSwimmer;
  isTicked: boolean;
  onTick: (swimmerId: string) => void;
  onEdit: (swimmerId: string) => void;
}

export const RosterRow = memo(function RosterRow({ swimmer, isTicked, onTick, onEdit }: RosterRowProps) {
  const styles = useStyles();
  const today = useToday();
  const isWide = useIsWide();
  const { id, name, sex, birth, trainingGroup, memberId } = swimmer;
  const ages = birth && ageRangeOn(birth, today);
  const age = `${sexName(sex, ages?.max ?? 18)} ${ages ? formatAgeRange(ages) : ''}`.trim();
  const birthday = birthdayOf(swimmer);
  const cells = [age, trainingGroup, birthday && toTypedDate(birthday), memberId];
  return (
    <Box testID="club-swimmer" style={[styles.row, styles.ruled, isTicked && styles.ticked]}>
      <Tick label={`Select ${name}`} isTicked={isTicked} onPress={() => onTick(id)} />
      <Touchable onPress={() => onEdit(id)} style={styles.cells}>
        {isWide ? (
          <>
            <Text bold style={styles.name}>
              {name}
            </Text>
            {cells.map((text, at) => (
              <Text key={at} tone={text ? 'text' : 'muted'} style={styles.cell}>
                {text ?? '–'}
              </Text>
            ))}
          </>
        ) : (
          <>
            <Column gap="none" grow>
              <Text bold>{name}</Text>
              <Text variant="small" tone="muted">
                {joinFacts(age, !birthday && 'no birthday', !memberId && 'no member id')}
              </Text>
            </Column>
            {trainingGroup ? (
              <Box style={styles.group}>
                <Tag tone="accent" label={trainingGroup} />
              </Box>
            ) : null}
          </>
        )}
      </Touchable>
    </Box>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', backgroundColor: colors.surface },
  ruled: ruleAbove(colors),
  ticked: { backgroundColor: colors.accentSoft },
  tick: { alignItems: 'center', justifyContent: 'center', width: 48 },
  cells: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingRight: 14,
  },
  name: { flex: 3 },
  cell: { flex: 2 },
  group: { maxWidth: '35%' },
}));
