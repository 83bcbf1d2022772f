import type { RosterChange } from '@swimtrack/api/roster';
import { toTypedDate } from '@swimtrack/core/calendar';
import { groupNamed } from '@swimtrack/core/club/training-groups';
import { birthdayProblem } from '@swimtrack/core/own-times/checks';
import { readTypedDate } from '@swimtrack/core/written-date';
import { z } from 'zod';
import { birthdayOf, type RosterSwimmer } from '../club/club-swimmers';

export function typedDetails(swimmer: RosterSwimmer) {
  const birthday = birthdayOf(swimmer);
  return {
    birthday: birthday ? toTypedDate(birthday) : '',
    memberId: swimmer.memberId ?? '',
    trainingGroup: swimmer.trainingGroup ?? '',
  };
}

/** Gives only the fields that differ from `swimmer`, as the form first showed them. */
export const detailsForm = (swimmer: RosterSwimmer, roster: readonly RosterSwimmer[], today: string) =>
  z
    .object({ birthday: z.string().trim(), memberId: z.string().trim(), trainingGroup: z.string() })
    .transform((typed, context): Omit<RosterChange, 'swimmerId'> => {
      const refuse = (field: string, message: string | null | undefined) =>
        message && context.addIssue({ code: 'custom', path: [field], message });
      const shown = typedDetails(swimmer);
      const change: Omit<RosterChange, 'swimmerId'> = {};

      if (typed.birthday !== shown.birthday) {
        const birthday = readTypedDate(typed.birthday, today, 'refused');
        if (birthday) change.birthday = birthday;
        refuse(
          'birthday',
          birthday ? birthdayProblem(birthday, today, swimmer.swims) : 'Type a date such as 3/17/2014',
        );
      }
      if (typed.memberId !== shown.memberId) {
        change.memberId = typed.memberId.toUpperCase() || null;
        const other = roster.find(
          ({ id, memberId }) => memberId && memberId === change.memberId && id !== swimmer.id,
        );
        refuse('memberId', other && `${other.name} has this member id`);
      }
      if (typed.trainingGroup !== shown.trainingGroup) {
        const names = roster.flatMap(({ trainingGroup }) => trainingGroup ?? []);
        change.trainingGroup = groupNamed(typed.trainingGroup, names);
      }
      return change;
    });
