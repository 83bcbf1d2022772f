import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './text';
import { space, useIsWide } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  grow?: boolean;
}

export function Column({ gap = 'md', grow, style, ...props }: StackProps) {
  return <View {...props} style={[gap !== 'none' && { gap: space[gap] }, grow && { flex: 1 }, style]} />;
}

export function Row({
  gap = 'sm',
  spread,
  wrap,
  style,
  ...props
}: StackProps & { spread?: boolean; wrap?: boolean }) {
  return (
    <Column
      {...props}
      gap={gap}
      style={[
        { flexDirection: 'row', alignItems: 'center' },
        spread && { justifyContent: 'space-between' },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
    />
  );
}

/** One column on a phone and two on a wide screen. */
export function Grid({ children }: { children: ReactNode }) {
  if (!useIsWide()) return <Column>{children}</Column>;
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 }}>
      {Children.map(
        children,
        (child) => child && <View style={{ width: '50%', padding: space.md / 2 }}>{child}</View>,
      )}
    </View>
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
