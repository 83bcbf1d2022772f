import FileDown from 'lucide-react-native/icons/file-down';
import { usePlan } from '@/resources/subscription';
import { useToday } from '@/sync/today';
import { offerUpgrade } from '@/sync/upgrade-offer';
import { useAction } from '@/sync/use-action';
import { sharePdf } from '@/platform/pdf/share-pdf';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import type { TrackedImxGoal } from '@/resources/tracked-goals';
import { planPage } from './plan-page';
import { planRows } from './plan-rows';

export function ImxGoalDetail({ goal }: { goal: TrackedImxGoal }) {
  const today = useToday();
  const isPremium = usePlan().data === 'premium';
  const pdf = useAction(
    () => sharePdf(`IMX plan - ${goal.profile.swimmer.name}`, planPage(goal, today)),
    () => toast("Couldn't make the PDF. Try again."),
  );
  const exportPlan = () =>
    isPremium ? pdf.mutate() : offerUpgrade('Premium prints an IMX plan to pin on the wall.');

  return (
    <Section title="Times needed">
      <Card flush>
        {planRows(goal).map(({ name, best, bestPoints, needed, points, isDone, left }, index) => (
          <ListRow
            key={name}
            first={index === 0}
            title={name}
            subtitle={
              bestPoints === null ? `${points} pts needed` : `${best} now · ${bestPoints} of ${points} pts`
            }
            trailing={
              <Column gap="none" style={{ alignItems: 'flex-end' }}>
                <Text variant="heading">{needed}</Text>
                <Text variant="small" tone={isDone ? 'success' : 'muted'}>
                  {left}
                </Text>
              </Column>
            }
          />
        ))}
      </Card>
      <Text variant="small" tone="muted">
        Counts {goal.course} swims made at age {goal.age} in {goal.season}. Points are unofficial.
      </Text>
      <Button icon={FileDown} label="Export PDF" busy={pdf.isPending} onPress={exportPlan} />
    </Section>
  );
}
