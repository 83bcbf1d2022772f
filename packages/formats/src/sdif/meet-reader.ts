import type { Stroke } from '@swimtrack/core/event';
import type { Split } from '@swimtrack/core/swim';
import type { Entrant, EntrantSwim, MeetResults } from '../batch.ts';
import { distanceAt, sexAt } from '../fixed-width/fields.ts';
import { closeMeet, type OpenMeet } from '../fixed-width/open-meet.ts';
import type { Records } from '../fixed-width/records.ts';
import { eventOf } from '../meet/event.ts';
import { addLeadOff, type Relay } from '../meet/lead-off.ts';
import { skipUnknownSwimmer } from '../meet/notes.ts';
import { soundSplits } from '../meet/splits.ts';
import { NO_TEAM } from '../meet/team.ts';
import { admitSwim } from '../meet/times.ts';
import type { ReadContext } from '../read-context.ts';
import { readTeam } from './header.ts';
import { completeEntrant, D0_SWIMMER, F0_SWIMMER, Roster } from './roster.ts';
import { readOutcome, ROUND_COLUMNS } from './rounds.ts';
import { readSplits } from './splits.ts';

const STROKES: Record<string, Stroke> = { 1: 'FR', 2: 'BK', 3: 'BR', 4: 'FL', 5: 'IM' };
const FIRST_STROKES: Record<string, Stroke> = { 6: 'FR', 7: 'BK' };
const LEG_COUNT = 4;

/** One round of the latest D0 or E0, which the G0 and F0 lines below it add to. */
type Race = { code: string; splits: Split[] } & (
  | { swim: EntrantSwim; distance: number }
  | { relay: Relay; legs: (Entrant | undefined)[]; legColumn: number; leg: number }
);

/** Reads the lines that follow a B1. */
export class MeetReader {
  private readonly records: Records;
  private readonly meet: OpenMeet;
  private readonly context: ReadContext;
  private roster: Roster;
  private entrant: Entrant | undefined;
  private races: Race[] = [];

  constructor(records: Records, meet: OpenMeet, context: ReadContext) {
    this.records = records;
    this.meet = meet;
    this.context = context;
    this.roster = new Roster(meet, NO_TEAM);
  }

  readLine(): void {
    const { records } = this;
    switch (records.type) {
      case 'G0':
        return this.readSplits();
      case 'D0':
        return this.readSwims();
      case 'D3':
        return this.entrant && completeEntrant(this.entrant, records, 3);
      case 'F0':
        return this.readLeg();
      case 'E0':
        return this.readRelay();
      case 'C1':
        this.closeRaces();
        this.roster = new Roster(this.meet, readTeam(records));
    }
  }

  finish(): MeetResults {
    this.closeRaces();
    return closeMeet(this.meet);
  }

  private closeRaces(): void {
    for (const race of this.races) {
      if ('swim' in race) race.swim.splits = soundSplits(race.splits, race.distance, race.swim.timeCs);
      else addLeadOff(race.relay, race.legs, this.context);
    }
    this.races = [];
    this.entrant = undefined;
  }

  private readSwims(): void {
    const { records, meet, context } = this;
    this.closeRaces();
    const entrant = (this.entrant = this.roster.entrantOn(records, D0_SWIMMER));
    const strokeCode = records.char(72);
    // Someone who swam only in relays has a D0 without an event.
    if (strokeCode === ' ' || strokeCode === '0') return;
    if (!entrant) return skipUnknownSwimmer(records.place, context);
    const stroke = STROKES[strokeCode];
    const distance = stroke ? distanceAt(records, 68, 71) : 0;
    const event = eventOf(distance, stroke);
    if (!event) return context.skip('FGH'.includes(strokeCode) ? 'diving' : 'novelty event');
    const eventNumber = records.text(73, 76) || undefined;
    for (const { code, round, time, place: placeColumn } of ROUND_COLUMNS) {
      const outcome = readOutcome(records, time, meet.course);
      if (typeof outcome === 'string') context.skip(outcome);
      if (typeof outcome === 'string' || !outcome) continue;
      const { timeCs, dq, course } = outcome;
      const date = records.swimDate(81) ?? meet.startDate;
      const place = (!dq && placeColumn && records.integer(placeColumn, placeColumn + 2)) || null;
      const swim = {
        event,
        course,
        timeCs,
        dq,
        date,
        round,
        eventNumber,
        leadOff: false,
        place,
        splits: null,
      };
      if (!admitSwim(swim, records, context)) continue;
      entrant.swims.push(swim);
      this.races.push({ code, splits: [], swim, distance });
    }
  }

  private readRelay(): void {
    const { records, meet, context } = this;
    this.closeRaces();
    for (const { code, round, relayTime, leg: legColumn } of ROUND_COLUMNS) {
      const outcome = readOutcome(records, relayTime, meet.course);
      if (!outcome) continue;
      if (typeof outcome === 'string' || outcome.dq) {
        context.skip('relay result');
        continue;
      }
      const relay: Relay = {
        legDistance: records.integer(22, 25) / LEG_COUNT,
        legCount: LEG_COUNT,
        firstStroke: FIRST_STROKES[records.char(26)] ?? null,
        isMixedEvent: !sexAt(records, 21),
        course: outcome.course,
        date: records.swimDate(38) ?? meet.startDate,
        round,
        eventNumber: records.text(27, 30) || undefined,
        timeCs: outcome.timeCs,
        splits: [],
      };
      this.races.push({ code, splits: relay.splits, relay, legs: [], legColumn, leg: 0 });
    }
  }

  private readLeg(): void {
    const { records } = this;
    this.entrant = sexAt(records, 76) ? this.roster.entrantOn(records, F0_SWIMMER) : undefined;
    if (this.entrant) completeEntrant(this.entrant, records, 93);
    for (const race of this.races) {
      if ('swim' in race) continue;
      race.leg = records.integer(race.legColumn, race.legColumn);
      if (race.leg >= 1 && race.leg <= LEG_COUNT) race.legs[race.leg - 1] = this.entrant;
    }
  }

  private readSplits(): void {
    const { records, races } = this;
    const code = records.char(144);
    const race = code === ' ' && races.length === 1 ? races[0] : races.find((each) => each.code === code);
    if (race && ('swim' in race || race.leg === 1)) readSplits(records, race.splits);
  }
}
