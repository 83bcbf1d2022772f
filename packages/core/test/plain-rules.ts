import * as fc from 'fast-check';
import { ageOn, birthWindow } from '../src/age.ts';
import { addDays } from '../src/calendar.ts';
import { COURSES } from '../src/event.ts';
import { publicationOf } from './standards.ts';

// The rules of docs/rules/cuts.md, stated slowly and with none of the code that they check.

export const EVENT = '200 FR';
const FIRST_DAY = '2027-03-01';
const [OPENS, CLOSES] = ['2026-06-01', '2027-02-20'];

const levels = (qualifying, bonus, ceiling) => ({
  [EVENT]: { Bonus: bonus, Qualifying: qualifying, ceiling },
});

export const STATE = publicationOf(
  { id: 'state', name: 'State' },
  {
    'SCY F 11-12': { [EVENT]: { Qualifying: '2:10.00', ceiling: '1:58.00' } },
    'SCY F 11-14': levels('2:05.00', '2:12.00'),
    'LCM F 11-12': { [EVENT]: { Qualifying: '2:12.00', ceiling: '1:58.00' } },
    'LCM F 11-14': levels('2:07.00', '2:14.00'),
  },
);

const anySwim = fc.record({
  event: fc.constant(EVENT),
  course: fc.constantFrom('SCY', 'SCY', 'LCM', 'LCM', 'SCM'),
  timeCs: fc.oneof(
    { weight: 1, arbitrary: fc.constantFrom(11800, 11801) },
    { weight: 6, arbitrary: fc.constantFrom(12500, 12501, 12620, 12700, 13000, 13001, 13120, 13200, 13400) },
    { weight: 6, arbitrary: fc.integer({ min: 12400, max: 14000 }) },
  ),
  date: fc.constantFrom(addDays(OPENS, -1), OPENS, '2026-11-14', CLOSES, addDays(CLOSES, 1)),
  dq: fc.constantFrom(false, false, false, true),
  unofficial: fc.boolean(),
  altitudeFeet: fc.constantFrom(null, null, 2999, 3000, 5280),
});

export const anyLegalSwim = anySwim.map((swim) => ({ ...swim, dq: false }));

/** Turning 13 or 15 on or beside the first day, known only by her year, or of no known age. */
const anyBirth = fc.oneof(
  fc
    .constantFrom('2014-02-28', '2014-03-01', '2014-03-02', '2012-03-01', '2012-03-02')
    .map((birthDate) => birthWindow({ birthDate })),
  fc.constantFrom(birthWindow({ birthYear: 2014 }), birthWindow({ birthYear: 2012 }), null),
);

export const anySwimmer = fc.record({
  sex: fc.constant('F'),
  birth: anyBirth,
  swims: fc
    .tuple(fc.array(anySwim, { maxLength: 5 }), fc.boolean())
    // A typed twin of the first swim.
    .map(([swims, hasTwin]) => (hasTwin && swims[0] ? [{ ...swims[0], unofficial: true }, ...swims] : swims)),
});

export const anyPlan = fc.record({
  id: fc.constant('plan'),
  publicationId: fc.constant('state'),
  firstDay: fc.constant(FIRST_DAY),
  ageDate: fc.constantFrom(null, null, '2026-12-31'),
  windowFrom: fc.constantFrom(OPENS, OPENS, null),
  windowTo: fc.constant(CLOSES),
  courses: fc.shuffledSubarray(['SCY', 'LCM'], { minLength: 1 }),
  ignoresAltitude: fc.boolean(),
});

export const plainTime = (plan, { timeCs, altitudeFeet }) =>
  timeCs - (plan.ignoresAltitude || altitudeFeet < 3000 ? 0 : altitudeFeet <= 4250 ? 50 : 120);

export const plainCounts = (plan, { dq, date }) =>
  !dq && date >= (plan.windowFrom ?? '') && date <= plan.windowTo;

function plainCut(age, course, level) {
  const [narrowest] = STATE.sets
    .filter((set) => set.course === course && set.ageMin <= age && age <= set.ageMax)
    .sort((a, b) => a.ageMax - a.ageMin - (b.ageMax - b.ageMin))
    .flatMap(({ times }) => times.filter((time) => time.level === level));
  return narrowest;
}

function plainStatusAt(plan, swims, age) {
  if (!COURSES.some((course) => plainCut(age, course, 'Qualifying'))) return null;
  const legal = swims.filter(({ dq }) => !dq);
  const accepted = legal.filter(({ course }) => plan.courses.includes(course));
  const meets = (level) => (swim) => plainTime(plan, swim) <= plainCut(age, swim.course, level).timeCs;
  const counts = (swim) => plainCounts(plan, swim);
  const bars = (swim) => swim.timeCs <= plainCut(age, swim.course, 'Qualifying')?.ceilingCs;

  if (legal.filter(counts).some(bars)) return 'too-fast';
  if (accepted.filter(counts).some(meets('Qualifying')))
    return plan.windowFrom ? 'qualified' : 'window-unknown';
  if (accepted.filter(counts).some(meets('Bonus'))) return 'bonus';
  if (accepted.filter(({ date }) => date < plan.windowFrom).some(meets('Qualifying'))) return 'too-old';
  if (accepted.some(meets('Qualifying'))) return 'too-late';
  return accepted.length > 0 ? 'not-yet' : 'no-time';
}

/** Null where the meet has no cut for any age that the swimmer could be. */
export function plainStatus(plan, { birth, swims }) {
  const day = plan.ageDate ?? plan.firstDay;
  const ages = birth
    ? [ageOn(birth.latest, day), ageOn(birth.earliest, day)]
    : Array.from({ length: 30 }, (_, age) => age);
  const statuses = ages.map((age) => plainStatusAt(plan, swims, age));
  const getsSomewhere = (status) => ['too-fast', 'qualified', 'window-unknown', 'bonus'].includes(status);
  if (statuses.some(getsSomewhere) && new Set(statuses).size > 1) return 'cannot-tell';
  return statuses.find(Boolean) ?? null;
}
