import type { Course } from '@swimtrack/core/event';
import { useMemo } from 'react';
import { useRelaySwimmers } from '@/resources/relay-swimmers';
import type { RelayMember } from './member';

/** The swimmers typed into the relay builder, with their times in one course. */
export function useTypedSwimmers(course: Course) {
  const { typed, add, edit, remove } = useRelaySwimmers();
  const find = (wanted: string) => typed.find(({ id }) => id === wanted);

  function save({ id, name, sex, age, times }: RelayMember) {
    const before = find(id);
    const after = { id, name, sex, age, timesByCourse: { ...before?.timesByCourse, [course]: times } };
    void (before ? edit(before, after) : add(after));
  }

  function removeById(id: string) {
    const swimmer = find(id);
    if (swimmer) void remove(swimmer);
  }

  const members = useMemo(
    (): RelayMember[] =>
      typed.map(({ timesByCourse, ...swimmer }) => ({
        ...swimmer,
        ageAssumed: false,
        times: timesByCourse[course] ?? {},
      })),
    [typed, course],
  );
  return { members, save, remove: removeById };
}
