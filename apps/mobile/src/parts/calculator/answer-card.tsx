import { StyleSheet } from 'react-native';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';

interface AnswerCardProps {
  caption: string;
  /** Null until there is one, when `detail` says what is needed. */
  answer: string | null;
  /** Beside the answer, such as "points" or "estimate". */
  unit?: string;
  detail: string;
}

/** A calculator's headline. It sits above the fields, where the keyboard cannot cover it. */
export function AnswerCard({ caption, answer, unit, detail }: AnswerCardProps) {
  return (
    <Card tone="accent" testID="answer" style={styles.card}>
      <Text tone="onAccent" bold>
        {caption}
      </Text>
      <Row wrap aria-live="polite" style={styles.answer}>
        <Text variant="hero" tone="onAccent" style={styles.digits}>
          {answer ?? '–'}
        </Text>
        {answer !== null && unit ? <Text tone="onAccent">{unit}</Text> : null}
      </Row>
      <Text variant="small" tone="onAccent">
        {detail}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  answer: { alignItems: 'baseline' },
  digits: { fontVariant: ['tabular-nums'] },
});
