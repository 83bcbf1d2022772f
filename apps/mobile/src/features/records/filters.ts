import type { Course } from '@swimtrack/core/event';
import type { EventSex } from '@swimtrack/core/sex';
import { useAtom } from 'jotai';
import { preferenceAtom } from '@/data/preference';
import { useSelectedSwimmer } from '@/data/swimmers';

export interface RecordFilters {
  course?: Course;
  sex?: EventSex;
  /** The name of an age band. */
  ages?: string;
  event?: string;
  comparedIds?: string[];
  /** Leads the lists that are compared until some are picked. */
  firstComparedId?: string;
  performerListId?: string;
}

const filtersAtom = preferenceAtom<RecordFilters & { swimmerId?: string }>('record-filters', {});

/** The remembered choices. Sex and ages go back to the swimmer's own when another is selected. */
export function useRecordFilters(): [RecordFilters, (change: RecordFilters) => void] {
  const [{ swimmerId, ...stored }, store] = useAtom(filtersAtom);
  const [swimmer] = useSelectedSwimmer();
  const chosen = swimmerId === swimmer?.id ? stored : { ...stored, sex: undefined, ages: undefined };
  const filters = { ...chosen, sex: chosen.sex ?? swimmer?.sex };
  return [filters, (change) => store({ ...chosen, ...change, swimmerId: swimmer?.id })];
}

/** The first wish that is on offer, or else the first offer. */
export const pick = <Value>(offers: readonly Value[], ...wishes: (Value | undefined)[]): Value | undefined =>
  wishes.find((wish) => wish !== undefined && offers.includes(wish)) ?? offers[0];

export const distinct = <Value>(values: readonly Value[]): Value[] => [...new Set(values)];
