import { bandName, parseBand } from '@swimtrack/core/age-group';
import {
  compareEvents,
  COURSES,
  eventName,
  individualEvents,
  isRelay,
  isSwumIn,
  pairedEvent,
  type Course,
} from '@swimtrack/core/event';
import type { CutsPage } from '@swimtrack/core/own-cuts/grid';
import { cutTitle, type CutRow } from '@swimtrack/core/own-cuts/rows';
import { EVENT_SEXES, SEXES } from '@swimtrack/core/sex';
import { formatTime } from '@swimtrack/core/time';
import { readTypedTime } from '@swimtrack/core/typed-time';
import { useState } from 'react';
import { TimeField } from '@/parts/fields/time-field';
import { CourseChip, EventChip, SexChip } from '@/parts/race-chips';
import { Button } from '@/ui/button';
import { plainChoices, SelectChip } from '@/ui/chip';
import { TextField } from '@/ui/field';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';

/** Summer leagues race 25s. */
const OTHER_EVENTS = [
  ...['25 FR', '25 BK', '25 BR', '25 FL'],
  ...['100 FR-R', '200 FR-R', '400 FR-R', '800 FR-R', '100 MED-R', '200 MED-R', '400 MED-R'],
];

const eventsIn = (course: Course) =>
  [...individualEvents(course), ...OTHER_EVENTS.filter((event) => isSwumIn(event, course))].sort(
    compareEvents,
  );

const USUAL_LEVELS = ['Qualifying', 'Bonus', 'Automatic', 'Consideration', 'Gold', 'Silver'];

interface AddTimesSheetProps {
  start: CutsPage & { course: Course };
  /** The levels that the table already has. */
  levels: string[];
  onAdd: (rows: CutRow[]) => void;
  onClose: () => void;
}

/** Stays open and moves on to the next event, so that a column of a sheet can be typed straight down. */
export function AddTimesSheet({ start, levels, onAdd, onClose }: AddTimesSheetProps) {
  const [cut, setCut] = useState({
    sex: start.sex,
    course: start.course,
    level: start.level,
    event: '50 FR',
  });
  const [ages, setAges] = useState(bandName(start));
  const [time, setTime] = useState('');
  const [added, setAdded] = useState<CutRow>();
  const [wasTried, setTried] = useState(false);
  const band = parseBand(ages);
  const { timeCs, problem } = readTypedTime(time, cut);
  const events = eventsIn(cut.course);

  function add(): boolean {
    setTried(!timeCs || !band);
    if (!timeCs || !band) return false;
    const row = { ...cut, ...band, timeCs };
    // Girls and boys who race together are each held to the same cut.
    onAdd(cut.sex === 'X' && !isRelay(cut.event) ? SEXES.map((sex) => ({ ...row, sex })) : [row]);
    setAdded(row);
    setTime('');
    setCut({ ...cut, event: events[events.indexOf(cut.event) + 1] ?? cut.event });
    return true;
  }

  function chooseCourse(course: Course) {
    const event = pairedEvent(cut.event, course);
    setCut({ ...cut, course, event: isSwumIn(event, course) ? event : '50 FR' });
  }

  // A time that is typed but not added yet is kept too.
  const close = () => {
    if (timeCs && band) add();
    onClose();
  };

  return (
    <Sheet title="Add times" onClose={close}>
      <Row wrap>
        <SexChip
          value={cut.sex}
          among={EVENT_SEXES}
          age={band?.ageMax}
          onChange={(sex) => setCut({ ...cut, sex })}
        />
        <CourseChip value={cut.course} among={COURSES} onChange={chooseCourse} />
        <SelectChip
          label="Level"
          value={cut.level}
          options={plainChoices([...new Set([...levels, ...USUAL_LEVELS])])}
          onChange={(level) => setCut({ ...cut, level })}
        />
        <EventChip value={cut.event} among={events} onChange={(event) => setCut({ ...cut, event })} />
      </Row>
      <TextField
        label="Ages"
        value={ages}
        maxLength={20}
        error={!band && wasTried ? 'Type ages such as 11-12, 10U or Open' : undefined}
        hint="Such as 11-12, 10U or Open"
        onChangeText={setAges}
      />
      <TimeField
        label={`${eventName(cut.event)} cut`}
        race={cut}
        value={time}
        hint={added && `Added ${cutTitle(added)}, ${formatTime(added.timeCs)}`}
        error={wasTried ? problem : undefined}
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={setTime}
        onSubmitEditing={add}
      />
      <Row>
        <Button grow kind="secondary" label="Add another" onPress={add} />
        <Button grow label="Done" onPress={() => (time.trim() === '' || add()) && onClose()} />
      </Row>
    </Sheet>
  );
}
