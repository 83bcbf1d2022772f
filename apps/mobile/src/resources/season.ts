import { assumedAge } from '@swimtrack/core/age';
import { chasesOf, closestCuts, type CutSources } from '@swimtrack/core/season-planning/closest-cuts';
import { firstToChase, meetsAheadOf } from '@swimtrack/core/season-planning/glance';
import { isOver, targetMeet } from '@swimtrack/core/season-planning/meet';
import { meetsOpenTo, suggestMeets, type MeetStanding } from '@swimtrack/core/season-planning/suggestions';
import { motivationalOn } from '@swimtrack/core/standards/editions';
import { ladderOn } from '@swimtrack/core/standards/ladder';
import { remember } from '@swimtrack/core/standards/remember';
import { personalBests } from '@swimtrack/core/swim';
import { useMemo } from 'react';
import { withData, type Loadable } from '@/sync/loadable';
import { oneCopy } from '@/sync/one-copy';
import { useToday } from '@/sync/today';
import { competitorOf, useMotivational, usePublications } from './standards';
import type { SwimmerProfile } from './swimmers';
import { useSavedPublications, useTargetMeets, type PlannedMeet } from './target-meets';

/** What every swimmer of the space is measured against today. */
export interface SeasonSources extends CutSources {
  meets: PlannedMeet[];
  today: string;
}

const shared = oneCopy<SeasonSources>();

/** What cannot be loaded is left out, beside its error, so that times still show. */
export function useSeasonSources(): Loadable<SeasonSources> {
  const today = useToday();
  const editions = useMotivational();
  const meets = useTargetMeets();
  const { saved, publications } = useSavedPublications();
  const missing = [editions, meets].filter(({ data }) => !data);
  const isSettled = missing.every(({ error }) => error);
  const sources = useMemo(() => {
    if (!isSettled) return undefined;
    const tables = (saved.data ?? []).flatMap(({ setId, publicationId }) => {
      const publication = publications.data?.find(({ id }) => id === publicationId);
      return publication?.type === 'motivational' ? { publication, setId } : [];
    });
    const ladder = motivationalOn(editions.data ?? [], today);
    return shared({ ladder, meets: meets.data ?? [], saved: tables, today });
  }, [isSettled, editions.data, meets.data, saved.data, publications.data, today]);
  return withData(editions.data ? [meets] : [editions, meets], sources);
}

function workOutSeason(profile: SwimmerProfile, sources: SeasonSources) {
  const { ladder, meets, today } = sources;
  const swimmer = competitorOf(profile);
  const ahead = meetsAheadOf(meets, swimmer, today);
  const stillOpen = meets.filter((meet) => !isOver(meet, today) && (meet.window.to ?? today) >= today);
  const chases = chasesOf({ ...sources, meets: stillOpen }, swimmer, today);
  return {
    sources,
    /** The first is the season's headline. */
    ahead,
    chases,
    closest: firstToChase(closestCuts(chases, swimmer, today), swimmer, ahead[0]?.meet),
    bests: personalBests(profile.swims).map((best) => ({
      best,
      ladder: ladder && ladderOn([ladder], swimmer, best, today),
    })),
  };
}

export type Season = ReturnType<typeof workOutSeason>;

const seasonsAgainst = remember((sources: SeasonSources) =>
  remember((profile: SwimmerProfile) => workOutSeason(profile, sources)),
);

/** Where a swimmer stands. It is worked out once for their data, whichever screen asks first. */
export const seasonOf = (profile: SwimmerProfile, sources: SeasonSources): Season =>
  seasonsAgainst(sources)(profile);

export function useSeason(profile: SwimmerProfile): Loadable<Season> {
  const sources = useSeasonSources();
  return withData([sources], sources.data && seasonOf(profile, sources.data));
}

export function useSuggestions(profile: SwimmerProfile): Loadable<MeetStanding[]> {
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
