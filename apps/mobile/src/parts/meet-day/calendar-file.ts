import { addDays } from '@swimtrack/core/calendar';
import ICAL from 'ical.js';

export interface CalendarEvent {
  /** The same at each export, so that a calendar can update the event rather than add another. */
  uid: string;
  title: string;
  firstDay: string;
  lastDay: string;
  notes?: string;
  /** Reminds at nine in the morning, this many days before. */
  remindDaysBefore?: number;
}

const REMINDER_HOUR = 9;

function eventOf({ uid, title, firstDay, lastDay, notes, remindDaysBefore }: CalendarEvent, now: Date) {
  const event = new ICAL.Component('vevent');
  event.addPropertyWithValue('uid', `${uid}@swimtrack`);
  event.addPropertyWithValue('dtstamp', ICAL.Time.fromJSDate(now, true));
  event.addPropertyWithValue('dtstart', ICAL.Time.fromDateString(firstDay));
  // An all-day event ends on the morning after.
  event.addPropertyWithValue('dtend', ICAL.Time.fromDateString(addDays(lastDay, 1)));
  event.addPropertyWithValue('summary', title);
  if (notes) event.addPropertyWithValue('description', notes);
  if (remindDaysBefore) {
    const alarm = new ICAL.Component('valarm');
    alarm.addPropertyWithValue('action', 'DISPLAY');
    alarm.addPropertyWithValue('description', title);
    alarm.addPropertyWithValue(
      'trigger',
      ICAL.Duration.fromSeconds((REMINDER_HOUR - remindDaysBefore * 24) * 3600),
    );
    event.addSubcomponent(alarm);
  }
  return event;
}

/** All-day events as an `.ics` file, so that they fall on the same days in every time zone. */
export function calendarFile(events: readonly CalendarEvent[], now: Date): string {
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Swimming Standards Tracker//EN');
  for (const event of events) calendar.addSubcomponent(eventOf(event, now));
  return `${calendar.toString()}\r\n`;
}
