import type { RecordList } from '@swimtrack/api/records';
import { assumedAge } from '@swimtrack/core/age';
import { recordApplies, type Chaser } from '@swimtrack/core/records/chase';
import type { RecordScope } from '@swimtrack/core/records/record';
import { bestSwim } from '@swimtrack/core/swim';
import { useProfile, useSelectedSwimmer } from '@/resources/swimmers';
import { useToday } from '@/sync/today';

export interface ChasingSwim {
  name: string;
  timeCs: number;
}

export interface SelectedChaser extends Chaser {
  id: string;
  /** Their best in a record's event, if the record applies to them. */
  bestAgainst: (record: RecordScope, list: RecordList) => ChasingSwim | undefined;
}

/** The selected swimmer.  */
export function useChaser(): SelectedChaser | undefined {
  const swimmer = useSelectedSwimmer();
  const profile = useProfile(swimmer?.id).data;
  const today = useToday();
  if (!swimmer) return undefined;
  const { id, name, sex, lsc, zone } = swimmer;
  const chaser = { id, sex, lsc, zone, age: assumedAge(profile?.birth, today) };
  return {
    ...chaser,
    bestAgainst(record, list) {
      const best = bestSwim(profile?.swims ?? [], record.event, record.course);
      return best && recordApplies(record, list, chaser)
        ? { name: best.unofficial ? `${name} (unofficial)` : name, timeCs: best.timeCs }
        : undefined;
    },
  };
}
