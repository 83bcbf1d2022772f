import type { StoredMeetDay } from '@swimtrack/api/meet-days';
import { addDays, daysBetween, toTypedDate } from '@swimtrack/core/calendar';
import { COURSES, type Course } from '@swimtrack/core/event';
import { readTypedDate } from '@swimtrack/core/written-date';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { DateField } from '@/parts/fields/date-field';
import { meetDayLink } from '@/parts/meet-day/links';
import { meetDayWrites } from '@/resources/meet-days';
import { useToday } from '@/sync/today';
import { Button } from '@/ui/button';
import { plainChoices } from '@/ui/chip';
import { TextField } from '@/ui/field';
import { Labelled } from '@/ui/labelled';
import { Segmented } from '@/ui/segmented';
import { Sheet } from '@/ui/sheet';

const LENGTHS = [1, 2, 3, 4, 5];

/** Starts a meet day by hand, or changes one. */
export function MeetSheet({ meet, onClose }: { meet?: StoredMeetDay; onClose: () => void }) {
  const today = useToday();
  const [before] = useState(meet);
  const [name, setName] = useState(meet?.name ?? '');
  const [day, setDay] = useState(toTypedDate(meet?.firstDay ?? today));
  const [length, setLength] = useState(meet ? daysBetween(meet.firstDay, meet.lastDay) + 1 : 1);
  const [course, setCourse] = useState<Course>(meet?.course ?? 'SCY');
  const [isTried, setTried] = useState(false);
  const firstDay = readTypedDate(day, today, 'next');

  async function save() {
    setTried(true);
    if (!firstDay || !name.trim()) return;
    const details = { name: name.trim(), firstDay, lastDay: addDays(firstDay, length - 1), course };
    const id = before?.id ?? randomUUID();
    await (before ? meetDayWrites.edit(before, details) : meetDayWrites.add({ id, ...details }));
    onClose();
    if (!before) router.push(meetDayLink(id));
  }

  return (
    <Sheet title={meet ? 'Meet details' : 'New meet day'} onClose={onClose}>
      <TextField
        label="Meet name"
        autoFocus={!meet}
        maxLength={200}
        value={name}
        onChangeText={setName}
        error={isTried && !name.trim() ? 'Give the meet a name' : undefined}
      />
      <DateField
        label="First day"
        missingYear="next"
        value={day}
        onChangeText={setDay}
        error={isTried && !firstDay ? 'Type a date such as 1/9' : undefined}
      />
      <Labelled label="Days">
        <Segmented label="Days" options={plainChoices(LENGTHS)} value={length} onChange={setLength} />
      </Labelled>
      <Labelled label="Course">
        <Segmented label="Course" options={plainChoices(COURSES)} value={course} onChange={setCourse} />
      </Labelled>
      <Button label={meet ? 'Save' : 'Start the meet day'} onPress={save} />
    </Sheet>
  );
}
