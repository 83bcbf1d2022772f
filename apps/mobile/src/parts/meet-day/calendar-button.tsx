import { slugOf } from '@swimtrack/core/names';
import type { TargetMeet } from '@swimtrack/core/season-planning/meet';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { shareFile } from '@/platform/share-file';
import { Button } from '@/ui/button';
import { toast } from '@/ui/toast';
import type { CalendarEvent } from './calendar-file';

const DEADLINE_WARNING_DAYS = 3;

export async function shareCalendar(name: string, events: readonly CalendarEvent[]): Promise<void> {
  try {
    const { calendarFile } = await import('./calendar-file');
    const content = calendarFile(events, new Date());
    await shareFile({ name: `${slugOf(name) || 'meet'}.ics`, mimeType: 'text/calendar', content });
  } catch {
    toast('Couldn’t make the calendar file. Try again.');
  }
}

/** Shares a target meet's first day and entry deadline. It shows nothing until one of them is known. */
export function MeetCalendarButton({ meet }: { meet: TargetMeet }) {
  const { name, firstDay, entryDeadline, planId, publication } = meet;
  const uid = planId ?? publication.id;
  const on = (day: string) => ({ firstDay: day, lastDay: day });
  const events: CalendarEvent[] = [
    ...(entryDeadline
      ? [
          {
            uid: `${uid}-deadline`,
            title: `Entries close: ${name}`,
            ...on(entryDeadline),
            remindDaysBefore: DEADLINE_WARNING_DAYS,
          },
        ]
      : []),
    ...(firstDay ? [{ uid, title: `${name} starts`, ...on(firstDay) }] : []),
  ];
  if (events.length === 0) return null;
  return (
    <Button
      kind="secondary"
      icon={CalendarPlus}
      label="Add to calendar"
      onPress={() => shareCalendar(name, events)}
    />
  );
}
