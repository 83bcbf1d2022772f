import { imxGoals, timeGoals, type TimeGoalInput } from '@swimtrack/api/goals';
import { atom } from 'jotai';
import { useCollection } from '@/sync/collection';
import { allOf } from '@/sync/loadable';

export const useStoredGoals = () =>
  allOf({ time: useCollection(timeGoals.list), imx: useCollection(imxGoals.list) });

/** A cut that was tapped to become a goal. It is not in the link, so that opening a link never saves anything. */
export const tappedCutAtom = atom<TimeGoalInput | null>(null);
