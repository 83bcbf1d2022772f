import type { PublicationSummary } from '@swimtrack/api/standards';
import { assumedAge } from '@swimtrack/core/age';
import { bandIncludes, bandName, compareBands } from '@swimtrack/core/age-group';
import type { Course } from '@swimtrack/core/event';
import { distanceFromHome, type Home } from '@swimtrack/core/season-planning/suggestions';
import type { EventSex } from '@swimtrack/core/sex';
import { lastYearOf, motivationalOn } from '@swimtrack/core/standards/editions';
import type { Publication, StandardSet, StandardType } from '@swimtrack/core/standards/publication';
import { router } from 'expo-router';
import { swimmerChoices } from '@/resources/swimmer-choices';
import { useSelectedSwimmer, type SwimmerProfile } from '@/resources/swimmers';

/** What the filters ask for. A publication may not have it, so the nearest table is shown. */
export interface TableChoice {
  publicationId?: string;
  course?: Course;
  sex?: EventSex;
  band?: string;
  /** Carries the band over to a publication with other bands. */
  age?: number;
}

const useChosen = swimmerChoices<TableChoice>('standards-table', ['sex', 'band', 'age']);

/** The remembered filters. Sex and age go back to the selected swimmer's when that swimmer changes. */
export function useTableChoice(profile: SwimmerProfile | undefined, today: string) {
  const [own, choose] = useChosen(profile?.swimmer.id);
  const choice: TableChoice = {
    sex: profile?.swimmer.sex,
    age: assumedAge(profile?.birth, today) ?? undefined,
    ...own,
    course: own.course ?? profile?.swims[0]?.course,
  };
  return [choice, choose] as const;
}

/** Goes back to the Standards tab's first screen, showing a publication. */
export function useOpenTable(): (publicationId: string) => void {
  const [, choose] = useChosen(useSelectedSwimmer()?.id);
  return (publicationId) => {
    choose({ publicationId });
    router.dismissTo('/standards');
  };
}

/** The filters that show a set. */
export const choiceOf = (set: Omit<StandardSet, 'id' | 'times'>, age: number | undefined): TableChoice => ({
  course: set.course,
  sex: set.sex,
  band: bandName(set),
  age: age !== undefined && bandIncludes(set, age) ? age : (set.ageMax ?? set.ageMin ?? age),
});

/** The wanted items, or all of them where none is. */
export const orAll = <Item>(all: Item[], wanted: (item: Item) => boolean) =>
  all.some(wanted) ? all.filter(wanted) : all;

const TYPICAL_AGE = 12;

export function nearestSet(
  { sets }: Publication,
  { sex = 'F', course = 'SCY', band, age = TYPICAL_AGE }: TableChoice,
) {
  const yearsOff = ({ ageMin, ageMax }: StandardSet) =>
    Math.max(0, (ageMin ?? 0) - age, age - (ageMax ?? Infinity));
  const ofSex = orAll(sets, (set) => set.sex === sex);
  const ofCourse = orAll(ofSex, (set) => set.course === course);
  return [...orAll(ofCourse, (set) => bandName(set) === band)].sort(
    (a, b) => yearsOff(a) - yearsOff(b) || compareBands(a, b),
  )[0];
}

export const seriesOf = ({ series, name, id, isOwn }: PublicationSummary): string =>
  isOwn ? id : (series ?? name);

/** The Type chip lists a space's own cuts together, whatever their type. */
export type ListedType = StandardType | 'own';

export const listedType = ({ type, isOwn }: PublicationSummary): ListedType => (isOwn ? 'own' : type);

export const newestFirst = (a: PublicationSummary, b: PublicationSummary): number =>
  (lastYearOf(b) ?? 0) - (lastYearOf(a) ?? 0);

/** One edition of each series of a type, to open first: the ladder's own, then those nearest to home. */
export function seriesOfType(catalogue: PublicationSummary[], type: ListedType, home: Home, today: string) {
  const ladder = motivationalOn(catalogue, today);
  const rank = (edition: PublicationSummary) =>
    edition === ladder ? -1 : (distanceFromHome(edition, home) ?? 3);
  const editions = catalogue
    .filter((each) => listedType(each) === type)
    .sort((a, b) => rank(a) - rank(b) || newestFirst(a, b));
  return editions
    .filter((edition) => edition === editions.find((each) => seriesOf(each) === seriesOf(edition)))
    .sort((a, b) => rank(a) - rank(b) || (a.shortName ?? a.name).localeCompare(b.shortName ?? b.name));
}
