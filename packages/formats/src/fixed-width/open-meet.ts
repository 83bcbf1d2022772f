import type { Course } from '@swimtrack/core/event';
import type { MeetResults } from '../batch.ts';
import { ReadError } from '../read-error.ts';

/** A meet while it is read. A file that names no course for the meet still names one for each swim. */
export type OpenMeet = Omit<MeetResults, 'course'> & { course: Course | undefined };

export function closeMeet(meet: OpenMeet): MeetResults {
  const course = meet.course ?? meet.entrants.find(({ swims }) => swims.length > 0)?.swims[0]?.course;
  if (!course) throw new ReadError('the file names no course, for the meet or for any swim');
  return { ...meet, course };
}
