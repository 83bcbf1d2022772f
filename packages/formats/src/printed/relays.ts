import { distanceOf, type Course } from '@swimtrack/core/event';
import type { Leg } from '@swimtrack/core/printed/legs';
import type { ReportRow } from '@swimtrack/core/printed/report';
import { swimsOfRow } from '@swimtrack/core/printed/row-swims';
import { addLeadOff } from '../meet/lead-off.ts';
import type { ReadContext } from '../read-context.ts';
import type { Listed, Roll } from './roll.ts';

export const LEG_COUNT = 4;

/** Legs without numbers are in order only when none is missing. */
export const legNumber = ({ legs }: ReportRow, leg: Leg): number | null =>
  leg.number ?? (legs.length >= LEG_COUNT ? legs.indexOf(leg) + 1 : null);

/** A leg's number is an age or a grade, as the report's individual events have it. */
export const legsGiveAges = (rows: readonly ReportRow[]): boolean => !rows.some(({ year }) => year !== null);

export const ageOfLeg = ({ ageOrYear }: Leg, givesAges: boolean): number | null =>
  givesAges && /^[1-9]/.test(ageOrYear ?? '') ? Number(ageOrYear) : null;

/**
 * A team is often spelled one way over its relays and another beside its swimmers, such as "Tufts University"
 * and "Tufts". Its other spelling is the team that most of its legs' names belong to.
 */
function teamsOfRelays(relays: readonly ReportRow[], roll: Roll): Map<string | null, string | null> {
  const teams = new Map<string | null, string | null>();
  for (const [printed, rows] of Map.groupBy(relays, ({ team }) => team)) {
    const found = rows.flatMap(({ legs }) =>
      legs.flatMap(({ name }) => roll.named(name).map(({ team }) => team)),
    );
    const [team, votes] =
      [...Map.groupBy(found, (each) => each)].sort((a, b) => b[1].length - a[1].length)[0] ?? [];
    const isOther = team !== undefined && votes && votes.length > 1 && !found.includes(printed);
    teams.set(printed, isOther ? team : printed);
  }
  return teams;
}

/** Gives each relay's first swimmer their lead-off, and learns sexes from legs such as "Name W12". */
export function addLeadOffs(
  rows: readonly ReportRow[],
  roll: Roll,
  meet: { course: Course; date: string },
  context: ReadContext,
): void {
  const relays = rows.filter(({ name }) => name === null);
  const teams = teamsOfRelays(relays, roll);
  const givesAges = legsGiveAges(rows);
  const seen = new Set<string>();
  for (const row of relays) {
    const team = teams.get(row.team) ?? null;
    const sexes = row.legs.map((leg) => leg.sex ?? row.sex);
    const listed = row.legs.map((leg): Listed | undefined => {
      const age = ageOfLeg(leg, givesAges);
      const fits = roll
        .named(leg.name)
        .filter((each) => each.team === team && (each.swimmer.age ?? age) === (age ?? each.swimmer.age));
      return fits.length === 1 ? fits[0]?.swimmer : undefined;
    });
    listed.forEach((swimmer, index) => swimmer && (swimmer.sex ??= sexes[index] ?? null));

    const swim = swimsOfRow(row).at(-1);
    const key = [row.heading.name, row.team, row.relayLetter, swim?.round, swim?.timeCs].join('|');
    if (seen.has(key)) continue;
    seen.add(key);
    const [first] = row.legs;
    const { sex } = row;
    if (!swim?.timeCs || !swim.splits || !first || !sex || legNumber(row, first) !== 1) {
      context.skip('relay result');
      continue;
    }
    const swims: Listed['swims'] = [];
    const relay = {
      legDistance: distanceOf(row.event) / LEG_COUNT,
      legCount: LEG_COUNT,
      firstStroke: row.event.endsWith('MED-R') ? ('BK' as const) : ('FR' as const),
      isMixedEvent: false,
      course: row.heading.course ?? meet.course,
      date: meet.date,
      round: swim.round,
      timeCs: swim.timeCs,
      splits: swim.splits,
    };
    addLeadOff(relay, [{ sex, swims }], context);
    if (swims.length === 0) continue;
    const swimmer = listed[0] ?? roll.find({ name: first.name, sex, age: ageOfLeg(first, givesAges), team });
    swimmer.swims.push(...swims);
  }
}
