import { assumedAge } from '@swimtrack/core/age';
import { individualEvents, pairedEvent, type Course } from '@swimtrack/core/event';
import type { Sex } from '@swimtrack/core/sex';
import { swimmerChoices } from '@/resources/swimmer-choices';
import { useProfile, useSelectedSwimmer } from '@/resources/swimmers';
import { useToday } from '@/sync/today';

interface Choices {
  event: string;
  course: Course;
  sex: Sex;
  age: number;
}

const DEFAULTS = { event: '100 FR', sex: 'F', age: 12 } as const;

const useChosen = swimmerChoices<Choices>('calculator-choices', ['sex', 'age']);

/**
 * The race that the calculators share. Sex and age are the selected swimmer's until they are changed, and
 * again when another swimmer is selected.
 */
export function useCalculatorChoices<C extends Course>(courses: readonly [C, ...C[]]) {
  const swimmer = useSelectedSwimmer();
  const [chosen, choose] = useChosen(swimmer?.id);
  const profile = useProfile(swimmer?.id).data;
  const today = useToday();

  const course = courses.find((each) => each === chosen.course) ?? courses[0];
  const event = pairedEvent(chosen.event ?? DEFAULTS.event, course);
  return {
    course,
    event: individualEvents(course).includes(event) ? event : DEFAULTS.event,
    sex: chosen.sex ?? swimmer?.sex ?? DEFAULTS.sex,
    age: chosen.age ?? assumedAge(profile?.birth, today) ?? DEFAULTS.age,
    profile,
    choose,
  };
}
