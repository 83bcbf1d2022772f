import type { Course } from '@swimtrack/core/event';
import { canBeGoal } from '@swimtrack/core/goals/goal-cut';
import { meetOfTable } from '@swimtrack/core/season-planning/meet';
import { verdictOnCut } from '@swimtrack/core/season-planning/verdict';
import { cutsOfSet, type Cut } from '@swimtrack/core/standards/cuts';
import { ladderOn } from '@swimtrack/core/standards/ladder';
import { editionName, tableName } from '@swimtrack/core/standards/names';
import type { Publication } from '@swimtrack/core/standards/publication';
import { targetOfCut, type Target } from '@/resources/goals';
import { useMeetPlans } from '@/resources/target-meets';
import { competitorOf, useMotivational, usePublicationsById, useSavedStandards } from '@/resources/standards';
import type { SwimmerProfile } from '@/resources/swimmers';
import { useToday } from '@/sync/today';

export interface CutChoice extends Target {
  table: string;
}

/** The cuts still to get, nearest first: the swimmer's own ladder, and the saved sets that they have not outgrown. */
export function useCutChoices(
  profile: SwimmerProfile,
  race: { event: string; course: Course; timeCs: number },
): CutChoice[] {
  const { sex } = profile.swimmer;
  const swimmer = competitorOf(profile);
  const today = useToday();
  const plans = useMeetPlans().data ?? [];
  const saved = useSavedStandards().data ?? [];
  const publications = usePublicationsById(saved.map(({ publicationId }) => publicationId)).data ?? [];
  const ladder = ladderOn(useMotivational().data ?? [], swimmer, race, today);

  const choices = new Map<string, CutChoice>();
  function offer(publication: Publication, cuts: readonly Cut[] = []) {
    const meet = meetOfTable(publication, plans, today);
    for (const cut of cuts) {
      if (cut.timeCs >= race.timeCs || !canBeGoal(verdictOnCut(meet, swimmer, cut), swimmer, today)) continue;
      choices.set(cut.setId + cut.level, {
        ...targetOfCut({ meet, cut }),
        table: `${tableName({ ...cut, sex })} · ${editionName(publication)}`,
      });
    }
  }

  if (ladder) offer(ladder.publication, ladder.rungs);
  for (const publication of publications) {
    for (const set of publication.sets) {
      const isSaved = set.course === race.course && saved.some(({ id }) => id === set.id);
      if (isSaved && set.sex === sex) offer(publication, cutsOfSet(publication, set).get(race.event));
    }
  }
  return [...choices.values()].sort((a, b) => b.targetCs - a.targetCs);
}
