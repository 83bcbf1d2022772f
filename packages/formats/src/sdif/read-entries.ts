import { STROKES } from '@swimtrack/core/event';
import { givenNameFirst } from '@swimtrack/core/written-name';
import type { FileEntry } from '@swimtrack/api/file-rows';
import type { MeetDocument } from '../batch.ts';
import { ageAt, courseAt, sexAt } from '../fixed-width/fields.ts';
import { Records } from '../fixed-width/records.ts';
import { eventOf } from '../meet/event.ts';
import type { ReadContext } from '../read-context.ts';

const WIDTH = 160;
const NOT_SEEDED = { round: null, heat: null, lane: null, startsAt: null, rank: null, alternate: null };

/** `at` is where the distance starts on a D0 or E0 line, and `seed` where the entry time does. */
function raceOn(records: Records, at: number, seed: number) {
  const event = eventOf(records.integer(at, at + 3), STROKES[Number(records.char(at + 4)) - 1]);
  const seedCs = records.time(seed, seed + 7) || null;
  const seedCourse = seedCs === null ? null : (courseAt(records, seed + 8) ?? null);
  return event && { event, eventNumber: records.text(at + 5, at + 8), seedCs, seedCourse };
}

const swimmerOn = (records: Records, name: number, age: number) => ({
  name: givenNameFirst(records.text(name, name + 27)) || null,
  age: ageAt(records, age, age + 1),
  sex: sexAt(records, age + 2) ?? null,
});

/** The entries in an SDIF file that holds no results. A relay gives one for each leg that it names. */
export function readSdifEntries(bytes: Uint8Array, context: ReadContext): MeetDocument {
  const records = new Records(bytes, WIDTH, context.options.encoding);
  const entries: FileEntry[] = [];
  let meet: MeetDocument['meet'] = null;
  let team: string | null = null;
  let relay: FileEntry | undefined;
  while (records.next()) {
    const shared = {
      ...NOT_SEEDED,
      swimsWithFinals: false,
      exhibition: false,
      team,
      course: meet?.course ?? null,
    };
    if (records.type === 'B1') {
      const [startDate, endDate] = [records.date(122), records.date(130)];
      meet = { name: records.text(12, 41), startDate, endDate, course: courseAt(records, 150) ?? null };
    } else if (records.type === 'C1') {
      const code = records.text(14, 17) + records.text(150, 150);
      team = code ? [code, records.text(12, 13)].filter(Boolean).join('-') : records.text(18, 47) || null;
    } else if (records.type === 'D0') {
      const race = raceOn(records, 68, 89);
      if (race) entries.push({ ...shared, ...race, ...swimmerOn(records, 12, 64), relay: null });
    } else if (records.type === 'E0') {
      const race = raceOn(records, 22, 46);
      const unnamed = {
        name: null,
        age: null,
        sex: null,
        relay: { letter: records.text(12, 12) || null, leg: null },
      };
      relay = race ? { ...shared, ...race, ...unnamed } : undefined;
      if (relay) entries.push(relay);
    } else if (records.type === 'F0' && relay) {
      if (entries.at(-1) === relay) entries.pop();
      const leg = records.integer(79, 79) || records.integer(77, 77) || null;
      entries.push({
        ...relay,
        ...swimmerOn(records, 23, 74),
        relay: { letter: relay.relay?.letter ?? null, leg },
      });
    }
  }
  return { kind: 'entries', meet, entries, events: [], sessions: [], standards: [] };
}
