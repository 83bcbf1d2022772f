import { isTyped, type AccountSwim } from '@swimtrack/api/account-swims';
import { bandName } from '@swimtrack/core/age-group';
import type { ClubSwim, ClubSwimmer } from '@swimtrack/core/club/club';
import {
  largestDrops,
  tallyOf,
  type BrokenRecord,
  type SwimmerReport,
  type Tally,
} from '@swimtrack/core/club/meet-report';
import { groupOf, trainingGroups } from '@swimtrack/core/club/training-groups';
import { eventName } from '@swimtrack/core/event';
import { groupsOf } from '@swimtrack/core/groups';
import type { HeldCut } from '@swimtrack/core/news/held-cuts';
import { cutDoubts, cutNames } from '@swimtrack/core/news/wording';
import { countOf } from '@swimtrack/core/numbers';
import { doubtLine } from '@swimtrack/core/season-planning/reason';
import { doubtsOfAll } from '@swimtrack/core/season-planning/verdict';
import { formatTime } from '@swimtrack/core/time';
import { goalFigures, goalTitle } from '@/parts/goal-wording';
import { raceName } from '@/parts/race-name';
import { groupName } from '@/parts/swimmers/group-name';
import type { TrackedGoal } from '@/resources/tracked-goals';
import { joinFacts } from '@/ui/wording';

export interface ReportRow {
  swimmerId: string;
  name: string;
  what: string;
  figure: string;
}

export interface ReportSection {
  title: string;
  note?: string;
  /** Short enough to open a whole team's PDF. */
  isHighlight?: boolean;
  rows: ReportRow[];
}

/** A report in words, which the screen and the PDF both show. */
export interface Report {
  tally: Tally;
  sections: ReportSection[];
}

type Reports = SwimmerReport<TrackedGoal>[];

const DROPS_LISTED = 10;

const who = ({ id, name }: ClubSwimmer) => ({ swimmerId: id, name });
const byName = (a: ReportRow, b: ReportRow) => (a.name < b.name ? -1 : Number(a.name > b.name));
const typedMark = (swim: ClubSwim | null) => swim && isTyped(swim as AccountSwim) && 'typed in';

/** A doubt that every cut has is said once, above the list. */
function sharingDoubts(all: HeldCut[]) {
  const shared = doubtsOfAll(all).filter(
    (doubt) => doubt !== 'altitude' && all.every((cut) => cut.doubts.includes(doubt)),
  );
  return {
    note: shared.length > 0 ? `All of these: ${doubtLine({ doubts: shared })}.` : undefined,
    ownOf: (cuts: HeldCut[]) =>
      cutDoubts(
        cuts.map((cut) => ({ ...cut, doubts: cut.doubts.filter((doubt) => !shared.includes(doubt)) })),
      ),
  };
}

function records(reports: Reports, broken: BrokenRecord[]): ReportSection {
  const ids = new Set(reports.map(({ swimmer }) => swimmer.id));
  const held = broken.flatMap(({ record, was }) =>
    record.holders.filter(({ holderId }) => ids.has(holderId)).map((mark) => ({ mark, record, was })),
  );
  const rows = groupsOf(held, ({ mark }) => mark).map((bands) => {
    const [{ mark }] = bands;
    const beaten = groupsOf(bands, ({ was }) => was.holders[0]).map((same) => {
      const [{ holder, date, timeCs }] = same[0].was.holders;
      const [youngest = '', ...wider] = same.map(({ record }) => bandName(record.band));
      const whose = date ? `${holder}, ${date.slice(0, 4)}` : holder;
      return `${[groupName(mark.sex, youngest), ...wider].join(' and ')}, was ${formatTime(timeCs)} (${whose})`;
    });
    const what = joinFacts(raceName(mark), ...beaten, typedMark(mark.swim));
    return { swimmerId: mark.holderId, name: mark.holder, what, figure: formatTime(mark.timeCs) };
  });
  const note = held.every(({ was }) => was.holders[0].swim)
    ? 'The old times are the fastest among the results in this app.'
    : undefined;
  return { title: 'Team records broken', isHighlight: true, note, rows };
}

function qualifiers(reports: Reports): ReportSection {
  const { note, ownOf } = sharingDoubts(reports.flatMap(({ qualified }) => qualified.flat()));
  const rows = reports.flatMap(({ swimmer, qualified }) =>
    qualified.map((cuts) => ({
      ...who(swimmer),
      what: joinFacts(
        `${cuts[0].name}: ${cuts.map(({ event }) => eventName(event)).join(', ')}`,
        ownOf(cuts),
      ),
      figure: '',
    })),
  );
  return { title: 'New qualifiers', isHighlight: true, note, rows: rows.sort(byName) };
}

const drops = (reports: Reports): ReportSection => ({
  title: 'Largest drops',
  isHighlight: true,
  rows: largestDrops(reports)
    .slice(0, DROPS_LISTED)
    .map(({ swimmer, swim, dropCs, share }) => ({
      ...who(swimmer),
      what: joinFacts(
        raceName(swim),
        `dropped ${formatTime(dropCs)} (${(100 * share).toFixed(1)}%)`,
        typedMark(swim),
      ),
      figure: formatTime(swim.timeCs),
    })),
});

const goals = (reports: Reports): ReportSection => ({
  title: 'Goals reached',
  rows: reports
    .flatMap(({ swimmer, goals: reached }) =>
      reached.map((goal) => ({
        ...who(swimmer),
        what: joinFacts(goalTitle(goal), `goal ${goalFigures(goal).target}`),
        figure: '',
      })),
    )
    .sort(byName),
});

function newCuts(reports: Reports): ReportSection {
  const results = reports.flatMap((report) => report.results).filter(({ cuts }) => cuts.length > 0);
  const { note, ownOf } = sharingDoubts(results.flatMap(({ cuts }) => cuts));
  const rows = groupsOf(results, ({ swimmer }) => swimmer).map((own) => ({
    ...who(own[0].swimmer),
    what: joinFacts(
      ...own.map(({ swim, cuts }) => {
        const doubts = ownOf(cuts);
        return `${cutNames(cuts)} in ${raceName(swim)}, ${formatTime(swim.timeCs)}${doubts && ` (${doubts})`}`;
      }),
    ),
    figure: '',
  }));
  return { title: 'New cuts', note, rows: rows.sort(byName) };
}

/** "12 of 20 swims were bests · 3 first times · 1 DQ". */
export const tallyLine = ({ bests, compared, firstTimes, disqualifications }: Tally): string =>
  joinFacts(
    compared > 0 && `${bests} of ${countOf(compared, 'swim')} ${bests === 1 ? 'was a best' : 'were bests'}`,
    firstTimes > 0 && countOf(firstTimes, 'first time'),
    disqualifications > 0 && countOf(disqualifications, 'DQ'),
  );

export const percentText = ({ percent }: Tally): string => (percent === null ? '' : `${percent}%`);

export const headlineOf = (tally: Tally): string =>
  tally.percent === null ? 'No earlier times to beat' : `${percentText(tally)} best times`;

const everyone = (reports: Reports): ReportSection => ({
  title: 'Each swimmer',
  rows: reports
    .map((report) => {
      const tally = tallyOf([report]);
      return { ...who(report.swimmer), what: tallyLine(tally), figure: percentText(tally) };
    })
    .sort(byName),
});

export const reportOf = (reports: Reports, broken: BrokenRecord[]): Report => ({
  tally: tallyOf(reports),
  sections: [
    records(reports, broken),
    qualifiers(reports),
    drops(reports),
    goals(reports),
    newCuts(reports),
    everyone(reports),
  ].filter(({ rows }) => rows.length > 0),
});

/** Empty where all are in one group, or none. */
export function byGroup(reports: Reports): { name: string; reports: Reports }[] {
  const groups = trainingGroups(reports.map(({ swimmer }) => swimmer));
  return groups.length > 1
    ? groups.map(({ name }) => ({
        name,
        reports: reports.filter(({ swimmer }) => groupOf(swimmer) === name),
      }))
    : [];
}

export const thinHistoryNote = ({ firstTimes, compared }: Tally): string =>
  firstTimes > compared
    ? 'Most of these swims have no earlier time in the app, so a cut or record here may not be new.'
    : '';

export const HOW_IT_COUNTS =
  'Each swimmer’s fastest swim of an event is set against their best from earlier meets in this app. Relays count only for their lead-offs.';
