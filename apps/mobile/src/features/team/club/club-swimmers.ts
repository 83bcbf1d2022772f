import { NO_MEET_NAME, type AccountSwim } from '@swimtrack/api/account-swims';
import type { SavedSwimmer } from '@swimtrack/api/saved-swimmers';
import type { ClubSwimmer } from '@swimtrack/core/club/club';
import { clubMeets } from '@swimtrack/core/club/meets';
import { remember } from '@swimtrack/core/standards/remember';
import { useDeferredValue, useMemo } from 'react';
import { useSavedProfiles, type SwimmerProfile } from '@/resources/swimmers';
import { withData, type Loadable } from '@/sync/loadable';
import { oneCopy } from '@/sync/one-copy';

export type RosterSwimmer = SavedSwimmer & ClubSwimmer<AccountSwim>;

const asRosterSwimmer = remember(({ swimmer, birth, swims }: SwimmerProfile): RosterSwimmer => ({
  ...(swimmer as SavedSwimmer),
  birth,
  swims,
}));

const shared = oneCopy<RosterSwimmer[]>();

/** The saved swimmers with their swims. They arrive a moment after the screen, so that it opens at once. */
export function useClubSwimmers(): Loadable<RosterSwimmer[]> {
  const saved = useSavedProfiles();
  const profiles = useDeferredValue(true, false) ? saved.data : undefined;
  return withData(
    [saved],
    useMemo(() => profiles && shared(profiles.map(asRosterSwimmer)), [profiles]),
  );
}

/** Newest first. Times that were typed without a meet make no report. */
export const meetsToReport = remember((swimmers: readonly ClubSwimmer[]) =>
  clubMeets(swimmers).filter(({ name }) => name !== NO_MEET_NAME),
);

export const birthdayOf = ({ enteredBirthday, rosterBirthday }: SavedSwimmer): string | null =>
  enteredBirthday ?? rosterBirthday ?? null;
