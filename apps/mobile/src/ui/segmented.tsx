import { Box } from '@/platform/elements';
import type { ChoiceProps } from './chip';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';
import { Touchable } from './touchable';

export function Segmented<Value extends string | number>({
  label,
  value,
  options,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <Box role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Text tone={isChosen ? 'text' : 'muted'} bold center style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Box>
  );
}

const useStyles = themedStyles((colors) => ({
  // In large text a choice moves down a line, where it would otherwise break inside a word.
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.md, backgroundColor: colors.sunken },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    borderWidth: 3,
    borderColor: colors.sunken,
  },
  chosen: { backgroundColor: colors.raised },
  label: { fontSize: 14 },
}));
