import type { ReactNode } from 'react';
import { View } from 'react-native';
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
  const Container = onPress ? Touchable : View;
  return (
    <Container {...(onPress && { onPress })} style={[styles.row, !first && styles.ruled]}>
      {children}
    </Container>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingHorizontal: 14, paddingVertical: space.md, gap: 2, backgroundColor: colors.surface },
  ruled: ruleAbove(colors),
}));
