import { COURSES } from '@swimtrack/core/event';
import { RELAY_DISTANCES } from '@swimtrack/core/relays/relay';
import { EVENT_SEXES } from '@swimtrack/core/sex';
import type { ReactNode } from 'react';
import { plainChoices, SelectChip } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { CourseChip, SexChip } from '../race-chips';
import { Segmented } from '@/ui/segmented';
import { useRelayChoices } from './relay-choices';

const STROKES = [
  { value: 'MED-R', label: 'Medley' },
  { value: 'FR-R', label: 'Free' },
] as const;

const AGES = [
  'Open',
  '8 & under',
  '10 & under',
  '9-10',
  '11-12',
  '12 & under',
  '13-14',
  '14 & under',
  '15-16',
  '17-18',
  '15-18',
  '18 & under',
];

export function RelayFilters({ offersCourse, children }: { offersCourse: boolean; children: ReactNode }) {
  const { stroke, distance, course, sex, ages, race, choose } = useRelayChoices();
  return (
    <>
      <Segmented
        label="Relay"
        options={STROKES}
        value={stroke}
        onChange={(value) => choose({ stroke: value })}
      />
      <Row wrap>
        <SelectChip
          label="Distance"
          options={plainChoices(RELAY_DISTANCES[stroke])}
          value={distance}
          onChange={(value) => choose({ distance: value })}
        />
        {offersCourse && (
          <CourseChip among={COURSES} value={course} onChange={(value) => choose({ course: value })} />
        )}
        <SexChip
          among={EVENT_SEXES}
          age={race.ageMax}
          value={sex}
          onChange={(value) => choose({ sex: value })}
        />
        <SelectChip
          label="Age group"
          options={plainChoices(AGES)}
          value={ages}
          onChange={(value) => choose({ ages: value })}
        />
        {children}
      </Row>
    </>
  );
}
