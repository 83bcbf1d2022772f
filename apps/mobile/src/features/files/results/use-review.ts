import { groupsOf } from '@swimtrack/core/groups';
import { isSameMeet } from '@swimtrack/core/own-times/kept-swims';
import { writtenAs } from '@swimtrack/core/own-times/who-is-who';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useFoundSwimmers, type Found } from '@/parts/files/people';
import type { OpenedFile } from '@/resources/files';
import { useSavedProfiles, type SwimmerProfile } from '@/resources/swimmers';
import { withData, type Loadable } from '@/sync/loadable';
import { useToday } from '@/sync/today';
import { ageDateOf, entrantsOf, type Entrant, type FileResult } from './entrants';
import { offerFor, raceAtMeet, type Offer } from './offer';

export interface SwimmerOffer extends Offer {
  /** Who they are in the files. Empty where all that is offered is a withdrawal. */
  entrants: Entrant[];
}

export interface Review {
  offers: SwimmerOffer[];
  questions: Found<Entrant>[];
  /** Everyone whom no saved swimmer matches. */
  others: Entrant[];
  swimCount: number;
}

/** Gives a withdrawal for each of a swimmer's kept swims whose race, for their sex and age, is in one meet's results. */
function withdrawalFinder(entrants: readonly Entrant[]) {
  const keyOf = (swim: Parameters<typeof raceAtMeet>[0], sex: string | null) =>
    `${raceAtMeet(swim)} ${sex} ${swim.age}`;
  const races = new Map(
    entrants
      .filter(({ file }) => file.contents.meets.length === 1)
      .flatMap(({ swims, sex }) => swims.map((swim) => [keyOf(swim, sex), swim] as const)),
  );
  const made = new Map<string, FileResult>();
  return ({ swimmer, swims }: SwimmerProfile) =>
    swims.flatMap((swim) => {
      const rival = swim.file && races.get(keyOf(swim, swimmer.sex));
      if (!rival || !isSameMeet(rival, swim)) return [];
      const nothing = { timeCs: null, dq: false, place: null, splits: null, teamName: null };
      const withdrawal = made.get(swim.id) ?? { ...rival, ...nothing, id: randomUUID() };
      made.set(swim.id, withdrawal);
      return withdrawal;
    });
}

export function useReview(files: readonly OpenedFile[]): Loadable<Review> {
  const today = useToday();
  const entrants = useMemo(() => entrantsOf(files, today), [files, today]);
  const withdrawalsOf = useMemo(() => withdrawalFinder(entrants), [entrants]);
  const matches = useFoundSwimmers(entrants, ageDateOf);
  const [found, profiles] = [matches.data, useSavedProfiles().data];

  const review = useMemo((): Review | undefined => {
    if (!found || !profiles) return undefined;
    const idOf = ({ profile }: Found<Entrant>) => profile.swimmer.id;
    const bySwimmer = new Map(groupsOf(found, idOf).map((own) => [idOf(own[0]), own]));
    const position = new Map(entrants.map((entrant, at) => [entrant, at]));
    const offers = profiles.flatMap((profile) => {
      const own = bySwimmer.get(profile.swimmer.id) ?? [];
      const sure = own.flatMap(({ person, isSure }) => (isSure ? person : []));
      sure.sort((a, b) => Number(position.get(a)) - Number(position.get(b)));
      const withdrawals = sure.length === own.length ? withdrawalsOf(profile) : [];
      if (sure.length + withdrawals.length === 0) return [];
      return {
        ...offerFor(
          profile,
          sure.flatMap(({ swims }) => swims),
          withdrawals,
          today,
        ),
        entrants: sure,
      };
    });
    const near = found.filter(({ isSure }) => !isSure);
    const matched = new Set(found.map(({ person }) => person));
    return {
      offers,
      questions: groupsOf(near, (match) => idOf(match) + writtenAs(match.person)).map(([first]) => first),
      others: entrants.filter((entrant) => !matched.has(entrant)),
      swimCount: entrants.reduce((count, { swims }) => count + swims.length, 0),
    };
  }, [found, profiles, entrants, withdrawalsOf, today]);
  return withData([matches], review);
}
