import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { BoxProps } from '@/platform/element-props';
import { Box } from '@/platform/elements';
import { Gradually } from './gradually';
import { Text } from './text';
import { space, useIsWide } from './theme';

// Registered styles become CSS classes on the web, where inline ones are worked out at each render.
const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  half: { width: '50%', padding: space.md / 2 },
});

interface StackProps extends BoxProps {
  gap?: keyof typeof space | 'none';
  grow?: boolean;
}

export function Column({ gap = 'md', grow, style, ...props }: StackProps) {
  return <Box {...props} style={[gaps[gap], grow && styles.grow, style]} />;
}

export function Row({
  gap = 'sm',
  spread,
  wrap,
  style,
  ...props
}: StackProps & { spread?: boolean; wrap?: boolean }) {
  return (
    <Column {...props} gap={gap} style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]} />
  );
}

/** One column on a phone and two on a wide screen. */
export function Grid({ children }: { children: ReactNode }) {
  if (!useIsWide())
    return (
      <Column>
        <Gradually first={4}>{children}</Gradually>
      </Column>
    );
  return (
    <Box style={styles.grid}>
      <Gradually first={12}>
        {Children.map(children, (child) => child && <Box style={styles.half}>{child}</Box>)}
      </Gradually>
    </Box>
  );
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}) {
  return (
    <Column gap="sm" style={{ marginTop: space.sm }}>
      <Row>
        <Text variant="heading" role="heading" aria-level={2} grow>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}
