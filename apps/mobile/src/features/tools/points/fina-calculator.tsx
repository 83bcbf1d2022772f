import { individualEvents } from '@swimtrack/core/event';
import { aquaticsYearOf, type PointsRow } from '@swimtrack/core/points/row';
import { SEXES } from '@swimtrack/core/sex';
import { formatTime } from '@swimtrack/core/time';
import { readTypedTime } from '@swimtrack/core/typed-time';
import { useState } from 'react';
import { useToday } from '@/sync/today';
import { useCalculatorChoices } from '@/parts/calculator/calculator-choices';
import { Loaded } from '@/shell/loaded';
import { Row } from '@/ui/layout';
import { TimeField } from '@/parts/fields/time-field';
import { CourseChip, EventChip, SexChip } from '@/parts/race-chips';
import { Text } from '@/ui/text';
import { raceName } from '@/parts/race-name';
import { usePointsTables } from '@/resources/points';
import { PointsCalculator } from './points-calculator';

const METRE_COURSES = ['LCM', 'SCM'] as const;

const tableName = ({ year }: PointsRow) => (year === null ? "this server's table" : `${year} table`);

function noteOn(row: PointsRow | undefined, currentYear: number) {
  const formula = 'World Aquatics points are 1000 × (base ÷ time)³, rounded down. There are none for yards.';
  const isStandIn = row?.year != null && row.year !== currentYear;
  return isStandIn ? `${formula} We have no ${currentYear} table, so this is the nearest.` : formula;
}

export function FinaCalculator() {
  const { event, course, sex, choose } = useCalculatorChoices(METRE_COURSES);
  const [base, setBase] = useState('');
  const today = useToday();
  const hasOwnBase = base.trim() !== '';
  const { timeCs: ownBaseCs = null } = readTypedTime(base, null);
  const ownScale = ownBaseCs === null ? undefined : { baseCs: ownBaseCs, curve: null };

  return (
    <Loaded from={usePointsTables()}>
      {(tables) => {
        const row = tables.aquatics({ event, course, sex }, today);
        const race = `${raceName({ event, course })}${row ? ` · ${tableName(row)}` : ''}`;
        return (
          <PointsCalculator
            race={hasOwnBase ? null : { event, course }}
            caption={hasOwnBase ? 'Against your base time' : race}
            scale={hasOwnBase ? ownScale : row}
            noScale={
              hasOwnBase ? 'Finish the base time, or clear it' : 'No table has this event. Type a base time.'
            }
          >
            <Row wrap>
              <EventChip
                among={individualEvents(course)}
                value={event}
                onChange={(value) => choose({ event: value })}
              />
              <CourseChip
                among={METRE_COURSES}
                value={course}
                onChange={(value) => choose({ course: value })}
              />
              <SexChip among={SEXES} value={sex} onChange={(value) => choose({ sex: value })} />
            </Row>
            <TimeField
              race={null}
              label="Base time"
              placeholder={row && formatTime(row.baseCs)}
              hint="The time that scores 1000. Leave it empty to use the table."
              value={base}
              onChangeText={setBase}
            />
            <Text variant="small" tone="muted">
              {noteOn(hasOwnBase ? undefined : row, aquaticsYearOf(today, course))}
            </Text>
          </PointsCalculator>
        );
      }}
    </Loaded>
  );
}
