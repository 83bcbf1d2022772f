import { bandName, compareBands, type AgeBand } from '../age-group.ts';
import { compareDates } from '../calendar.ts';
import { compareRaces, type Race } from '../event.ts';
import type { EventSex } from '../sex.ts';

/** A time that may be a team record. */
export interface TeamMark extends Race {
  sex: EventSex;
  /** The swimmer's age at the swim lies in here. Open, where nothing is known of it. */
  ages: AgeBand;
  timeCs: number;
  date: string | null;
  holderId: string;
}

export interface TeamRecordOf<Mark> extends Race {
  sex: EventSex;
  band: AgeBand;
  timeCs: number;
  /** More than one in a tie, earliest first. */
  holders: [Mark, ...Mark[]];
}

export const liesIn = (ages: AgeBand, band: AgeBand): boolean =>
  (ages.ageMin ?? 0) >= (band.ageMin ?? 0) && (ages.ageMax ?? Infinity) <= (band.ageMax ?? Infinity);

export const recordKey = ({ course, sex, event }: Race & { sex: EventSex }, band: AgeBand): string =>
  `${course} ${sex} ${bandName(band)} ${event}`;

/**
 * A team record is the fastest time by someone who was certainly in its age band. Equal times share it, and a
 * swimmer who equals their own record holds it from the first swim.
 */
export function teamRecords<Mark extends TeamMark>(
  marks: readonly Mark[],
  bands: readonly AgeBand[],
): TeamRecordOf<Mark>[] {
  const records = new Map<string, TeamRecordOf<Mark>>();
  for (const mark of [...marks].sort((a, b) => compareDates(a.date ?? '', b.date ?? ''))) {
    const { course, sex, event, timeCs } = mark;
    for (const band of bands.filter((each) => liesIn(mark.ages, each))) {
      const key = recordKey(mark, band);
      const record = records.get(key);
      if (!record || timeCs < record.timeCs) {
        records.set(key, { course, sex, band, event, timeCs, holders: [mark] });
      } else if (
        timeCs === record.timeCs &&
        record.holders.every(({ holderId }) => holderId !== mark.holderId)
      ) {
        record.holders.push(mark);
      }
    }
  }
  return [...records.values()].sort((a, b) => compareBands(a.band, b.band) || compareRaces(a, b));
}
