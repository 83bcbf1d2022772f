import { COURSES, type Course } from '@swimtrack/core/event';
import { stands } from '@swimtrack/core/swim';
import { useAtom } from 'jotai';
import { preferenceAtom } from '@/sync/preference';
import type { SwimmerProfile } from '@/resources/swimmers';
import { Chip } from '@/ui/chip';
import { Row } from '@/ui/layout';

const courseAtom = preferenceAtom<Course | null>('bests-course', null);

/** The course whose bests are shown: the last one chosen, else the one last raced. Undefined with no times. */
export function useCourseChoice({ swims }: SwimmerProfile) {
  const [chosen, choose] = useAtom(courseAtom);
  const courses = COURSES.filter((course) => swims.some((swim) => swim.course === course && stands(swim)));
  return {
    courses,
    choose,
    course: chosen && courses.includes(chosen) ? chosen : swims.find(stands)?.course,
  };
}

export function CourseChips({ profile }: { profile: SwimmerProfile }) {
  const { courses, course, choose } = useCourseChoice(profile);
  return (
    <Row>
      {courses.map((each) => (
        <Chip key={each} label={each} selected={each === course} onPress={() => choose(each)} />
      ))}
    </Row>
  );
}
