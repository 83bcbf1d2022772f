import type { ReactNode } from 'react';
import { Column } from '@/ui/layout';
import { ruleAbove, space, themedStyles } from '@/ui/theme';
import { TickBox } from '@/ui/tick-box';
import { Touchable } from '@/ui/touchable';

interface TickRowProps {
  isTicked: boolean;
  /** Left out where it cannot be ticked. */
  onPress?: () => void;
  first: boolean;
  children: ReactNode;
  trailing?: ReactNode;
}

/** A row of a flush card that is one checkbox. */
export function TickRow({ isTicked, onPress, first, children, trailing }: TickRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isTicked}
      onPress={onPress}
      style={[styles.row, !first && styles.ruled]}
    >
      {onPress && <TickBox isTicked={isTicked} />}
      <Column gap="none" grow>
        {children}
      </Column>
      {trailing}
    </Touchable>
  );
}

/** The set with `item` added, or taken out if it was there. */
export function toggled<Item>(set: ReadonlySet<Item>, item: Item): Set<Item> {
  const next = new Set(set);
  if (!next.delete(item)) next.add(item);
  return next;
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  ruled: ruleAbove(colors),
}));
