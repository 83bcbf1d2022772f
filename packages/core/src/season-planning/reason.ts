import { bandName } from '../age-group.ts';
import { ageOn, formatAgeRange } from '../age.ts';
import { formatDate } from '../calendar.ts';
import type { Competitor, CutSwim } from '../standards/competitor.ts';
import type { Cut } from '../standards/cuts.ts';
import type { Standing } from '../swim.ts';
import { formatTime } from '../time.ts';
import { timeAtMeet, type TargetMeet } from './meet.ts';
import type { Doubt, Verdict, VerdictStatus } from './verdict.ts';

const STATUS_NAMES: Record<VerdictStatus, string> = {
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

const DOUBT_WORDS: Record<Doubt, string> = {
  'other-age': 'another age’s cut',
  'other-course': 'course not accepted',
  'age-unknown': 'age uncertain',
  'window-unknown': 'window unknown',
  unofficial: 'unofficial time',
  'from-file': 'from a results file',
  altitude: 'adjusted for altitude',
  'past-edition': 'an earlier year’s cuts',
  unconfirmed: 'unconfirmed cuts',
};

/** "0.31 to go". */
export const toGo = (gapCs: number): string => `${formatTime(gapCs)} to go`;

/** "Qualified", "0.31 to go" or "Time too old, 0.22 to go". A level that is no meet's cut is "Achieved". */
export function statusLine({ status, gapCs, cut, meet }: Verdict): string {
  if (status === 'qualified' && !meet.isMeet) return 'Achieved';
  if (status === 'cannot-tell' && gapCs !== null && gapCs <= 0 && cut.ageMax !== null) {
    return `Time met at age ${bandName(cut)}`;
  }
  if (status === 'not-yet') return gapCs === null ? 'No swim counts yet' : toGo(gapCs);
  const isShort = status !== 'cannot-tell' && gapCs !== null && gapCs > 0;
  return isShort ? `${STATUS_NAMES[status]}, ${toGo(gapCs)}` : STATUS_NAMES[status];
}

/** "unofficial time, unconfirmed cuts", or nothing. It leaves out a doubt that the status itself names. */
export const doubtLine = ({ doubts, status }: { doubts: readonly Doubt[]; status?: VerdictStatus }): string =>
  doubts.flatMap((doubt) => (doubt === status ? [] : DOUBT_WORDS[doubt])).join(', ');

/** Beside a time, where it came from. Nothing for an official one. */
export const sourceNote = ({ unofficial, file }: Pick<CutSwim, 'unofficial' | 'file'>): string =>
  file ? DOUBT_WORDS['from-file'] : unofficial ? 'unofficial' : '';

/** The status with its doubts, where there is room for one line only. */
export function verdictLine(verdict: Verdict): string {
  const doubts = doubtLine(verdict);
  return statusLine(verdict) + (doubts && ` (${doubts})`);
}

function swimPhrase(meet: TargetMeet, swim: Standing<CutSwim>): string {
  const timeCs = timeAtMeet(meet, swim);
  const facts = [
    timeCs !== swim.timeCs && `${formatTime(swim.timeCs)} adjusted for altitude`,
    swim.meetName,
    formatDate(swim.date),
    sourceNote(swim),
  ];
  return `${formatTime(timeCs)} ${swim.course} (${facts.filter(Boolean).join(', ')})`;
}

function cutPhrase(cut: Cut): string {
  const band =
    cut.ageMin === null && cut.ageMax === null
      ? ''
      : `${cut.ageMin === cut.ageMax ? 'age ' : ''}${bandName(cut)} `;
  const level = /^(Qualifying|Bonus|Provisional)$/.test(cut.level) ? cut.level.toLowerCase() : cut.level;
  return `the ${band}${level} time of ${formatTime(cut.timeCs)}`;
}

/** Says why an older table applies, when the swimmer ages up before the meet. */
function agePhrase({ cut, age, needs, meet }: Verdict, ageToday: number | null) {
  if (!age) return '';
  if (needs) return `, going by age ${age.min}`;
  const { from, to } = meet.ageDays;
  if (from !== to || ageToday === null || ageToday >= (cut.ageMin ?? 0)) return '';
  const day = from === meet.firstDay ? 'first day' : 'age-up date';
  return `, which applies at age ${formatAgeRange(age)} on the meet's ${day}, ${formatDate(from)}`;
}

const WHAT_TO_SUPPLY = { birthday: 'add the birthday', 'first-day': "add the meet's first day" };

/** One sentence with the swim and the rule. `birth` and `today` let it point out an age-up. */
export function reasonFor(verdict: Verdict, { birth }: Pick<Competitor, 'birth'>, today: string): string {
  const { meet, status, cut, bonusCut, swim, outside, gapCs, age, needs } = verdict;
  const { from, to } = meet.window;
  const ruleOf = (each: Cut) => cutPhrase(each) + agePhrase(verdict, birth && ageOn(birth.latest, today));
  const rule = ruleOf(cut);
  const gap = formatTime(Math.abs(gapCs ?? 0));

  if (status === 'cannot-tell') {
    const ages = age ? `, which could be ${formatAgeRange(age)}` : '';
    const time = swim ? swimPhrase(meet, swim) : 'a time';
    return `Whether ${time} gets in depends on the age at the meet${ages}: ${WHAT_TO_SUPPLY[needs ?? 'birthday']}.`;
  }
  if (outside && (status === 'too-old' || status === 'too-late')) {
    const why =
      status === 'too-old'
        ? `was swum before the window opened on ${formatDate(from ?? today)}`
        : `the window had closed by ${formatDate(to ?? today)}`;
    const inside = swim
      ? `the swim that counts, ${swimPhrase(meet, swim)}, is ${gap} short of ${formatTime(cut.timeCs)}`
      : 'no swim counts yet';
    return `${swimPhrase(meet, outside.swim)} meets ${ruleOf(outside.cut)}, but ${why}; ${inside}.`;
  }
  if (!swim) {
    return outside
      ? `No swim counts yet toward ${rule}: every one so far is outside the qualifying window.`
      : `There is no ${meet.courses.join(' or ')} time yet to set against ${rule}.`;
  }

  const time = swimPhrase(meet, swim);
  switch (status) {
    case 'qualified':
      return `${time} meets ${rule}, and was swum after the window opened on ${formatDate(from ?? swim.date)}.`;
    case 'window-unknown':
      return `${time} meets ${rule}, but ${from ? 'the day on which the window closes' : 'the qualifying window'} is unknown, so check that the date counts.`;
    case 'bonus':
      return `${time} meets ${cutPhrase(bonusCut ?? cut)}, which does not qualify on its own, and is ${gap} short of ${rule}.`;
    case 'too-fast':
      return `${time} is at or under ${formatTime(cut.ceilingCs ?? swim.timeCs)}, which bars this event at this meet.`;
    default:
      return `${time} is ${gap} short of ${rule}.`;
  }
}
