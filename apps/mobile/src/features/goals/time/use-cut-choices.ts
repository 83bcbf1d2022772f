import type { Course } from '@swimtrack/core/event';
import { cutsByEvent, type Cut } from '@swimtrack/core/standards/cuts';
import { ladderOn } from '@swimtrack/core/standards/ladder';
import { cutName, editionName, tableName } from '@swimtrack/core/standards/names';
import type { Publication } from '@swimtrack/core/standards/publication';
import { fitOf } from '@swimtrack/core/standards/set-check';
import { competitorOf, useMotivational, usePublicationsById, useSavedStandards } from '@/resources/standards';
import type { SwimmerProfile } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import type { Target } from './target';

export interface CutChoice extends Target {
  label: string;
  table: string;
}

/** The cuts still to get, nearest first: the swimmer's own ladder, and the saved sets that they have not outgrown. */
export function useCutChoices(
  profile: SwimmerProfile,
  race: { event: string; course: Course; timeCs: number },
): CutChoice[] {
  const { sex } = profile.swimmer;
  const today = useToday();
  const saved = useSavedStandards().data ?? [];
  const publications = usePublicationsById(saved.map(({ publicationId }) => publicationId)).data ?? [];
  const ladder = ladderOn(useMotivational().data ?? [], competitorOf(profile), race, today);

  const choices = new Map<string, CutChoice>();
  function offer(publication: Publication, cuts: readonly Cut[] = []) {
    for (const cut of cuts.filter(({ timeCs }) => timeCs < race.timeCs)) {
      choices.set(cut.setId + cut.level, {
        targetCs: cut.timeCs,
        standardRef: cut.setId,
        label: cutName(publication, cut.level),
        table: `${tableName({ ...cut, sex })} · ${editionName(publication)}`,
      });
    }
  }

  if (ladder) offer(ladder.publication, ladder.rungs);
  for (const publication of publications) {
    for (const set of publication.sets) {
      const isSaved = set.course === race.course && saved.some(({ id }) => id === set.id);
      const fit = fitOf(set, competitorOf(profile), today);
      if (isSaved && fit !== 'other-sex' && fit !== 'behind')
        offer(publication, cutsByEvent([set]).get(race.event));
    }
  }
  return [...choices.values()].sort((a, b) => b.targetCs - a.targetCs);
}
