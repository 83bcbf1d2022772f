import { yearOf } from '@swimtrack/core/calendar';
import type { EventSex } from '@swimtrack/core/sex';
import type { Entrant } from '../batch.ts';
import { LIMITS, pastLimit } from '../limits.ts';
import { birthOf, isPossibleBirthYear } from '../meet/dates.ts';
import { memberIdOf } from '../meet/member-id.ts';
import { initialOf, parseName, type Name } from '../meet/names.ts';
import { affiliationOf } from '../meet/team.ts';
import type { ReadOptions } from '../options.ts';
import { ask } from '../question.ts';
import { ReadError } from '../read-error.ts';
import { isBlank, readSex, readWholeNumber } from '../sheet/cells.ts';
import type { Row } from '../sheet/grid.ts';
import { unreadable, type Cell } from '../sheet/table.ts';
import { namesSwimmers, type Field, type TimesTable } from './columns.ts';
import { parseLabel } from './label.ts';

const USA_SWIMMING_ID = /^[a-z\d*]{14}$/i;
// What a spreadsheet leaves of a long id that looked like a number.
const ROUNDED_ID = /^\d([.,]\d+)?e\+\d+$/i;

interface SwimmerRow {
  table: TimesTable;
  row: Row;
  options: ReadOptions;
}

/** A cell's text for storing: empty when blank. */
export function storedText({ text, place }: Cell): string {
  if (text.length > LIMITS.textLength) throw pastLimit("the text's length", LIMITS.textLength, place);
  return /^([-–—.?]*|#?n\/a)$/i.test(text) ? '' : text;
}

function readName({ table, row, options }: SwimmerRow): Name {
  const text = (field: Field) => storedText(table.cell(row, field));
  const middleInitial = initialOf(text('middleInitial'));
  const [givenName, familyName] = [text('givenName') || text('name'), text('familyName')];
  if (familyName && (table.has('givenName') || !givenName.includes(familyName))) {
    return { givenName, familyName, middleInitial };
  }
  const hasColumn = namesSwimmers(table);
  const written = text('name') || givenName || (hasColumn ? '' : options.swimmer?.trim());
  if (!written && !hasColumn) {
    throw new ReadError('the sheet does not say whose times these are', row.place, ask('swimmer'));
  }
  if (!written || !/\p{L}/u.test(written)) throw unreadable(table.cell(row, 'name'), "the swimmer's name");
  const name = parseName(written);
  return { ...name, middleInitial: middleInitial ?? name.middleInitial };
}

function readSwimmerSex({ table, row, options }: SwimmerRow, implied: EventSex | null) {
  const cell = table.cell(row, 'sex');
  const stated = isBlank(cell.text)
    ? (parseLabel(table.text(row, 'ageGroup'))?.sex ?? implied)
    : readSex(cell);
  const sex = stated === 'X' ? options.sex : (stated ?? options.sex);
  if (!sex) throw new ReadError("the swimmer's sex is not given", row.place, ask('sex'));
  return sex;
}

function readBirth({ table, row }: SwimmerRow, swimDate: string, readDate: (cell: Cell) => string) {
  const cell = table.cell(row, isBlank(table.text(row, 'birthDate')) ? 'birthYear' : 'birthDate');
  if (isBlank(cell.text)) return birthOf(null, swimDate);
  const date = cell.text.length > 4 ? readDate(cell) : null;
  const birthYear = date ? yearOf(date) : readWholeNumber(cell, 'a year of birth');
  if (!isPossibleBirthYear(birthYear, swimDate)) {
    throw new ReadError('the swimmer cannot have been born then and swum on this date', cell.place);
  }
  return date ? birthOf(date, swimDate) : { birthDate: null, birthYear };
}

/** An age group or a school class says too little to be an age, and is no fault. */
function readAge(cell: Cell): number | null {
  if (/^\d\d?([.,]\d+)?( ?y(ears?|rs?)?)?$/i.test(cell.text)) return parseInt(cell.text, 10) || null;
  if (!/[1-9]/.test(cell.text) || parseLabel(cell.text)) return null;
  throw unreadable(cell, 'an age');
}

function readMemberId({ table, row }: SwimmerRow): string | null {
  const localId = table.text(row, 'localId');
  const id = table.text(row, 'memberId') || (USA_SWIMMING_ID.test(localId) ? localId : '');
  return ROUNDED_ID.test(id) ? null : memberIdOf(id);
}

/** A row's swimmer, with no swims yet. `impliedSex` is that of the event or the section. */
export function readSwimmer(
  at: SwimmerRow,
  impliedSex: EventSex | null,
  swimDate: string,
  readDate: (cell: Cell) => string,
): Entrant {
  const { table, row, options } = at;
  const text = (field: Field) => storedText(table.cell(row, field));
  const lsc = /^[a-z]{2}$/i.test(text('lsc')) ? text('lsc') : '';
  return {
    ...readName(at),
    preferredName: text('preferredName') || null,
    sex: readSwimmerSex(at, impliedSex),
    ...readBirth(at, swimDate, readDate),
    age: readAge(table.cell(row, 'age')),
    memberId: readMemberId(at),
    ...affiliationOf('', text('team') || (options.team ?? ''), lsc),
    swims: [],
  };
}
