import { parseRound } from '@swimtrack/core/event-spelling';
import { ReadError } from '../read-error.ts';
import { isBlank } from '../sheet/cells.ts';
import type { Row } from '../sheet/grid.ts';
import { unreadable, type Cell } from '../sheet/table.ts';
import type { TimesTable } from './columns.ts';
import { parseMarkedTime, type MarkedTime } from './time-cell.ts';

const NOT_SWUM: [string, RegExp][] = [
  ['no-show', /^(ns|dns|dfs|no.?show)$/i],
  ['did not finish', /^dnf$/i],
  ['scratch', /^(scr|scratch(ed)?|wdr?|withdrawn)$/i],
  ['no time', /^(nt|no time|[0:.,]+)$/i],
];

const REMARKS = ['status', 'round', 'place', 'notes'] as const;
const NO = /^(no?|false|0)$/i;
const DQ = /(?<!\bnot? )\b(dq|dsq|disqualified)\b/i;
const LEAD_OFF = /\blead.?off\b/i;
const NOT_A_FLAT_START = /^(relay|split)$|\brelay (split|leg)|\bflying start|\bconverted\b/i;

export const NOT_A_SWIM = 'relay leg, split, goal or converted time';

/** `digits` is empty for a DQ without a time. */
export interface Outcome extends MarkedTime {
  dq: boolean;
}

function isTicked(cell: Cell): boolean {
  if (isBlank(cell.text) || NO.test(cell.text)) return false;
  if (/^(y|yes|true|1|x|l|✓|dq|dsq)$/i.test(cell.text)) return true;
  throw unreadable(cell, 'yes or no');
}

/** In a row of several times, a remark such as DQ must not leave the wrong one standing. */
function checkUntiedRemarks(remarks: string[], row: Row): void {
  if (!remarks.some((text) => DQ.test(text) || NOT_A_FLAT_START.test(text))) return;
  throw new ReadError(
    'the row holds several times, and does not show which one its DQ or relay remark is about. Write DQ beside that time, or remove it',
    row.place,
  );
}

/** In a file of commas, an unquoted 1:05,20 is two cells, and the first would pass for 1:05.00. */
export function checkDecimalComma(table: TimesTable, row: Row, time: Cell): void {
  if (row.cells.length <= table.header.cells.length || !/^[\d:]+$/.test(time.text)) return;
  throw new ReadError(
    'the row has more cells than the header. Write times with a point, as in 1:05.20',
    time.place,
  );
}

/** What a time cell and the remarks in its row come to, or the reason why that is not a swim. */
export function readOutcome(table: TimesTable, row: Row, time: Cell, isOnlyTime: boolean): Outcome | string {
  const remarks = REMARKS.map((field) => table.text(row, field));
  if (isTicked(table.cell(row, 'dq'))) remarks.push('DQ');
  if (isTicked(table.cell(row, 'leadOff'))) remarks.push('lead-off');
  if (!isBlank(table.text(row, 'relay')) && !NO.test(table.text(row, 'relay')))
    remarks.push('relay', table.text(row, 'relay'));
  if (!isOnlyTime) checkUntiedRemarks(remarks, row);
  const texts = [time.text, ...(isOnlyTime ? remarks.filter(Boolean) : [])];
  const dq = texts.some((text) => DQ.test(text));
  const isLeadOff = texts.some((text) => LEAD_OFF.test(text));
  const round = parseRound(table.text(row, 'round')) ?? undefined;
  const written = time.text.replace(DQ, '').replace(LEAD_OFF, '').replace(/\(\)/, '').trim();
  const notSwum = NOT_SWUM.find(
    ([, spelling]) => spelling.test(written) || (isOnlyTime && spelling.test(table.text(row, 'status'))),
  )?.[0];
  if (!isLeadOff && texts.some((text) => NOT_A_FLAT_START.test(text))) return NOT_A_SWIM;
  if (notSwum || isBlank(written))
    return dq ? { digits: '', dq, leadOff: isLeadOff, round } : (notSwum ?? 'no time');
  const marked = parseMarkedTime(written);
  return marked.isConverted ? NOT_A_SWIM : { dq, leadOff: isLeadOff, round, ...marked };
}
