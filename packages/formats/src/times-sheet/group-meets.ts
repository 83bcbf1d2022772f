import { addDays, compareDates } from '@swimtrack/core/calendar';
import type { Entrant, EntrantSwim, MeetResults } from '../batch.ts';

export interface SheetSwim {
  /** Empty when the sheet names none. */
  meet: string;
  swimmer: Entrant;
  /** The sheet's own number for the swimmer, which tells namesakes apart and means nothing elsewhere. */
  localId: string;
  swim: EntrantSwim;
}

const UNNAMED = 'Meet not named';
// The longest championships last nine days, but a weekly league meet keeps its name too.
const LONGEST_GAP_DAYS = 5;

/** Rows under one name are one meet while their dates run on, so that each year's edition is its own. */
export function groupMeets(rows: SheetSwim[]): MeetResults[] {
  const meets: MeetResults[] = [];
  const byDate = rows.toSorted((a, b) => compareDates(a.swim.date, b.swim.date));
  for (const named of Map.groupBy(byDate, ({ meet }) => meet.toLowerCase()).values()) {
    let open: { meet: MeetResults; entrants: Map<string, Entrant> } | undefined;
    for (const row of named) {
      const { date } = row.swim;
      const end = open?.meet.endDate ?? '';
      if (!open || (date !== end && (!row.meet || date > addDays(end, LONGEST_GAP_DAYS)))) {
        open = { meet: openMeet(row), entrants: new Map() };
        meets.push(open.meet);
      }
      open.meet.endDate = date;
      entrantOf(row, open.entrants, open.meet).swims.push(row.swim);
    }
  }
  return meets;
}

const openMeet = ({ meet, swim }: SheetSwim): MeetResults => ({
  name: meet || UNNAMED,
  startDate: swim.date,
  endDate: swim.date,
  course: swim.course,
  ageDate: swim.date,
  altitudeFeet: null,
  writtenAt: null,
  coverage: 'some-rows',
  entrants: [],
});

function entrantOf(
  { swimmer, localId }: SheetSwim,
  entrants: Map<string, Entrant>,
  meet: MeetResults,
): Entrant {
  const { givenName, familyName, middleInitial, sex, birthDate, birthYear, memberId, team, age } = swimmer;
  const who = [
    givenName,
    familyName,
    middleInitial,
    sex,
    birthDate,
    birthYear,
    memberId,
    localId,
    team?.name,
  ];
  const key = who.join('|').toLowerCase();
  // A birthday can fall during a meet.
  const known = entrants.get(`${key}|${age}`) ?? (age ? entrants.get(`${key}|${age - 1}`) : undefined);
  if (known) return known;
  entrants.set(`${key}|${age}`, swimmer);
  meet.entrants.push(swimmer);
  return swimmer;
}
