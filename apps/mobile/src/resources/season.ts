import { assumedAge } from '@swimtrack/core/age';
import { chasesOf, type Chase } from '@swimtrack/core/season-planning/closest-cuts';
import { targetMeet } from '@swimtrack/core/season-planning/meet';
import { meetsOpenTo, suggestMeets, type Suggestion } from '@swimtrack/core/season-planning/suggestions';
import { motivationalOn } from '@swimtrack/core/standards/editions';
import { useMemo } from 'react';
import { withData, type Loadable } from '@/sync/loadable';
import { competitorOf, useMotivational, usePublications } from './standards';
import type { SwimmerProfile } from './swimmers';
import { useSavedPublications, useTargetMeets } from './target-meets';
import { useToday } from '@/sync/today';

/** Every cut that a swimmer may be chasing: on the ladder, at the meets ahead and in saved tables. */
export function useChases(profile: SwimmerProfile): Loadable<Chase[]> {
  const today = useToday();
  const editions = useMotivational();
  const meets = useTargetMeets().data;
  const { saved, publications } = useSavedPublications();
  const chases = useMemo(() => {
    const tables = (saved.data ?? []).flatMap(({ setId, publicationId }) => {
      const publication = publications.data?.find(({ id }) => id === publicationId);
      return publication?.type === 'motivational' ? { publication, setId } : [];
    });
    const ahead = (meets ?? []).filter(({ window }) => (window.to ?? today) >= today);
    return (
      editions.data &&
      chasesOf(
        { ladder: motivationalOn(editions.data, today), meets: ahead, saved: tables },
        competitorOf(profile),
        today,
      )
    );
  }, [editions.data, meets, saved.data, publications.data, profile, today]);
  return withData([editions], chases);
}

export function useSuggestions(profile: SwimmerProfile): Loadable<Suggestion[]> {
  const today = useToday();
  const age = assumedAge(profile.birth, today);
  const open = usePublications((catalogue) => meetsOpenTo(catalogue, profile.swimmer, age));
  const suggestions = useMemo(
    () =>
      open.data &&
      suggestMeets(
        open.data.map((each) => targetMeet(each, {}, today)),
        competitorOf(profile),
        profile.swimmer,
      ),
    [open.data, profile, today],
  );
  return withData([open], suggestions);
}
