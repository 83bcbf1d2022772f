export const COURSES = ['SCY', 'SCM', 'LCM'] as const;
export type Course = (typeof COURSES)[number];

/** As meet programs and heat sheets mark a time. */
export const COURSE_LETTERS: Record<Course, string> = { SCY: 'Y', SCM: 'S', LCM: 'L' };

export const courseOfLetter = (letter: string | undefined): Course | null =>
  COURSES.find((course) => COURSE_LETTERS[course] === letter) ?? null;

export const STROKES = ['FR', 'BK', 'BR', 'FL', 'IM', 'FR-R', 'MED-R'] as const;
export type Stroke = (typeof STROKES)[number];

/** An event is its distance and stroke, such as "100 FR". A relay is named by its total distance. */
export const EVENT_PATTERN = new RegExp(`^[1-9]\\d{1,4} (?:${STROKES.join('|')})$`);

const STROKE_NAMES: Record<Stroke, string> = {
  FR: 'Free',
  BK: 'Back',
  BR: 'Breast',
  FL: 'Fly',
  IM: 'IM',
  'FR-R': 'Free Relay',
  'MED-R': 'Medley Relay',
};

export const distanceOf = (event: string): number => parseInt(event, 10);
export const strokeOf = (event: string): Stroke => event.slice(event.indexOf(' ') + 1) as Stroke;
export const isRelay = (event: string): boolean => event.endsWith('-R');

/** "100 FR" is "100 Free". */
export const eventName = (event: string): string => `${distanceOf(event)} ${STROKE_NAMES[strokeOf(event)]}`;

/** Programme order: by stroke, then distance, with relays last. */
export const compareEvents = (a: string, b: string): number =>
  STROKES.indexOf(strokeOf(a)) - STROKES.indexOf(strokeOf(b)) || distanceOf(a) - distanceOf(b);

export interface Race {
  event: string;
  course: Course;
}

export const compareCourses = (a: Course, b: Course): number => COURSES.indexOf(a) - COURSES.indexOf(b);

/** By course, and then in programme order. */
export const compareRaces = (a: Race, b: Race): number =>
  compareCourses(a.course, b.course) || compareEvents(a.event, b.event);

export const poolLength = (course: Course): number => (course === 'LCM' ? 50 : 25);
export const lengthsIn = (event: string, course: Course): number => distanceOf(event) / poolLength(course);

/** Each stroke takes a whole length, so a 50-meter pool has no 25s and no 100 IM. */
export const isSwumIn = (event: string, course: Course): boolean =>
  lengthsIn(event, course) >= (strokeOf(event) === 'IM' || isRelay(event) ? 4 : 1);

const DISTANCE_FREESTYLE = [
  { yards: '500 FR', metres: '400 FR' },
  { yards: '1000 FR', metres: '800 FR' },
  { yards: '1650 FR', metres: '1500 FR' },
];

/** The event as it is raced in another course: 500 FR in yards is 400 FR in metres. */
export function pairedEvent(event: string, course: Course): string {
  const pair = DISTANCE_FREESTYLE.find(({ yards, metres }) => event === yards || event === metres);
  return pair?.[course === 'SCY' ? 'yards' : 'metres'] ?? event;
}

const YARDS_PROGRAMME = [
  ...[50, 100, 200, 500, 1000, 1650].map((distance) => `${distance} FR`),
  ...['BK', 'BR', 'FL'].flatMap((stroke) => [50, 100, 200].map((distance) => `${distance} ${stroke}`)),
  ...[100, 200, 400].map((distance) => `${distance} IM`),
];

/** The individual events that USA Swimming recognises in a course, in programme order. */
export const individualEvents = (course: Course): string[] =>
  YARDS_PROGRAMME.filter((event) => isSwumIn(event, course)).map((event) => pairedEvent(event, course));
