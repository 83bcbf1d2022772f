import { isTyped, type AccountSwim } from '@swimtrack/api/account-swims';
import { privateSwimmer } from '@swimtrack/api/saved-swimmers';
import * as field from '@swimtrack/api/fields';
import { formatDate } from '@swimtrack/core/calendar';
import { birthdayProblem, swimDateProblem } from '@swimtrack/core/own-times/checks';
import { matchOwnSwims } from '@swimtrack/core/own-times/same-swim';
import type { PastedTime } from '@swimtrack/core/own-times/paste';
import { SEXES } from '@swimtrack/core/sex';
import type { SwimResult } from '@swimtrack/core/swim';
import { readTypedTime } from '@swimtrack/core/typed-time';
import { readTypedDate, type MissingYear } from '@swimtrack/core/written-date';
import { z } from 'zod';
import { isSaved, type SwimmerProfile } from '@/resources/swimmers';

export const DATE_HELP = 'Type a date such as 3/14/2026';

/** Text that is read as a date and then checked. */
const checkedDate = (
  [today, missingYear]: [string, MissingYear],
  help: string,
  problemOf: (date: string) => string | null,
) =>
  z.string().transform((text, context) => {
    const date = readTypedDate(text, today, missingYear);
    const problem = date ? problemOf(date) : help;
    if (problem) context.addIssue(problem);
    return date ?? z.NEVER;
  });

type Swims = SwimmerProfile['swims'];

const birthday = (today: string, swims: Swims) =>
  checkedDate([today, 'refused'], 'Type a birthday such as 3/14/2014', (date) =>
    birthdayProblem(date, today, swims),
  );

const orNull = (text: string) => text || null;

const blankOr = (checked: ReturnType<typeof birthday>) =>
  z
    .string()
    .transform((text) => orNull(text.trim()))
    .pipe(checked.nullable());

/** A swimmer who came from a file without a birthday may stay without one. */
export const privateSwimmerForm = (today: string, swims: Swims, mayLackBirthday: boolean) =>
  z.object({
    name: z.string().trim().min(1, "Type the swimmer's name").pipe(privateSwimmer.shape.name),
    sex: privateSwimmer.shape.sex.optional().pipe(z.enum(SEXES, 'Choose which standards apply')),
    birthday: mayLackBirthday ? blankOr(birthday(today, swims)) : birthday(today, swims),
    teamName: z.string().trim().transform(orNull).pipe(privateSwimmer.shape.teamName.unwrap()),
    lsc: z.string().transform(orNull),
  });

export const birthdayForm = (today: string, swims: Swims) => z.object({ birthday: birthday(today, swims) });

export const birthdayOf = ({ swimmer }: SwimmerProfile) =>
  isSaved(swimmer) ? swimmer.enteredBirthday : null;

/** The same for two entries of one swim. */
export const swimKey = ({ event, course, timeCs, date }: Omit<SwimResult, 'dq'>) =>
  [event, course, timeCs, date].join();

export const alreadyHere = ({ file, meetName, date }: AccountSwim): string =>
  `${file ? 'This swim' : 'The official swim'} is already here: ${meetName}, ${formatDate(date)}`;

/** Why saving a time would show nothing new, or null. */
export function alreadyThere(time: PastedTime, { swims }: SwimmerProfile, editedId?: string): string | null {
  const others = swims.filter(({ id, event }) => event === time.event && id !== editedId);
  const [match] = matchOwnSwims(
    [time],
    others.filter((swim) => !isTyped(swim)),
  ).matches;
  if (match?.likeness === 'same') return alreadyHere(match.official);
  return others.some((swim) => swimKey(swim) === swimKey(time)) ? 'Already saved' : null;
}

export const timeForm = (profile: SwimmerProfile, today: string, editedId?: string) =>
  z
    .object({
      event: field.event,
      course: field.course,
      time: z.string(),
      date: checkedDate([today, 'latest'], 'Type the day of the swim, such as 3/14/2026', (date) =>
        swimDateProblem(date, today, birthdayOf(profile)),
      ),
      meetName: field.text(200).trim(),
    })
    .superRefine(
      ({ time, event, course }, context) => {
        const message = readTypedTime(time, { event, course }).problem;
        if (message) context.addIssue({ code: 'custom', path: ['time'], message });
      },
      // Also while the date is wrong, so that both are told at once.
      { when: () => true },
    )
    .transform(({ time: text, meetName, ...race }, context) => {
      const time = {
        ...race,
        timeCs: readTypedTime(text, race).timeCs ?? z.NEVER,
        meetName: meetName || null,
      };
      const message = alreadyThere(time, profile, editedId);
      if (message) context.addIssue({ code: 'custom', path: ['time'], message });
      return time;
    });
