import type { Course } from '@swimtrack/core/event';
import { parseCourse } from '@swimtrack/core/event-spelling';
import type { Round } from '@swimtrack/core/swim';
import { isBlank, readTime } from '../sheet/cells.ts';
import type { Row } from '../sheet/grid.ts';
import { unreadable, type Cell } from '../sheet/table.ts';
import type { TimesTable } from './columns.ts';

const NOT_SWUM: [string, RegExp][] = [
  ['no-show', /^(ns|dns|dfs|no.?show)$/i],
  ['did not finish', /^dnf$/i],
  ['scratch', /^(scr|scratch(ed)?|wdr?|withdrawn)$/i],
  ['no time', /^(nt|no time|[0:.,]+)$/i],
];

const ROUND_SPELLINGS: [Round, RegExp][] = [
  ['prelim', /^(p|pre|prelim(s|inary|inaries)?|heats?)$/i],
  ['semi', /^semi(s|.?finals?)?$/i],
  ['swim-off', /^(so|swim.?off)$/i],
  ['final', /^(f|tf|fin|(timed |[abc] )?finals?)$/i],
  ['time-trial', /^(tt|time.?trial)$/i],
];

const DQ = /\b(dq|dsq|disqualified)\b/i;
const LEAD_OFF = /\blead.?off\b/i;
const NOT_A_FLAT_START = /^(relay|split)$|\brelay (split|leg)|\bflying start|\bconverted\b/i;

// An x marks an exhibition swim and a J a judge's decision. A small s is seconds, and a capital short course metres.
const MARKED_TIME = /^[xXJ]?([\d:.,'"]+(?:[eE]-\d+)?) ?(?:s|sec|([YySLl]|[SsLl][Cc][YyMm]))? ?([rR])?$/;

export interface Outcome {
  timeCs: number | null;
  dq: boolean;
  leadOff: boolean;
  course: Course | null;
  round: Round | null;
}

function isTicked(cell: Cell): boolean {
  if (isBlank(cell.text) || /^(no?|false|0)$/i.test(cell.text)) return false;
  if (/^(y|yes|true|1|x|✓|dq|dsq)$/i.test(cell.text)) return true;
  throw unreadable(cell, 'yes or no');
}

/** What a time cell and the remarks in its row come to, or the reason why that is not a swim. */
export function readOutcome(table: TimesTable, row: Row, time: Cell, isOnlyTime: boolean): Outcome | string {
  // Where a row holds several times, its remarks cannot be tied to one of them.
  const remarks = isOnlyTime
    ? (['status', 'round', 'place', 'notes'] as const).map((field) => table.text(row, field))
    : [];
  const texts = [time.text, ...remarks.filter(Boolean)];
  const dq = texts.some((text) => DQ.test(text)) || (isOnlyTime && isTicked(table.cell(row, 'dq')));
  const isLeadOff =
    texts.some((text) => LEAD_OFF.test(text)) || (isOnlyTime && isTicked(table.cell(row, 'leadOff')));
  const round = ROUND_SPELLINGS.find(([, spelling]) => spelling.test(table.text(row, 'round')))?.[0] ?? null;
  const written = time.text.replace(DQ, '').replace(/\(\)/, '').trim();
  const notSwum = NOT_SWUM.find(
    ([, spelling]) => spelling.test(written) || spelling.test(remarks[0] ?? ''),
  )?.[0];
  if (!isLeadOff && texts.some((text) => NOT_A_FLAT_START.test(text)))
    return 'relay leg, split or converted time';
  if (notSwum || isBlank(written)) {
    return dq ? { timeCs: null, dq, leadOff: isLeadOff, course: null, round } : (notSwum ?? 'no time');
  }
  const [, digits = written, course, leadOffMark] = MARKED_TIME.exec(written) ?? [];
  const timeCs = readTime(digits === time.text ? time : { text: digits, place: time.place });
  return {
    timeCs,
    dq,
    leadOff: isLeadOff || !!leadOffMark,
    course: course ? parseCourse(course) : null,
    round,
  };
}
