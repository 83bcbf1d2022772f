import { parseFamilyFirst } from '@swimtrack/core/written-name';
import type { Entrant } from '../batch.ts';
import { ageAt, sexAt } from '../fixed-width/fields.ts';
import type { OpenMeet } from '../fixed-width/open-meet.ts';
import type { Records } from '../fixed-width/records.ts';
import { birthOf, statedAge } from '../meet/dates.ts';
import { memberIdOf } from '../meet/member-id.ts';
import type { Affiliation } from '../meet/team.ts';

/** Where a line describes its swimmer: name (28 columns) and id (12), then birth date (8), age (2) and sex. */
export const D0_SWIMMER = { name: 12, birth: 56 };
export const F0_SWIMMER = { name: 23, birth: 66 };

/** The swimmers under one C1. SDIF has no swimmer record: each swim and relay leg describes its swimmer anew. */
export class Roster {
  private readonly entrants = new Map<string, Entrant>();
  private readonly meet: OpenMeet;
  private readonly affiliation: Affiliation;
  private last: { who: string; birth: string; entrant: Entrant } | undefined;

  constructor(meet: OpenMeet, affiliation: Affiliation) {
    this.meet = meet;
    this.affiliation = affiliation;
  }

  /** Nobody, without a name or a sex. */
  entrantOn(records: Records, at: typeof D0_SWIMMER): Entrant | undefined {
    const who = records.text(at.name, at.name + 39);
    const birth = records.text(at.birth, at.birth + 10);
    if (this.last?.who === who && this.last.birth === birth) return this.last.entrant;
    // The age tells namesakes apart only where nothing better does, since a relay leg can state another.
    const key = `${who}|${records.text(at.birth, at.birth + 7) || (who.length > 28 ? '' : birth)}|${birth.slice(-1)}`;
    const entrant = this.entrants.get(key) ?? this.add(key, records, at);
    if (entrant) this.last = { who, birth, entrant };
    return entrant;
  }

  private add(key: string, records: Records, at: typeof D0_SWIMMER): Entrant | undefined {
    const name = records.text(at.name, at.name + 27);
    const sex = sexAt(records, at.birth + 10);
    if (!/[^\s,]/.test(name) || ' XU'.includes(records.char(at.birth + 10))) return undefined;
    if (!sex) throw records.unreadable('sex', at.birth + 10);
    const { givenName, familyName, middleInitial } = parseFamilyFirst(name);
    const written = records.date(at.birth);
    const { birthDate, birthYear } = birthOf(written, this.meet.startDate);
    const entrant: Entrant = {
      givenName,
      familyName,
      preferredName: null,
      middleInitial,
      sex,
      birthDate,
      birthYear,
      age: statedAge(ageAt(records, at.birth + 8, at.birth + 9), written, this.meet.startDate),
      memberId: memberIdOf(records.text(at.name + 28, at.name + 39)),
      team: at === D0_SWIMMER && records.char(52) === 'U' ? null : this.affiliation.team,
      lsc: this.affiliation.lsc,
      swims: [],
    };
    this.entrants.set(key, entrant);
    this.meet.entrants.push(entrant);
    return entrant;
  }
}

/** Adds the whole id and the preferred name, which follow each other on D3 and F0 lines. */
export function completeEntrant(entrant: Entrant, records: Records, column: number): void {
  entrant.memberId = memberIdOf(records.text(column, column + 13)) ?? entrant.memberId;
  const preferredName = records.text(column + 14, column + 28);
  if (preferredName && preferredName !== entrant.givenName) entrant.preferredName = preferredName;
}
