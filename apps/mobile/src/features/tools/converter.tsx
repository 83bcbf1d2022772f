import { ALTITUDE_BANDS_FEET, convertTime, type Conversion } from '@swimtrack/core/conversion/convert';
import { COURSES, individualEvents, type Course } from '@swimtrack/core/event';
import { formatCount } from '@swimtrack/core/numbers';
import { SEXES } from '@swimtrack/core/sex';
import { readTypedTime } from '@swimtrack/core/typed-time';
import { useAtom } from 'jotai';
import { useState } from 'react';
import { preferenceAtom } from '@/sync/preference';
import { AnswerCard } from '@/parts/calculator/answer-card';
import { useCalculatorChoices } from '@/parts/calculator/calculator-choices';
import { Card } from '@/ui/card';
import { plainChoices, SelectChip } from '@/ui/chip';
import { ChoiceField } from '@/ui/labelled';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { TimeField } from '@/parts/fields/time-field';
import { EventChip, SexChip } from '@/parts/race-chips';
import { Time } from '@/parts/time';
import { Text } from '@/ui/text';
import { answerTo, pairedName } from './conversion-answer';

const METHODS = [
  { value: 'colorado', label: 'Colorado', detail: 'Colorado Timing factors, as most clubs use' },
  { value: 'ncaa', label: 'NCAA', detail: 'The 2025-27 rules book' },
  { value: 'ncaa-d1', label: 'NCAA Division I', detail: '2025-26, between SCM and yards only' },
] as const;

const ALTITUDES = [
  { value: 0, label: 'No altitude' },
  ...ALTITUDE_BANDS_FEET.map((value, index) => {
    const next = ALTITUDE_BANDS_FEET[index + 1];
    return {
      value,
      label: next
        ? `${formatCount(value)}–${formatCount(next - 1)} ft`
        : `Above ${formatCount(value - 1)} ft`,
    };
  }),
];

const optionsAtom = preferenceAtom<Pick<Conversion, 'from' | 'to' | 'method'>>('converter', {
  from: 'SCY',
  to: 'LCM',
  method: 'colorado',
});

function OtherCourses({ timeCs, conversion }: { timeCs: number; conversion: Conversion }) {
  return COURSES.filter((course) => course !== conversion.from && course !== conversion.to).map((to) => {
    const result = convertTime(timeCs, { ...conversion, to });
    if ('problem' in result) return null;
    return (
      <Card key={to} flush>
        <ListRow
          first
          title={pairedName(conversion.event, to)}
          subtitle="Estimate"
          trailing={<Time variant="figure" cs={result.timeCs} />}
        />
      </Card>
    );
  });
}

export function Converter() {
  const [options, setOptions] = useAtom(optionsAtom);
  const { from, to, method } = options;
  const { event, sex, choose } = useCalculatorChoices([from]);
  // Not remembered: one mountain meet should not shorten every later conversion.
  const [elevationFeet, setElevationFeet] = useState(0);
  const [time, setTime] = useState('');
  const conversion = { event, from, to, method, sex, elevationFeet };

  const race = { event, course: from };
  const { timeCs = null } = readTypedTime(time, race);
  const convertFrom = (course: Course) => setOptions({ method, from: course, to: course === to ? from : to });

  return (
    <>
      <AnswerCard caption={pairedName(event, to)} unit="estimate" {...answerTo(timeCs, conversion)} />
      <TimeField race={race} label="Time" value={time} onChangeText={setTime} />
      <Row gap="md">
        <ChoiceField grow options={plainChoices(COURSES)} label="From" value={from} onChange={convertFrom} />
        <ChoiceField
          grow
          options={plainChoices(COURSES)}
          label="To"
          value={to}
          onChange={(course) => setOptions({ ...options, to: course })}
        />
      </Row>
      <Row wrap>
        <EventChip
          among={individualEvents(from)}
          value={event}
          onChange={(value) => choose({ event: value })}
        />
        <SelectChip
          label="Method"
          options={METHODS}
          value={method}
          onChange={(value) => setOptions({ ...options, method: value })}
        />
        {method !== 'colorado' && (
          <SexChip among={SEXES} value={sex} onChange={(value) => choose({ sex: value })} />
        )}
        <SelectChip label="Altitude" options={ALTITUDES} value={elevationFeet} onChange={setElevationFeet} />
      </Row>
      {timeCs !== null && <OtherCourses timeCs={timeCs} conversion={conversion} />}
      <Text variant="small" tone="muted">
        A converted time never earns a cut.
        {method !== 'colorado' &&
          to !== 'SCY' &&
          ' The NCAA only converts to yards, so this runs its factors backwards.'}
      </Text>
    </>
  );
}
