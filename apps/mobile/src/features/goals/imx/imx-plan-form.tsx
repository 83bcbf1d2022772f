import { eventName, type Course } from '@swimtrack/core/event';
import {
  imxScoreOfPlan,
  imxScoreSoFar,
  imxTargetProblem,
  neededTimesProblem,
  planImx,
  type NeededTimes,
} from '@swimtrack/core/goals/imx-goal';
import { countOf } from '@swimtrack/core/numbers';
import type { ImxPeriod } from '@swimtrack/core/points/imx';
import type { PointsTables } from '@swimtrack/core/points/tables';
import { formatTime } from '@swimtrack/core/time';
import { readTypedTime } from '@swimtrack/core/typed-time';
import { router } from 'expo-router';
import { useState } from 'react';
import { competitorOf } from '@/resources/standards';
import type { SwimmerProfile } from '@/resources/swimmers';
import { useAction } from '@/sync/use-action';
import { useDiscardGuard } from '@/shell/discard-guard';
import { goBack } from '@/shell/screen';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { TimeField } from '@/parts/fields/time-field';
import { TextField } from '@/ui/field';
import { Column, Row, Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import {
  draftImxGoal,
  useHasRoomForGoal,
  type TrackedGoal,
  type TrackedImxGoal,
} from '@/resources/tracked-goals';
import { addGoal, changeTarget } from '@/resources/goal-writes';
import { goalLink } from '@/parts/goal-wording';

interface ImxPlanFormProps {
  profile: SwimmerProfile;
  tables: PointsTables;
  goals: TrackedGoal[];
  period: ImxPeriod;
  earlier?: TrackedImxGoal;
}

const asTexts = (times: NeededTimes = {}) =>
  Object.fromEntries(Object.entries(times).map(([event, timeCs]) => [event, formatTime(timeCs)]));

const asTimes = (texts: Record<string, string>, course: Course): NeededTimes =>
  Object.fromEntries(
    Object.entries(texts).flatMap(([event, text]) => {
      const { timeCs } = readTypedTime(text, { event, course });
      return timeCs ? [[event, timeCs]] : [];
    }),
  );

/** A round score 100 to 200 points on, so that the form opens on a plan. */
const firstTarget = (total: number | null) => (total === null ? '' : Math.ceil(total / 100 + 1) * 100);

export function ImxPlanForm({ profile, tables, goals, period, earlier }: ImxPlanFormProps) {
  const hasRoom = useHasRoomForGoal(goals);
  const soFar = imxScoreSoFar(tables, period, competitorOf(profile));
  const [targetText, setTargetText] = useState(String(earlier?.targetScore ?? firstTarget(soFar.total)));
  const [editedTexts, setEditedTexts] = useState(asTexts(earlier?.neededTimes));

  const typed = JSON.stringify([targetText, editedTexts]);
  const [typedAtFirst] = useState(typed);
  const markSaved = useDiscardGuard(typed !== typedAtFirst);

  const baselineScore = earlier?.baselineScore ?? soFar.subtotal;
  const targetScore = Number(targetText.replace(/\D/g, ''));
  const tooLow = imxTargetProblem(targetScore, baselineScore);
  const proposal = tooLow ? { problem: tooLow } : planImx(soFar, targetScore);
  const texts = { ...('neededTimes' in proposal && asTexts(proposal.neededTimes)), ...editedTexts };
  const neededTimes = asTimes(texts, period.course);
  const plan = imxScoreOfPlan(tables, period, profile.swimmer.sex, neededTimes);
  const planProblem = neededTimesProblem(plan, targetScore);

  function typeTarget(text: string) {
    setTargetText(text);
    setEditedTexts({});
  }

  function adoptTotal() {
    setEditedTexts(texts);
    setTargetText(String(plan.total));
  }

  const save = useAction(async () => {
    const goal = draftImxGoal(
      { ...period, targetScore, baselineScore, neededTimes },
      profile,
      tables,
      earlier,
    );
    if (!hasRoom(goal.status, earlier?.status)) return;

    await (earlier ? changeTarget(goal) : addGoal(goal));
    markSaved();
    if (earlier) goBack(goalLink(goal.id));
    else router.replace(goalLink(goal.id));
  });

  const missing = soFar.missing.map(eventName).join(', ');
  return (
    <>
      <TextField
        label="Target score"
        inputMode="numeric"
        maxLength={5}
        hint={`${countOf(soFar.subtotal, 'point')} so far in ${period.season}${missing && `. Still to swim at this age: ${missing}`}.`}
        error={targetText.length >= 4 && 'problem' in proposal ? proposal.problem : undefined}
        value={targetText}
        onChangeText={typeTarget}
      />
      {'neededTimes' in proposal && (
        <Section title="Times that reach it">
          <Card>
            {soFar.events.map(({ event, timeCs, points }, index) => (
              <Row key={event}>
                <Column gap="none" grow>
                  <Text bold>{eventName(event)}</Text>
                  <Text variant="small" tone="muted">
                    {timeCs ? `${formatTime(timeCs)} · ${points} pts` : 'Not swum yet'}
                  </Text>
                </Column>
                <Column style={{ width: 112 }}>
                  <TimeField
                    race={{ event, course: period.course }}
                    hideLabel
                    label={`Needed ${eventName(event)} time`}
                    value={texts[event]}
                    onChangeText={(text) => setEditedTexts({ ...editedTexts, [event]: text })}
                  />
                </Column>
                <Text bold style={{ minWidth: 40, textAlign: 'right' }}>
                  {plan.events[index]?.points ?? '–'}
                </Text>
              </Row>
            ))}
            <Row spread>
              <Text variant="heading">Total</Text>
              <Text testID="plan-total" variant="figure" tone={planProblem ? 'danger' : 'success'}>
                {plan.subtotal}
              </Text>
            </Row>
          </Card>
          {planProblem && <Notice>{planProblem}</Notice>}
          {plan.total !== null && plan.total !== targetScore && plan.total > baselineScore && (
            <Button kind="secondary" label={`Make ${plan.total} the target`} onPress={adoptTotal} />
          )}
        </Section>
      )}
      <Button
        label="Save goal"
        busy={save.isPending}
        disabled={'problem' in proposal || planProblem !== null}
        onPress={save.mutate}
      />
    </>
  );
}
