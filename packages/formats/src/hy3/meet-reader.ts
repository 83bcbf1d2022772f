import type { Split } from '@swimtrack/core/swim';
import type { Entrant, EntrantSwim, MeetResults } from '../batch.ts';
import { courseAt } from '../fixed-width/fields.ts';
import { closeMeet, type OpenMeet } from '../fixed-width/open-meet.ts';
import type { Records } from '../fixed-width/records.ts';
import { eventOf, FIRST_STROKES } from '../meet/event.ts';
import { addLeadOff, type Relay } from '../meet/lead-off.ts';
import { skipUnknownSwimmer } from '../meet/notes.ts';
import { soundSplits } from '../meet/splits.ts';
import { affiliationOf, NO_TEAM } from '../meet/team.ts';
import { admitSwim } from '../meet/times.ts';
import type { ReadContext } from '../read-context.ts';
import { readEntrant } from './header.ts';
import { readEntry, readOutcome, type Entry } from './race.ts';
import { readSplits, scaleSplits } from './splits.ts';

const LEG_SLOTS = 8;
const LEG_SLOT_WIDTH = 13;

interface Athlete {
  entrant: Entrant | null;
  line: number;
}

/** Reads the lines that follow a B1. */
export class MeetReader {
  private readonly records: Records;
  private readonly meet: OpenMeet;
  private readonly context: ReadContext;
  private readonly athletes = new Map<number, Athlete>();
  /** Legs are athlete numbers until the end, since a relay can name a swimmer who is listed later. */
  private readonly relays: { relay: Relay; legs: number[] }[] = [];
  private readonly splitSwims: { swim: EntrantSwim; distance: number; splits: Split[] }[] = [];
  private affiliation = NO_TEAM;
  private entry: Entry | undefined;
  /** Who the entry belongs to: nobody, for a relay. */
  private athlete: Athlete | undefined;
  private relayEvent = { legCount: 4, isMixedEvent: false };
  private swim: EntrantSwim | undefined;
  private splits: Split[] | undefined;
  private legs: number[] | undefined;
  private isAwaitingResult = false;
  private hasEntriesWithoutResult = false;
  private hasResults = false;

  constructor(records: Records, meet: OpenMeet, context: ReadContext) {
    this.records = records;
    this.meet = meet;
    this.context = context;
  }

  readLine(): void {
    const { records, meet } = this;
    switch (records.type) {
      case 'E1':
      case 'F1':
        return this.readEntry();
      case 'E2':
      case 'F2':
        return this.readResult();
      case 'G1':
        return this.readSplits();
      case 'D1': {
        const entrant = readEntrant(records, this.affiliation, meet.startDate);
        this.athletes.set(records.integer(4, 8), { entrant, line: records.line });
        if (entrant) meet.entrants.push(entrant);
        this.entry = undefined;
        return;
      }
      case 'F3':
        return this.readLegs();
      case 'C1':
        this.affiliation = affiliationOf(records.text(3, 7), records.text(8, 37), records.text(54, 55));
        return;
      case 'B2':
        meet.course = courseAt(records, 99);
    }
  }

  /** HY3 has no end record, but a whole file never stops between an entry and its result, or at a team. */
  canEndHere(): boolean {
    if (this.isAwaitingResult && !this.hasEntriesWithoutResult) return false;
    return this.hasResults && !/^C\d/.test(this.records.type);
  }

  finish(): MeetResults {
    for (const { swim, distance, splits } of this.splitSwims) {
      swim.splits = soundSplits(scaleSplits(splits, distance, swim.timeCs ?? 0), distance, swim.timeCs);
    }
    for (const { relay, legs } of this.relays) {
      relay.splits = scaleSplits(relay.splits, relay.legDistance * relay.legCount, relay.timeCs);
      const swimmers = Array.from(legs, (athlete) => this.athletes.get(athlete)?.entrant ?? undefined);
      addLeadOff(relay, swimmers, this.context);
    }
    return closeMeet(this.meet);
  }

  private readEntry(): void {
    const { records } = this;
    if (this.isAwaitingResult) {
      this.hasEntriesWithoutResult = true;
      this.context.skip('entry without a result');
    }
    this.isAwaitingResult = true;
    this.entry = readEntry(records);
    this.athlete = this.swim = this.splits = this.legs = undefined;
    if (records.type === 'F1') {
      const isMixedEvent = records.char(14) === 'X' || records.char(15) === 'X';
      this.relayEvent = { legCount: records.integer(85, 85) || 4, isMixedEvent };
      return;
    }
    this.athlete = this.athletes.get(records.integer(4, 8));
    if (!this.athlete) throw records.fault('the entry is for a swimmer who has no D1 line above it');
  }

  private readResult(): void {
    const { records, entry, athlete, context, meet } = this;
    if (!entry || (records.type === 'E2') !== (athlete !== undefined)) {
      throw records.fault('the result has no entry line (E1 or F1) above it');
    }
    this.isAwaitingResult = false;
    this.hasResults = true;
    this.swim = this.splits = this.legs = undefined;
    const entrant = athlete?.entrant;
    if (athlete && !entrant) return skipUnknownSwimmer(`line ${athlete.line}`, context);
    const event = eventOf(entry.distance, entry.stroke);
    if (!event) return context.skip(entry.isDiving ? 'diving' : 'novelty event');
    const outcome = readOutcome(records, entry, meet.course);
    if (typeof outcome === 'string') return context.skip(entrant ? outcome : 'relay result');
    const { timeCs, dq, course, round } = outcome;
    const { eventNumber } = entry;
    const date = records.swimDate(entrant ? 88 : 103) ?? meet.startDate;
    if (entrant) {
      const place = (!dq && records.integer(30, 33)) || null;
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
      if (admitSwim(swim, records, context)) entrant.swims.push((this.swim = swim));
    } else if (dq) context.skip('relay result');
    else {
      const legDistance = entry.distance / this.relayEvent.legCount;
      const firstStroke = (entry.stroke && FIRST_STROKES[entry.stroke]) ?? null;
      const splits = (this.splits = []);
      const relay = {
        ...this.relayEvent,
        legDistance,
        firstStroke,
        course,
        date,
        round,
        eventNumber,
        timeCs,
        splits,
      };
      this.relays.push({ relay, legs: (this.legs = []) });
    }
  }

  private readSplits(): void {
    const { swim, entry } = this;
    if (swim && entry && !this.splits) {
      this.splitSwims.push({ swim, distance: entry.distance, splits: (this.splits = []) });
    }
    if (this.splits) readSplits(this.records, this.splits);
  }

  private readLegs(): void {
    const { records, legs } = this;
    for (let slot = 0; legs && slot < LEG_SLOTS; slot++) {
      const column = 3 + slot * LEG_SLOT_WIDTH;
      const leg = records.integer(column + 12, column + 12);
      if (leg >= 1 && leg <= this.relayEvent.legCount)
        legs[leg - 1] = records.integer(column + 1, column + 5);
    }
  }
}
