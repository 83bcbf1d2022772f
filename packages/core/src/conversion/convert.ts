import tables from '../../../../data/points/conversion.json' with { type: 'json' };
import { distanceOf, isSwumIn, pairedEvent, type Course } from '../event.ts';
import type { Sex } from '../sex.ts';
import { isValidTime } from '../time.ts';

/** `ncaa` is the rules book; Division I publishes its own factors, for short course metres only. */
type ConversionMethod = 'colorado' | 'ncaa' | 'ncaa-d1';

export interface Conversion {
  /** As raced in either course. */
  event: string;
  from: Course;
  to: Course;
  method: ConversionMethod;
  /** Only the NCAA's factors differ by sex. */
  sex: Sex;
  /** Of the pool where the time was swum. */
  elevationFeet?: number;
}

// Factors have at most four decimals. Scaled to integers, they leave a single rounding at the end.
const ONE = 10_000;
const scaled = (factor: number) => Math.round(factor * ONE);

function byColorado(timeCs: number, { event, from, to }: Conversion) {
  const row = tables.colorado.find((each) => each.event === pairedEvent(event, 'SCY'));
  if (!row) return null;
  const addedCs = { SCY: 0, SCM: row.scyToScmCs, LCM: row.scyToLcmCs };
  const [addedFrom, addedTo] = [addedCs[from], addedCs[to]];
  if (addedFrom === null || addedTo === null) return null;
  const factorOf = (course: Course) => (course === 'SCY' ? scaled(row.factor) : ONE);
  return Math.round(((timeCs - addedFrom) * factorOf(from)) / factorOf(to)) + addedTo;
}

function ncaaFactor(course: Course, { method, sex, event }: Conversion) {
  if (course === 'SCY') return ONE;
  const table = tables.ncaa.find(
    (each) => each.method === method && each.course === course && each.sex === sex,
  );
  const factors: Partial<Record<string, number>> = table?.factors ?? {};
  const factor = factors[pairedEvent(event, course)] ?? factors.other;
  return factor === undefined ? null : scaled(factor);
}

/** The NCAA only converts to yards. The way back is the slowest time that converts to that or better. */
function byNcaa(timeCs: number, conversion: Conversion) {
  const [from, to] = [ncaaFactor(conversion.from, conversion), ncaaFactor(conversion.to, conversion)];
  if (from === null || to === null) return null;
  const yardsCs = Math.floor((timeCs * from) / ONE);
  return Math.ceil(((yardsCs + 1) * ONE) / to) - 1;
}

/** The lower edge of each altitude band, lowest first. */
export const ALTITUDE_BANDS_FEET = [...new Set(tables.altitude.map(({ fromFeet }) => fromFeet))];

/** What comes off a time swum at altitude: by the NCAA's table with its methods, else by USA Swimming's. */
export function altitudeAllowanceCs({
  event,
  method,
  elevationFeet = 0,
}: Pick<Conversion, 'event' | 'method' | 'elevationFeet'>): number {
  const body = method === 'colorado' ? 'usa-swimming' : 'ncaa';
  const band = tables.altitude.filter((each) => each.body === body && each.fromFeet <= elevationFeet).pop();
  const byDistance: Partial<Record<string, number>> = band?.subtractCs ?? {};
  return byDistance[distanceOf(pairedEvent(event, 'LCM'))] ?? 0;
}

export type Converted = { timeCs: number } | { problem: 'not-swum' | 'no-factor' | 'out-of-range' };

/** An estimate of the time in another course, at sea level. It never earns a cut. */
export function convertTime(timeCs: number, conversion: Conversion): Converted {
  if (![conversion.from, conversion.to].every((course) => isSwumIn(conversion.event, course)))
    return { problem: 'not-swum' };
  const seaLevelCs = timeCs - altitudeAllowanceCs(conversion);
  const convert = conversion.method === 'colorado' ? byColorado : byNcaa;
  const result = conversion.from === conversion.to ? seaLevelCs : convert(seaLevelCs, conversion);
  if (result === null) return { problem: 'no-factor' };
  return isValidTime(seaLevelCs) && isValidTime(result) ? { timeCs: result } : { problem: 'out-of-range' };
}
