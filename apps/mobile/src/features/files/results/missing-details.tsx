import { MAX_GROUP_LENGTH, MAX_MEMBER_ID_LENGTH, type RosterChange } from '@swimtrack/api/roster';
import { groupNamed } from '@swimtrack/core/club/training-groups';
import { countOf } from '@swimtrack/core/numbers';
import { birthdayProblem } from '@swimtrack/core/own-times/checks';
import { useTrainingGroups } from '@/parts/swimmers/training-group';
import { saveRosterChanges } from '@/resources/roster';
import { usePlan } from '@/resources/subscription';
import { isSaved } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import type { SwimmerOffer } from './use-review';

/** Only what the roster lacks: a file never overwrites what a coach has typed. */
function gapsFilled({ after, entrants }: SwimmerOffer, groups: string[], today: string): RosterChange | [] {
  const { swimmer, swims } = after;
  if (!isSaved(swimmer)) return [];
  const written = (field: 'birthDate' | 'memberId' | 'group') =>
    entrants.findLast((each) => each[field])?.[field];
  const birthday = !swimmer.enteredBirthday && !swimmer.rosterBirthday && written('birthDate');
  const memberId = !swimmer.memberId && written('memberId')?.slice(0, MAX_MEMBER_ID_LENGTH);
  const trainingGroup =
    !swimmer.trainingGroup && groupNamed(written('group')?.slice(0, MAX_GROUP_LENGTH) ?? '', groups);
  const filled = {
    ...(birthday && !birthdayProblem(birthday, today, swims) && { birthday }),
    ...(memberId && { memberId }),
    ...(trainingGroup && { trainingGroup }),
  };
  return Object.keys(filled).length > 0 ? { ...filled, swimmerId: swimmer.id } : [];
}

/** Offers the birthdays, member ids and groups that the open files have for swimmers who were saved without them. */
export function MissingDetails({ offers }: { offers: SwimmerOffer[] }) {
  const today = useToday();
  const groups = useTrainingGroups().map(({ name }) => name);
  const changes =
    usePlan().data === 'premium' ? offers.flatMap((offer) => gapsFilled(offer, groups, today)) : [];
  if (changes.length === 0) return null;
  const counts = (
    [
      ['birthday', 'birthday'],
      ['memberId', 'member id'],
      ['trainingGroup', 'training group'],
    ] as const
  ).flatMap(([field, noun]) => {
    const count = changes.filter((change) => change[field]).length;
    return count > 0 ? countOf(count, noun) : [];
  });
  return (
    <Notice
      tone="accent"
      action={
        <Button
          kind="quiet"
          label="Add"
          spokenLabel="Add them to the roster"
          onPress={() => saveRosterChanges(changes)}
        />
      }
    >
      This file has what your roster lacks: {counts.join(', ')}.
    </Notice>
  );
}
