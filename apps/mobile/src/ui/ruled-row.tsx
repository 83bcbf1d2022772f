import type { ReactNode } from 'react';
import { ruleAbove, space, themedStyles } from './theme';
import { Touchable } from './touchable';

interface RuledRowProps {
  first: boolean;
  onPress?: () => void;
  children: ReactNode;
}

/** A row of a flush card that holds more than a title and subtitle. */
export function RuledRow({ first, onPress, children }: RuledRowProps) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={[styles.row, !first && styles.ruled]}>
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingHorizontal: 14, paddingVertical: space.md, gap: 2, backgroundColor: colors.surface },
  ruled: ruleAbove(colors),
}));
