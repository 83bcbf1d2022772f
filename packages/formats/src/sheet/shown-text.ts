import { SSF, type CellObject } from '@e965/xlsx';

// Excel counts in days. A typed 28:31 is over a day, but no time reaches five.
const FIRST_DATE = 5;
const FRACTION_OF_A_SECOND = /^\d+:\d\d\.\d+$/;
const ROUNDED = /^\d+(\.\d)?$/;

function formatted(format: string, value: number): string {
  try {
    return SSF.format(format, value).trim();
  } catch {
    return String(value);
  }
}

function shownTime(shown: string, value: number): string {
  if (FRACTION_OF_A_SECOND.test(shown)) return formatted('m:ss.00', value);
  const exact = formatted('[h]:mm:ss.00', value);
  if (exact.startsWith('0:') && !(exact.endsWith('.00') && /:.*:/.test(shown)))
    return formatted('m:ss.00', value);
  // A typed 1:05:20 or 6:05 became hours and minutes, which the event must settle.
  return exact.replace(/\.00$/, '');
}

/**
 * A cell as its owner sees it, with two exceptions: a date reads 2026-11-14, since 3/4/26 would lose its order,
 * and a format that hides hundredths does not round a time.
 */
export function shownText({ t: type, v: value, z = 'General' }: CellObject, date1904: boolean): string {
  if (type === 'e') return value === 0x2a ? '#N/A' : '#VALUE!';
  if (typeof value !== 'number') return String(value ?? '');
  const format = String(z);
  // General shortens a long id to fit its column.
  if (format === 'General') return String(Number(value.toPrecision(15)));
  const isDate = SSF.is_date(format);
  if (isDate && value >= FIRST_DATE) return SSF.format('yyyy-mm-dd', value, { date1904 });
  const shown = formatted(format, value);
  if (isDate) return value < 0 ? shown : shownTime(shown, value);
  const rounding = ROUNDED.test(shown) ? Math.abs(Number(shown) - value) : 0;
  return rounding > 0 && rounding < 1 ? formatted('0.00', value) : shown;
}
