import { COURSES, eventName } from '@swimtrack/core/event';
import { POWER_AGES, scoredAge } from '@swimtrack/core/points/row';
import { Loaded } from '@/shell/loaded';
import { plainChoices, SelectChip } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useCalculatorChoices } from './calculator-choices';
import { AgeChip, EventChip, SexChip } from './choice-chips';
import { usePointsTables } from './data';
import { PointsCalculator } from './points-calculator';
import { powerPointsNote } from './source-note';

export function PowerCalculator() {
  const { event, course, sex, age: anyAge, choose } = useCalculatorChoices(COURSES);
  const age = scoredAge(anyAge);
  const race = `${eventName(event)} ${course}`;
  return (
    <Loaded from={usePointsTables()}>
      {(tables) => {
        const row = tables.power({ event, course, sex }, age);
        return (
          <PointsCalculator
            caption={row && row.source !== 'imported' ? `${race} · unofficial` : race}
            scale={row}
            noScale={`There is no Power Points table for this event at age ${age}`}
          >
            <Row wrap>
              <EventChip course={course} value={event} onChange={(value) => choose({ event: value })} />
              <SelectChip
                label="Course"
                options={plainChoices(COURSES)}
                value={course}
                onChange={(value) => choose({ course: value })}
              />
              <SexChip age={age} value={sex} onChange={(value) => choose({ sex: value })} />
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
