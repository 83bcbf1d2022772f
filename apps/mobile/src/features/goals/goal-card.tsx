import Check from 'lucide-react-native/icons/check';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import type { TrackedGoal } from '@/resources/tracked-goals';
import { goalFigures, goalTitle, whatIsLeft } from '@/parts/goal-wording';

interface GoalCardProps {
  goal: TrackedGoal;
  title?: string;
  showSwimmer?: boolean;
  onPress?: () => void;
}

export function GoalCard({ goal, title = goalTitle(goal), showSwimmer, onPress }: GoalCardProps) {
  const { success } = useColors();
  const { from, now, target } = goalFigures(goal);
  const isReached = goal.percent === 100;
  return (
    <Card testID="goal-card" onPress={onPress}>
      <Row>
        <Column gap="none" grow>
          <Text variant="heading">{title}</Text>
          {showSwimmer && (
            <Text variant="small" tone="muted">
              {goal.profile.swimmer.name}
            </Text>
          )}
        </Column>
        <Text variant="figure">{goal.percent}%</Text>
      </Row>
      <ProgressBar
        label="Progress"
        percent={goal.percent}
        tone={isReached ? 'success' : goal.archived ? 'muted' : 'accent'}
      />
      <Row spread wrap>
        <Text variant="small" tone="muted">
          From {from}
        </Text>
        <Text variant="small" bold>
          Now {now}
        </Text>
        <Text variant="small" tone="muted">
          Target {target}
        </Text>
      </Row>
      <Row gap="xs">
        {isReached && <Check size={15} strokeWidth={3} color={success} />}
        <Text variant="small" tone={isReached ? 'success' : 'muted'} grow>
          {whatIsLeft(goal)}
        </Text>
      </Row>
      {goal.kind === 'time' && goal.baselineWithdrawn && (
        <Text variant="small" tone="warning">
          The {from} that this goal started from no longer stands.
        </Text>
      )}
    </Card>
  );
}
