import type { Verdict } from '@swimtrack/core/season-planning/verdict';
import { formatTime } from '@swimtrack/core/time';
import Check from 'lucide-react-native/icons/check';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { joinFacts } from '@/ui/wording';
import type { TrackedGoal, TrackedTimeGoal } from '@/resources/tracked-goals';
import { VerdictTag } from '@/parts/cuts/verdict-tag';
import { goalFigures, goalTitle, whatIsLeft } from '@/parts/goal-wording';

interface GoalCardProps {
  goal: TrackedGoal;
  title?: string;
  showSwimmer?: boolean;
  onPress?: () => void;
}

/** The meet's verdict, wherever it says more than the goal's own gap does. */
function MeetVerdict({ verdict, goal }: { verdict: Verdict; goal: TrackedTimeGoal }) {
  const { status, cut, timeCs, gapCs, doubts } = verdict;
  if (status === 'not-yet' && gapCs === goal.currentCs - goal.targetCs && doubts.length === 0) return null;
  return (
    <Row spread>
      <Text variant="small" tone="muted" grow>
        {joinFacts(timeCs !== null && formatTime(timeCs), `cut ${formatTime(cut.timeCs)} ${cut.course}`)}
      </Text>
      <VerdictTag verdict={verdict} />
    </Row>
  );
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
      {goal.kind === 'time' && goal.verdict && <MeetVerdict verdict={goal.verdict} goal={goal} />}
      {goal.kind === 'time' && goal.baselineWithdrawn && (
        <Text variant="small" tone="warning">
          The {from} that this goal started from no longer stands.
        </Text>
      )}
    </Card>
  );
}
