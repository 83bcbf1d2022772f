import { COURSES, individualEvents } from '@swimtrack/core/event';
import { POWER_AGES, scoredAge } from '@swimtrack/core/points/row';
import { SEXES } from '@swimtrack/core/sex';
import { AgeChip } from '@/parts/calculator/age-chip';
import { useCalculatorChoices } from '@/parts/calculator/calculator-choices';
import { Loaded } from '@/shell/loaded';
import { Row } from '@/ui/layout';
import { CourseChip, EventChip, SexChip } from '@/parts/race-chips';
import { Text } from '@/ui/text';
import { raceName } from '@/parts/race-name';
import { usePointsTables } from '@/resources/points';
import { PointsCalculator } from './points-calculator';
import { powerPointsNote } from '@/parts/points-source-note';

export function PowerCalculator() {
  const { event, course, sex, age: anyAge, choose } = useCalculatorChoices(COURSES);
  const age = scoredAge(anyAge);
  const race = raceName({ event, course });
  return (
    <Loaded from={usePointsTables()}>
      {(tables) => {
        const row = tables.power({ event, course, sex }, age);
        return (
          <PointsCalculator
            race={{ event, course }}
            caption={row && row.source !== 'imported' ? `${race} · unofficial` : race}
            scale={row}
            noScale={`There is no Power Points table for this event at age ${age}`}
          >
            <Row wrap>
              <EventChip
                among={individualEvents(course)}
                value={event}
                onChange={(value) => choose({ event: value })}
              />
              <CourseChip among={COURSES} value={course} onChange={(value) => choose({ course: value })} />
              <SexChip among={SEXES} age={age} value={sex} onChange={(value) => choose({ sex: value })} />
              <AgeChip value={age} onChange={(value) => choose({ age: value })} />
            </Row>
            <Text variant="small" tone="muted">
              {`${powerPointsNote([row])} Age is on the meet's first day; older swimmers score as ${POWER_AGES.max}.`.trim()}
            </Text>
          </PointsCalculator>
        );
      }}
    </Loaded>
  );
}
