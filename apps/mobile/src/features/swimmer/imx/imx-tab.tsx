import { formatDate } from '@swimtrack/core/calendar';
import { eventName } from '@swimtrack/core/event';
import {
  imxPeriods,
  scoreImxSwims,
  type ImProgram,
  type ImxEventScore,
  type ImxPeriod,
} from '@swimtrack/core/points/imx';
import { formatTime } from '@swimtrack/core/time';
import { router } from 'expo-router';
import Sigma from 'lucide-react-native/icons/sigma';
import { useState } from 'react';
import { isSaved, selectSwimmer, type SwimmerProfile } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { usePointsTables } from '@/resources/points';
import { powerPointsNote } from '@/parts/points-source-note';
import { progressionLink } from '@/parts/swimmers/links';
import { Loaded } from '@/shell/loaded';
import { Tag } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { SelectChip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Column, Grid, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { ImxTotal, ProgramChoice } from '@/parts/imx-total';

const periodName = ({ season, course, age }: ImxPeriod) => `${season} · ${course} · age ${age}`;

function EventCard({
  event,
  points,
  swim,
}: ImxEventScore & { swim: SwimmerProfile['swims'][number] | undefined }) {
  const today = useToday();
  return (
    <Card
      testID={`imx-${event}`}
      onPress={swim && (() => router.push(progressionLink(swim.swimmerId, swim)))}
    >
      <Row>
        <Text variant="heading" grow>
          {eventName(event)}
        </Text>
        {swim?.unofficial && <Tag label={swim.file ? 'Results file' : 'Unofficial'} />}
        {points === null ? <Tag label="Missing" tone="warning" /> : <Text variant="figure">{points}</Text>}
      </Row>
      {points !== null && (
        <ProgressBar label={`${eventName(event)} points of 1000`} percent={Math.min(100, points / 10)} />
      )}
      <Text variant="small" tone="muted">
        {swim?.timeCs
          ? `${formatTime(swim.timeCs)} · ${swim.meetName} · ${formatDate(swim.date, today)}`
          : 'No legal swim in this season and course at this age'}
      </Text>
    </Card>
  );
}

export function ImxTab({ profile: { swimmer, swims } }: { profile: SwimmerProfile }) {
  const tables = usePointsTables();
  const [program, setProgram] = useState<ImProgram>('IMX');
  const [chosen, choose] = useState<string>();
  const periods = imxPeriods(swims);
  const period = periods.find((each) => periodName(each) === chosen) ?? periods[0];

  if (!period) {
    const message = 'It takes swims in yards or long course meters, made at a known age of 18 or under.';
    return <EmptyState icon={Sigma} title="No IMX score" message={message} />;
  }

  function setGoal() {
    selectSwimmer(swimmer.id);
    router.push('/goals/imx');
  }

  const scope = { ...period, program, sex: swimmer.sex };
  return (
    <Loaded from={tables}>
      {(loaded) => {
        const score = scoreImxSwims(loaded, scope, swims);
        const options = periods.map((each) => {
          const { total, missing } = scoreImxSwims(loaded, { ...scope, ...each }, swims);
          const detail = total === null ? `Incomplete, ${missing.length} missing` : `${total} points`;
          return { value: periodName(each), label: periodName(each), detail };
        });
        return (
          <Column>
            <Row wrap>
              <ProgramChoice value={program} onChange={setProgram} />
              <SelectChip label="Season" options={options} value={periodName(period)} onChange={choose} />
            </Row>
            <ImxTotal scope={scope} score={score} />
            <Grid>
              {score.events.map((scored) => (
                <EventCard key={scored.event} {...scored} />
              ))}
            </Grid>
            {isSaved(swimmer) && <Button kind="secondary" label="Set an IMX goal" onPress={setGoal} />}
            <Text variant="small" tone="muted">
              {powerPointsNote(score.events.map(({ scale }) => scale))}
            </Text>
          </Column>
        );
      }}
    </Loaded>
  );
}
