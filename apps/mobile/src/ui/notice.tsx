import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SOFT_COLOR_OF_TONE, type StatusTone } from './badge';
import { Row } from './layout';
import { Text } from './text';
import { radius, space, useColors } from './theme';

interface NoticeProps {
  children: ReactNode;
  tone?: StatusTone;
  action?: ReactNode;
}

export function Notice({ children, tone = 'warning', action }: NoticeProps) {
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: useColors()[SOFT_COLOR_OF_TONE[tone]] }]}
    >
      <Text variant="small" tone={tone} grow style={styles.text}>
        {children}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.md, paddingHorizontal: 14 },
  text: { paddingVertical: space.sm },
});
