import type { Split } from '@swimtrack/core/swim';
import { formatTime } from '@swimtrack/core/time';
import { Column, Row } from '@/ui/layout';
import { Time } from './time';
import { Text } from '@/ui/text';
import { ruleAbove, space, themedStyles } from '@/ui/theme';

/** Each part of a race, with the running time beneath it. */
export function Splits({ splits }: { splits: readonly Split[] }) {
  const styles = useStyles();
  return (
    <Row wrap gap="none" style={styles.splits}>
      {splits.map(({ distance, timeCs }, at) => {
        const lapCs = timeCs - (splits[at - 1]?.timeCs ?? 0);
        return (
          <Column
            key={distance}
            gap="none"
            accessible
            role="group"
            aria-label={`Split at ${distance}: ${formatTime(lapCs)}`}
            style={styles.split}
          >
            <Text variant="tiny" tone="muted">
              {distance}
            </Text>
            <Time cs={lapCs} variant="small" bold />
            {at > 0 && <Time cs={timeCs} variant="tiny" tone="muted" />}
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  splits: { alignItems: 'flex-start', ...ruleAbove(colors) },
  split: { minWidth: '25%', alignItems: 'flex-start', paddingTop: space.sm, paddingRight: space.sm },
}));
