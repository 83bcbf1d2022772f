import type { FileEvent, FileSession } from '@swimtrack/api/file-rows';
import type { Course } from '@swimtrack/core/event';
import { readEventName } from '@swimtrack/core/printed/event-heading';
import type { Line } from '@swimtrack/core/printed/line';
import { readClockTime, readTitle } from '@swimtrack/core/printed/title';
import type { Round } from '@swimtrack/core/swim';
import type { MeetDocument } from '../batch.ts';
import type { ReadContext } from '../read-context.ts';
import { leaveUnread } from './meet-facts.ts';

const ROUND = /^(Prelim|Semi|Final|Swim.?off)\S*/i;
const EVENT_LINE = /^(\S+) (\d{1,4}[A-Z]{0,2}) (.+?) ([\d,]+) (\d+)(?: u)? (\d\d?:\d\d ?[AP]M)/i;
const ROUNDS: Record<string, Round> = { pr: 'prelim', se: 'semi', fi: 'final', sw: 'swim-off' };

/** A timeline's events name no course, but the meet's name may. */
const courseIn = (name: string) => (/\b(SCY|SCM|LCM)\b/.exec(name)?.[1] as Course | undefined) ?? null;

/** "Finals-S" is the slower heats of a timed final, and "Finals-1" its fastest heat. */
const heatsMarked = (round: string) =>
  /-S$/.test(round) ? 'slower' : /-\d+$/.test(round) ? 'fastest' : undefined;

/** Reads Meet Manager's Session Report. */
export function readTimeline(pages: readonly Line[][], context: ReadContext): MeetDocument {
  const title = readTitle((pages[0] ?? []).filter(({ isTitle }) => isTitle).map(({ text }) => text));
  const { meetName, startDate, endDate } = title;
  const course = courseIn(meetName ?? '') ?? context.options.course ?? null;
  const events: FileEvent[] = [];
  const sessions: FileSession[] = [];

  function readEvent(line: Line, session: FileSession | undefined) {
    const [, round = '', number, name = '', entries = '', heats, clock = ''] =
      EVENT_LINE.exec(line.text) ?? [];
    const { event, sex, ageMin, ageMax, isDiving, ...named } = readEventName(name);
    if (isDiving) return context.skip('diving');
    if (!number || !event)
      return leaveUnread(line, 'The event and its start could not be told apart', context);
    context.countItem();
    const part = heatsMarked(round);
    events.push({
      number,
      sex,
      ageMin,
      ageMax,
      event,
      course: named.course ?? course,
      round: named.round ?? ROUNDS[round.slice(0, 2).toLowerCase()] ?? null,
      day: session?.day ?? null,
      session: session?.number ?? null,
      startsAt: readClockTime(clock),
      entryCount: Number(entries.replaceAll(',', '')),
      heatCount: Number(heats),
      ...(part && { heats: part }),
    });
  }

  for (const line of pages.flat()) {
    const { text } = line;
    const session = sessions.at(-1);
    const [, number, name] = /^Session: ?(\w+) ?(.*)/.exec(text) ?? [];
    const day = /^Day of Meet: ?(\d+)/.exec(text)?.[1];
    if (line.isTitle) continue;
    if (number && number !== session?.number)
      sessions.push({ number, title: name || null, day: null, startsAt: null, finishesAt: null });
    else if (session && day) Object.assign(session, { day: Number(day), startsAt: readClockTime(text) });
    else if (session && text.startsWith('Finish Time')) session.finishesAt = readClockTime(text);
    else if (ROUND.test(text) && /\d/.test(text)) readEvent(line, session);
  }
  const meet = meetName ? { name: meetName, startDate, endDate, course } : null;
  return { kind: 'timeline', meet, entries: [], events, sessions, standards: [] };
}
