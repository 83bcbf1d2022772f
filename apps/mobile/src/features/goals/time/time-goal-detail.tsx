import { formatDate } from '@swimtrack/core/calendar';
import { targetSplits } from '@swimtrack/core/goals/target-splits';
import { sourceNote } from '@swimtrack/core/season-planning/reason';
import { formatGap, formatTime } from '@swimtrack/core/time';
import { useToday } from '@/sync/today';
import { Splits } from '@/parts/splits';
import { TimeChart } from '@/platform/chart/time-chart';
import { Card } from '@/ui/card';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Time } from '@/parts/time';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { joinFacts } from '@/ui/wording';
import type { TrackedTimeGoal } from '@/resources/tracked-goals';

function History({ goal }: { goal: TrackedTimeGoal }) {
  const today = useToday();
  const { success } = useColors();
  const { baselineCs, baselineDate, targetCs, updates } = goal;
  const start = { date: baselineDate, timeCs: baselineCs };
  const steps = [start, ...updates];
  return (
    <Section title="History">
      <Card>
        <TimeChart
          label={`From ${formatTime(baselineCs)} toward the target of ${formatTime(targetCs)}`}
          height={190}
          points={steps}
          lines={[
            { label: 'Target', color: success, steps: [{ ...start, timeCs: targetCs }], keepInView: true },
          ]}
          stepped
          until={today}
        />
      </Card>
      <Card flush>
        {updates
          .map((swim, index) => (
            <ListRow
              key={swim.id}
              first={index === updates.length - 1}
              title={swim.meetName}
              subtitle={joinFacts(
                formatDate(swim.date, today),
                formatGap(swim.timeCs - (steps[index]?.timeCs ?? baselineCs)),
                sourceNote(swim),
              )}
              trailing={<Time cs={swim.timeCs} variant="heading" />}
            />
          ))
          .reverse()}
        <ListRow
          first={updates.length === 0}
          title="Starting time"
          subtitle={joinFacts(formatDate(baselineDate, today), !goal.baselineWasSwum && 'typed')}
          trailing={<Time cs={baselineCs} variant="heading" tone="muted" />}
        />
      </Card>
    </Section>
  );
}

export function TimeGoalDetail({ goal }: { goal: TrackedTimeGoal }) {
  const { model, splits } = targetSplits(goal, goal.profile.swims);
  return (
    <>
      {splits.length > 0 && (
        <Section title={`Splits for ${formatTime(goal.targetCs)}`}>
          <Card>
            <Text variant="small" tone="muted">
              {model
                ? `Paced like the ${formatTime(model.timeCs)} at ${model.meetName}.`
                : 'An even pace, since no race with splits is known.'}
            </Text>
            <Splits splits={splits} />
          </Card>
        </Section>
      )}
      <History goal={goal} />
    </>
  );
}
