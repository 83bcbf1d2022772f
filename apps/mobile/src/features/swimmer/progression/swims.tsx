import type { AccountSwim } from '@swimtrack/api/account-swims';
import { formatDate } from '@swimtrack/core/calendar';
import { countOf } from '@swimtrack/core/numbers';
import type { Step } from '@swimtrack/core/progression';
import type { Sex } from '@swimtrack/core/sex';
import { router } from 'expo-router';
import { useState } from 'react';
import type { FirstCuts } from '../meets/history';
import { raceFacts, SwimResult, TimeAndChange } from '../meets/swim-result';
import { swimLink } from '@/parts/swimmers/links';
import { LevelBadge } from '@/parts/cuts/level-badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { joinFacts } from '@/ui/wording';

const SWIMS_AT_FIRST = 12;

interface SelectedSwimProps {
  step: Step<AccountSwim>;
  sex: Sex;
  firstCuts: FirstCuts;
}

export function SelectedSwim({ step, sex, firstCuts }: SelectedSwimProps) {
  const { swim } = step;
  return (
    <Card testID="selected-swim" onPress={() => router.push(swimLink(swim))}>
      <SwimResult
        title={swim.meetName}
        detail={formatDate(swim.date)}
        step={step}
        sex={sex}
        firstCuts={firstCuts.get(swim)}
      />
    </Card>
  );
}

/** The chart's points as a list, newest first, with the DQs that a chart cannot show. */
export function AllSwims({
  steps,
  firstCuts,
}: {
  steps: readonly Step<AccountSwim>[];
  firstCuts: FirstCuts;
}) {
  const [showsAll, setShowsAll] = useState(false);
  const shown = (showsAll ? [...steps] : steps.slice(-SWIMS_AT_FIRST)).reverse();
  return (
    <Section title={countOf(steps.length, 'swim')}>
      <Card flush>
        {shown.map((step, at) => {
          const { swim } = step;
          const level = firstCuts.get(swim)?.at(-1)?.level;
          return (
            <ListRow
              key={swim.id}
              first={at === 0}
              title={swim.meetName}
              subtitle={joinFacts(formatDate(swim.date), raceFacts(swim))}
              onPress={() => router.push(swimLink(swim))}
              trailing={
                <Row>
                  {level && <LevelBadge level={level} />}
                  <TimeAndChange step={step} />
                </Row>
              }
            />
          );
        })}
      </Card>
      {shown.length < steps.length && (
        <Button kind="quiet" label="Show earlier swims" onPress={() => setShowsAll(true)} />
      )}
    </Section>
  );
}
