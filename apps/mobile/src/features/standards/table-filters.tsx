import type { PublicationSummary } from '@swimtrack/api/standards';
import { bandName, compareBands } from '@swimtrack/core/age-group';
import { COURSES } from '@swimtrack/core/event';
import type { Home } from '@swimtrack/core/season-planning/suggestions';
import { EVENT_SEXES } from '@swimtrack/core/sex';
import { isLadderEdition } from '@swimtrack/core/standards/editions';
import { STANDARD_TYPES, type Publication, type StandardSet } from '@swimtrack/core/standards/publication';
import { useToday } from '@/sync/today';
import { SelectChip } from '@/ui/chip';
import { CourseChip, SexChip } from '@/parts/race-chips';
import {
  choiceOf,
  listedType,
  newestFirst,
  seriesOf,
  seriesOfType,
  type ListedType,
  type TableChoice,
} from './table-choice';

const TYPE_NAMES: Record<ListedType, string> = {
  own: 'Your own',
  motivational: 'Motivational',
  national: 'National',
  zone: 'Zone',
  lsc: 'LSC',
  championship: 'Championship',
};

interface EditionFilterProps {
  catalogue: PublicationSummary[];
  shown: PublicationSummary;
  home: Home;
  onChange: (change: TableChoice) => void;
}

export function EditionFilters({ catalogue, shown, home, onChange }: EditionFilterProps) {
  const today = useToday();
  const series = seriesOfType(catalogue, listedType(shown), home, today);
  const editions = catalogue.filter((each) => each.type === shown.type && seriesOf(each) === seriesOf(shown));
  const types = (['own', ...STANDARD_TYPES] as const).filter((type) =>
    catalogue.some((each) => listedType(each) === type),
  );
  const open = (publicationId: string | undefined) => onChange({ publicationId });
  return (
    <>
      <SelectChip
        label="Type"
        value={listedType(shown)}
        options={types.map((value) => ({ value, label: TYPE_NAMES[value] }))}
        onChange={(type) => open(seriesOfType(catalogue, type, home, today)[0]?.id)}
      />
      <SelectChip
        label="Standard"
        value={series.find((each) => seriesOf(each) === seriesOf(shown))?.id}
        options={series.map((each) => ({
          value: each.id,
          label: isLadderEdition(each) ? 'Age groups' : (each.shortName ?? each.name),
          detail: each.shortName ? each.name : each.season,
        }))}
        onChange={open}
      />
      {!shown.isOwn && (
        <SelectChip
          label="Season"
          value={shown.id}
          options={editions
            .sort(newestFirst)
            .map(({ id, season, name }) => ({ value: id, label: season ?? 'Undated', detail: name }))}
          onChange={open}
        />
      )}
    </>
  );
}

interface SetFilterProps {
  publication: Publication;
  set: StandardSet;
  age: number | undefined;
  onChange: (change: TableChoice) => void;
}

export function SetFilters({ publication: { sets }, set, age, onChange }: SetFilterProps) {
  const ofSex = sets.filter(({ sex }) => sex === set.sex);
  const bands = ofSex.filter(({ course }) => course === set.course).sort(compareBands);
  const sexes = EVENT_SEXES.filter((sex) => sets.some((each) => each.sex === sex));
  return (
    <>
      <SexChip value={set.sex} among={sexes} age={set.ageMax} onChange={(sex) => onChange({ sex })} />
      <SelectChip
        label="Age group"
        value={set.id}
        options={bands.map((band) => ({ value: band.id, label: bandName(band) }))}
        onChange={(id) => onChange(choiceOf(bands.find((band) => band.id === id) ?? set, age))}
      />
      <CourseChip
        value={set.course}
        among={COURSES.filter((course) => ofSex.some((each) => each.course === course))}
        onChange={(course) => onChange({ course })}
      />
    </>
  );
}
