import type { Course } from '@swimtrack/core/event';
import { useAtom } from 'jotai';
import { useMemo } from 'react';
import { preferenceAtom } from '@/sync/preference';
import type { RelayMember } from './member';

type Times = RelayMember['times'];
type TypedSwimmer = Omit<RelayMember, 'times'> & { timesByCourse: Partial<Record<Course, Times>> };

const typedAtom = preferenceAtom<TypedSwimmer[]>('relay-swimmers', []);

/** The swimmers typed into the relay builder, who stay on this device, with their times in one course. */
export function useTypedSwimmers(course: Course) {
  const [typed, setTyped] = useAtom(typedAtom);

  function save({ times, ...swimmer }: RelayMember) {
    const before = typed.find(({ id }) => id === swimmer.id);
    const after = { ...swimmer, timesByCourse: { ...before?.timesByCourse, [course]: times } };
    setTyped(before ? typed.map((each) => (each === before ? after : each)) : [...typed, after]);
  }

  const members = useMemo(
    () => typed.map(({ timesByCourse, ...swimmer }) => ({ ...swimmer, times: timesByCourse[course] ?? {} })),
    [typed, course],
  );
  return { members, save, remove: (id: string) => setTyped(typed.filter((each) => each.id !== id)) };
}
