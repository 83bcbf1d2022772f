import { bandIncludes, bandName, type AgeBand } from '@swimtrack/core/age-group';
import type { CutsPage } from '@swimtrack/core/own-cuts/grid';
import type { CutRow } from '@swimtrack/core/own-cuts/rows';
import { EVENT_SEXES, type EventSex } from '@swimtrack/core/sex';
import { levelsOf } from '@swimtrack/core/standards/levels';
import { bandsOf } from '@swimtrack/core/standards/sets';
import { SexChip } from '@/parts/race-chips';
import { plainChoices, SelectChip } from '@/ui/chip';
import { orAll } from '../table-choice';

export interface PageChoice {
  sex?: EventSex;
  band?: string;
  age?: number;
  level?: string;
}

export const choiceOfPage = (page: CutsPage): PageChoice => ({
  sex: page.sex,
  band: bandName(page),
  level: page.level,
});

/** The page that is asked for, or the nearest that the table has. */
export function nearestPage(rows: CutRow[], { sex, band, age, level }: PageChoice): CutsPage | undefined {
  const ofSex = orAll(rows, (row) => row.sex === (sex ?? 'F'));
  const fits = (each: AgeBand) =>
    band ? bandName(each) === band : age !== undefined && bandIncludes(each, age);
  const [shown] = orAll(bandsOf(ofSex), fits);
  const ofBand = ofSex.filter((row) => shown && bandName(row) === bandName(shown));
  const wanted = ofBand.some((row) => row.level === level) ? level : levelsOf(ofBand).at(-1);
  return ofBand.find((row) => row.level === wanted);
}

interface PageChipsProps {
  rows: CutRow[];
  page: CutsPage;
  onChange: (choice: PageChoice) => void;
}

export function PageChips({ rows, page, onChange }: PageChipsProps) {
  const choose = (change: PageChoice) => onChange({ ...choiceOfPage(page), ...change });
  const ofSex = rows.filter(({ sex }) => sex === page.sex);
  const levels = levelsOf(ofSex.filter((row) => bandName(row) === bandName(page)));
  return (
    <>
      <SexChip
        value={page.sex}
        among={EVENT_SEXES.filter((sex) => rows.some((row) => row.sex === sex))}
        age={page.ageMax}
        onChange={(sex) => choose({ sex })}
      />
      <SelectChip
        label="Age group"
        value={bandName(page)}
        options={plainChoices(bandsOf(ofSex).map(bandName))}
        onChange={(band) => choose({ band })}
      />
      {levels.join() !== 'Qualifying' && (
        <SelectChip
          label="Level"
          value={page.level}
          options={plainChoices(levels)}
          onChange={(level) => choose({ level })}
        />
      )}
    </>
  );
}
