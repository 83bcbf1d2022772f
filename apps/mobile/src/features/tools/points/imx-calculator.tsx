import { eventName, type Course } from '@swimtrack/core/event';
import { IMX_COURSES, scoreImxTimes, type ImProgram, type ImxEventScore } from '@swimtrack/core/points/imx';
import { scoredAge } from '@swimtrack/core/points/row';
import { SEXES } from '@swimtrack/core/sex';
import { personalBests } from '@swimtrack/core/swim';
import { formatTime } from '@swimtrack/core/time';
import { readTypedTime } from '@swimtrack/core/typed-time';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AgeChip } from '@/parts/calculator/age-chip';
import { useCalculatorChoices } from '@/parts/calculator/calculator-choices';
import { usePointsTables } from '@/resources/points';
import { powerPointsNote } from '@/parts/points-source-note';
import { Loaded } from '@/shell/loaded';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { TimeField } from '@/parts/fields/time-field';
import { CourseChip, SexChip } from '@/parts/race-chips';
import { Text } from '@/ui/text';
import { ImxTotal, ProgramChoice } from '@/parts/imx-total';

interface EventRowProps {
  scored: ImxEventScore;
  course: Course;
  text: string | undefined;
  onChangeText: (text: string) => void;
}

function EventRow({ scored: { event, points }, course, text, onChangeText }: EventRowProps) {
  return (
    <Row style={styles.row}>
      <Text bold style={[styles.beside, styles.event]}>
        {eventName(event)}
      </Text>
      <TimeField
        race={{ event, course }}
        grow
        hideLabel
        label={eventName(event)}
        value={text}
        onChangeText={onChangeText}
      />
      <Text
        variant="heading"
        tone={points === null ? 'muted' : 'text'}
        style={[styles.beside, styles.points]}
      >
        {points ?? '–'}
      </Text>
    </Row>
  );
}

export function ImxCalculator() {
  const { course, sex, age, profile, choose } = useCalculatorChoices(IMX_COURSES);
  const [program, setProgram] = useState<ImProgram>('IMX');
  const [typed, setTyped] = useState<Record<string, string>>({});
  const scope = { program, course, sex, age: scoredAge(age) };
  const bests = personalBests(profile?.swims ?? []);

  function fillFromBests() {
    const times = bests.map((best) => [best.course + best.event, formatTime(best.timeCs)] as const);
    setTyped({ ...typed, ...Object.fromEntries(times) });
  }

  return (
    <Loaded from={usePointsTables()}>
      {(tables) => {
        const score = scoreImxTimes(
          tables,
          scope,
          (event) => readTypedTime(typed[course + event] ?? '', { event, course }).timeCs ?? null,
        );
        return (
          <>
            <ImxTotal scope={scope} score={score} />
            <Row wrap>
              <ProgramChoice value={program} onChange={setProgram} />
              <SexChip
                among={SEXES}
                age={scope.age}
                value={sex}
                onChange={(value) => choose({ sex: value })}
              />
              <AgeChip value={age} onChange={(value) => choose({ age: value })} />
              <CourseChip
                among={IMX_COURSES}
                value={course}
                onChange={(value) => choose({ course: value })}
              />
            </Row>
            <Card>
              {score.events.map((scored) => (
                <EventRow
                  key={scored.event}
                  scored={scored}
                  course={course}
                  text={typed[course + scored.event]}
                  onChangeText={(text) => setTyped({ ...typed, [course + scored.event]: text })}
                />
              ))}
            </Card>
            {profile && bests.some((best) => best.course === course) && (
              <Button
                kind="secondary"
                label={`Use ${profile.swimmer.name}'s best times`}
                onPress={fillFromBests}
              />
            )}
            <Text variant="small" tone="muted">
              {powerPointsNote(score.events.map(({ scale }) => scale))}
            </Text>
          </>
        );
      }}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  // Level with the field's text, whether or not a hint shows under it.
  beside: { paddingTop: 13 },
  event: { width: '30%' },
  points: { minWidth: 48, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
