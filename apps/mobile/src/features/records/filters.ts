import type { Course } from '@swimtrack/core/event';
import type { EventSex } from '@swimtrack/core/sex';
import { swimmerChoices } from '@/resources/swimmer-choices';
import { useSelectedSwimmer } from '@/resources/swimmers';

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

const useChosen = swimmerChoices<RecordFilters>('record-filters', ['sex', 'ages']);

/** The remembered choices. Sex and ages go back to the swimmer's own when another is selected. */
export function useRecordFilters(): [RecordFilters, (change: RecordFilters) => void] {
  const swimmer = useSelectedSwimmer();
  const [chosen, choose] = useChosen(swimmer?.id);
  return [{ ...chosen, sex: chosen.sex ?? swimmer?.sex }, choose];
}

/** The first wish that is on offer, or else the first offer. */
export const pick = <Value>(offers: readonly Value[], ...wishes: (Value | undefined)[]): Value | undefined =>
  wishes.find((wish) => wish !== undefined && offers.includes(wish)) ?? offers[0];

export const distinct = <Value>(values: readonly Value[]): Value[] => [...new Set(values)];
