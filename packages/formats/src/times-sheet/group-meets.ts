import { addDays, compareDates } from '@swimtrack/core/calendar';
import type { Sex } from '@swimtrack/core/sex';
import type { Entrant, EntrantSwim, MeetResults } from '../batch.ts';
import type { ReadContext } from '../read-context.ts';
import type { SheetSwimmer } from './swimmer.ts';

interface SheetSwim {
  /** Empty when the sheet names none. */
  meet: string;
  swimmer: SheetSwimmer;
  sex: Sex;
  swim: EntrantSwim;
  /** The name of the workbook's sheet. */
  sheet: string | null;
  /** Where the swimmer is named once for many rows: the club whose heading they stand under, if any. Else null. */
  namedUnder: string | null;
}

const UNNAMED = 'Meet not named';
// The longest championships last nine days, but a weekly league meet keeps its name too.
const LONGEST_GAP_DAYS = 5;

const personOf = ({
  sex,
  swimmer: { givenName, familyName, middleInitial, birthDate, birthYear, memberId, localId },
}: SheetSwim) =>
  [givenName, familyName, middleInitial, sex, birthDate, birthYear, memberId, localId]
    .join('|')
    .toLowerCase();

function entrantOf({ swimmer, sex }: SheetSwim, age: number | null): Entrant {
  const { givenName, familyName, preferredName, middleInitial, birthDate, birthYear, memberId, team, lsc } =
    swimmer;
  return {
    givenName,
    familyName,
    preferredName,
    middleInitial,
    ...(swimmer.middleName && { middleName: swimmer.middleName }),
    sex,
    birthDate,
    birthYear,
    age,
    memberId,
    team,
    lsc,
    swims: [],
  };
}

/** Rows under one name are one meet while their dates run on, so that each year's edition is its own. */
function splitByMeet(rows: SheetSwim[]): SheetSwim[][] {
  const meets: SheetSwim[][] = [];
  rows.sort((a, b) => compareDates(a.swim.date, b.swim.date));
  for (const named of Map.groupBy(rows, ({ meet }) => meet.toLowerCase()).values()) {
    let end = '';
    for (const row of named) {
      const { date } = row.swim;
      if (date !== end && (!end || !row.meet || date > addDays(end, LONGEST_GAP_DAYS))) meets.push([]);
      meets.at(-1)?.push(row);
      end = date;
    }
  }
  return meets;
}

/** Gathers the swims of a file's sheets into meets and their entrants. */
export class MeetGrouper {
  private readonly rows: SheetSwim[] = [];
  private readonly people = new Map<string, string>();

  get count(): number {
    return this.rows.length;
  }

  add(row: SheetSwim): void {
    this.rows.push(row);
  }

  meets(context: ReadContext): MeetResults[] {
    const first = this.rows[0] && personOf(this.rows[0]);
    const isOfOneSwimmer = this.rows.every((row) => personOf(row) === first);
    const meets = splitByMeet(this.rows.splice(0));
    return meets.flatMap((rows) => {
      const [{ meet, swim } = {}] = rows;
      if (!swim) return [];
      return {
        name: meet || UNNAMED,
        startDate: swim.date,
        endDate: rows.at(-1)?.swim.date ?? null,
        course: swim.course,
        ageDate: swim.date,
        altitudeFeet: null,
        writtenAt: null,
        coverage: 'some-rows',
        entrants: this.entrants(rows, { isOfOneSwimmer, isOfOneMeet: meets.length === 1 }, context),
      };
    });
  }

  /** A number for one of the file's people. What tells them apart can hold a birth date. */
  private personInFile(person: string): string {
    if (!this.people.has(person)) this.people.set(person, String(this.people.size + 1));
    return this.people.get(person) ?? '';
  }

  private entrants(
    rows: SheetSwim[],
    file: { isOfOneSwimmer: boolean; isOfOneMeet: boolean },
    context: ReadContext,
  ): Entrant[] {
    const entrants: Entrant[] = [];
    const namesakes = new Map<string, Entrant[]>();
    const seen = new Map<string, SheetSwim>();
    for (const row of rows) {
      const { swimmer } = row;
      const age = swimmer.age ?? (file.isOfOneMeet ? swimmer.listedAge : null);
      const key = `${personOf(row)}|${row.namedUnder ?? swimmer.team?.name.toLowerCase()}`;
      const alike = namesakes.get(key) ?? [];
      namesakes.set(key, alike);
      // A birthday can fall during a meet.
      let entrant =
        alike.find((each) => each.age === age) ??
        alike.find((each) => !age || !each.age || each.age === age - 1);
      if (!entrant) {
        entrant = entrantOf(row, age);
        if (row.namedUnder !== null) entrant.personInFile = this.personInFile(key);
        else if (file.isOfOneSwimmer) entrant.personInFile = this.personInFile('');
        alike.push(entrant);
        entrants.push(entrant);
      }
      const { event, course, timeCs, dq, date, round, leadOff, place } = row.swim;
      const swimKey = [key, alike.indexOf(entrant), event, course, timeCs, dq, date, round, leadOff].join(
        '|',
      );
      const earlier = seen.get(swimKey);
      // Another sheet may rank the same swim differently. In one sheet, two places are two swims.
      if (earlier && (earlier.sheet !== row.sheet || earlier.swim.place === place))
        context.skip('repeated row');
      else entrant.swims.push(row.swim);
      seen.set(swimKey, earlier ?? row);
    }
    return entrants;
  }
}
