import { privateSwimmer } from '@swimtrack/api/saved-swimmers';
import * as field from '@swimtrack/api/fields';
import { formatDate, parseTypedDate } from '@swimtrack/core/calendar';
import { birthdayProblem, swimDateProblem, timeProblem } from '@swimtrack/core/own-times/checks';
import { stillUnofficial } from '@swimtrack/core/own-times/give-way';
import type { PastedTime } from '@swimtrack/core/own-times/paste';
import { SEXES } from '@swimtrack/core/sex';
import type { SwimResult } from '@swimtrack/core/swim';
import { parseTypedTime } from '@swimtrack/core/time';
import { z } from 'zod';
import { isSaved, type SwimmerProfile } from '@/resources/swimmers';
import { TIME_HELP } from '@/ui/field';

export const DATE_HELP = 'Type a date such as 3/14/2026';

/** Text that a reader turns into a value, or else a message. */
const readAs = <Value>(read: (text: string) => Value | null, help: string) =>
  z.string().transform((text, context) => {
    const value = read(text);
    if (value === null) context.addIssue(help);
    return value ?? z.NEVER;
  });

const checkedDate = (help: string, problemOf: (date: string) => string | null) =>
  readAs(parseTypedDate, help).superRefine((date, context) => {
    const problem = problemOf(date);
    if (problem) context.addIssue(problem);
  });

const birthday = (today: string) =>
  checkedDate('Type a birthday such as 3/14/2014', (date) => birthdayProblem(date, today));

export const privateSwimmerForm = (today: string) =>
  z.object({
    name: z.string().trim().min(1, "Type the swimmer's name").pipe(privateSwimmer.shape.name),
    sex: privateSwimmer.shape.sex.optional().pipe(z.enum(SEXES, 'Choose which standards apply')),
    birthday: birthday(today),
  });

export const birthdayForm = (today: string) => z.object({ birthday: birthday(today) });

export const birthdayOf = ({ swimmer }: SwimmerProfile) =>
  isSaved(swimmer) ? swimmer.enteredBirthday : null;

/** The same for two entries of one swim. */
export const swimKey = ({ event, course, timeCs, date }: Omit<SwimResult, 'dq'>) =>
  [event, course, timeCs, date].join();

/** Why saving a time would show nothing new, or null. */
export function alreadyThere(time: PastedTime, { swims }: SwimmerProfile, editedId?: string): string | null {
  const others = swims.filter(({ id, event }) => event === time.event && id !== editedId);
  const official = others.find((swim) => !swim.unofficial && stillUnofficial([time], [swim]).length === 0);
  if (official)
    return `The official swim is already here: ${official.meetName}, ${formatDate(official.date)}`;
  return others.some((swim) => swimKey(swim) === swimKey(time)) ? 'Already saved' : null;
}

export const timeForm = (profile: SwimmerProfile, today: string, editedId?: string) =>
  z
    .object({
      event: field.event,
      course: field.course,
      time: readAs(parseTypedTime, TIME_HELP),
      date: checkedDate('Type the day of the swim, such as 3/14/2026', (date) =>
        swimDateProblem(date, today, birthdayOf(profile)),
      ),
      meetName: field.text(200).trim(),
    })
    .transform(({ time: timeCs, meetName, ...race }, context) => {
      const time = { ...race, timeCs, meetName: meetName || null };
      const message = timeProblem(race.event, race.course, timeCs) ?? alreadyThere(time, profile, editedId);
      if (message) context.addIssue({ code: 'custom', path: ['time'], message });
      return time;
    });
