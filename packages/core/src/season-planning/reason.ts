import { bandName } from '../age-group.ts';
import { ageOn, formatAgeRange } from '../age.ts';
import { formatDate } from '../calendar.ts';
import type { CutSwim } from '../standards/competitor.ts';
import type { Cut } from '../standards/cuts.ts';
import { surelyCounts } from '../standards/judge.ts';
import type { Standing } from '../swim.ts';
import { formatGap, formatTime } from '../time.ts';
import type { TargetMeet } from './meet.ts';
import type { Qualification, QualificationStatus } from './qualification.ts';

export const STATUS_NAMES: Record<QualificationStatus, string> = {
  qualified: 'Qualified',
  'window-unknown': 'Time met, window unknown',
  bonus: 'Bonus',
  'too-old': 'Time too old',
  'too-late': 'Swum too late',
  'too-fast': 'Too fast',
  'not-yet': 'Not yet',
  'no-time': 'No time',
  'cannot-tell': 'Cannot tell',
};

/** "Qualified", "Not yet +2.61" or "Time too old +0.22". The gap is to the qualifying time. */
export const statusLine = ({ status, gapCs }: Qualification): string =>
  status !== 'cannot-tell' && gapCs !== null && gapCs > 0
    ? `${STATUS_NAMES[status]} ${formatGap(gapCs)}`
    : STATUS_NAMES[status];

const swimPhrase = ({ timeCs, course, meetName, date, unofficial }: Standing<CutSwim>) =>
  `${formatTime(timeCs)} ${course} (${meetName ? `${meetName}, ` : ''}${formatDate(date)}${unofficial ? ', unofficial' : ''})`;

function cutPhrase(cut: Cut): string {
  const band = cut.ageMin === null && cut.ageMax === null ? '' : `${bandName(cut)} `;
  const level = /^(Qualifying|Bonus|Provisional)$/.test(cut.level) ? cut.level.toLowerCase() : cut.level;
  return `the ${band}${level} time of ${formatTime(cut.timeCs)}`;
}

/** Says why an older table applies, when the swimmer ages up before the meet. */
function agePhrase({ cut, age, needs }: Qualification, { firstDay }: TargetMeet, ageToday: number | null) {
  if (!age) return '';
  if (needs) return `, going by age ${age.min}`;
  const agesUp = firstDay && ageToday !== null && ageToday < (cut.ageMin ?? 0);
  return agesUp
    ? `, which applies at age ${formatAgeRange(age)} on the meet's first day, ${formatDate(firstDay)}`
    : '';
}

const WHAT_TO_SUPPLY = { birthday: 'add the birthday', 'first-day': "add the meet's first day" };

/** One sentence with the swim and the rule. `birth` and `today` let it point out an age-up. */
export function reasonFor(
  qualification: Qualification,
  meet: TargetMeet,
  { birth }: { birth: { latest: string } | null },
  today: string,
): string {
  const { status, cut, bonusCut, swim, counting, gapCs, age, needs } = qualification;
  const rule = cutPhrase(cut) + agePhrase(qualification, meet, birth && ageOn(birth.latest, today));
  if (!swim) return `There is no ${meet.courses.join(' or ')} time yet to set against ${rule}.`;

  const time = swimPhrase(swim);
  const gap = formatTime(gapCs ?? 0);
  const { from, to } = meet.window;
  const fallback = counting
    ? `the best inside it, ${formatTime(counting.timeCs)}, is ${gap} short`
    : 'there is no swim inside it';
  switch (status) {
    case 'qualified':
      return `${time} meets ${rule}, and was swum after the window opened on ${formatDate(from ?? swim.date)}.`;
    case 'window-unknown':
      return `${time} meets ${rule}, but ${from ? 'the day on which the window closes' : 'the qualifying window'} is unknown, so check that the date counts.`;
    case 'bonus':
      return `${time} meets ${cutPhrase(bonusCut ?? cut)}${surelyCounts(swim.date, meet.window) ? '' : ' (window unknown)'}, which does not qualify on its own, and is ${gap} short of ${rule}.`;
    case 'too-old':
      return `${time} meets ${rule}, but was swum before the window opened on ${formatDate(from ?? swim.date)}; ${fallback}.`;
    case 'too-late':
      return `${time} meets ${rule}, but the window had closed by ${formatDate(to ?? swim.date)}; ${fallback}.`;
    case 'too-fast':
      return `${time} is at or under ${formatTime(cut.ceilingCs ?? swim.timeCs)}, which bars this event at this meet.`;
    case 'cannot-tell':
      return `Whether ${time} gets in depends on the age on the meet's first day${age ? `, which could be ${formatAgeRange(age)}` : ''}: ${WHAT_TO_SUPPLY[needs ?? 'birthday']}.`;
    default:
      return `${time} is ${gap} short of ${rule}.`;
  }
}
