import { yearOf } from '@swimtrack/core/calendar';
import type { EventSex, Sex } from '@swimtrack/core/sex';
import { initialOf, parseName, type Name } from '@swimtrack/core/written-name';
import type { Entrant } from '../batch.ts';
import { LIMITS, pastLimit } from '../limits.ts';
import { birthOf, isPossibleBirthYear } from '../meet/dates.ts';
import { memberIdOf } from '../meet/member-id.ts';
import { affiliationOf, type Affiliation } from '../meet/team.ts';
import type { ReadOptions } from '../options.ts';
import { ask } from '../question.ts';
import { ReadError } from '../read-error.ts';
import { isBlank, readSex, readWholeNumber } from '../sheet/cells.ts';
import type { Row } from '../sheet/grid.ts';
import { headingKey, unreadable, type Cell } from '../sheet/table.ts';
import { namesSwimmers, type Field, type TimesTable } from './columns.ts';
import { parseLabel } from './label.ts';
import { lettersAreSexes, parseNameCell, USA_SWIMMING_ID, type NameCell } from './name-cell.ts';

// What a spreadsheet leaves of a long id that looked like a number.
const ROUNDED_ID = /^\d([.,]\d+)?e\+\d+$/i;

export interface SheetSwimmer extends Omit<Entrant, 'sex' | 'swims'> {
  sex: Sex | null;
  /** The age beside the name, which may be today's and not that at the swim. */
  listedAge: number | null;
  /** The sheet's own number or remark, which tells namesakes apart and means nothing elsewhere. */
  localId: string;
}

/** A cell's text for storing: empty when blank. */
export function storedText(cell: Cell): string {
  if (cell.text.length > LIMITS.textLength)
    throw pastLimit("the text's length", LIMITS.textLength, cell.place);
  return /^([-–—.?]*|#?n\/a)$/i.test(cell.text) ? '' : cell.text;
}

/** An age group or a school class says too little to be an age, and is no fault. TeamUnify adds today's age below. */
function readAge(cell: Cell): number | null {
  if (/^\d\d?([.,]\d+| \d\d?)?( ?y(ears?|rs?)?)?$/i.test(cell.text)) return parseInt(cell.text, 10) || null;
  if (!/[1-9]/.test(cell.text) || parseLabel(cell.text)) return null;
  throw unreadable(cell, 'an age');
}

/** Reads who each row of a sheet is about. */
export class SwimmerReader {
  private readonly table: TimesTable;
  private readonly options: ReadOptions;
  private readonly readDate: (cell: Cell) => string;
  private readonly letterIsSex: boolean;
  private readonly teams = new Map<string, Affiliation>();

  constructor(table: TimesTable, options: ReadOptions, readDate: (cell: Cell) => string) {
    this.table = table;
    this.options = options;
    this.readDate = readDate;
    const names = table.rows.values().filter(({ cells }) => cells.filter(Boolean).length > 1);
    this.letterIsSex = !table.has('sex') && lettersAreSexes(names.map((row) => table.text(row, 'name')));
  }

  /** `impliedSex` is that of the event or the section. `date` is that of the swim, or today. */
  read(row: Row, impliedSex: EventSex | undefined, date: string): SheetSwimmer {
    const { table } = this;
    const { name, cell } = this.readName(row);
    const localId = table.text(row, 'localId');
    const memberId =
      table.text(row, 'memberId') || (USA_SWIMMING_ID.test(localId) ? localId : cell.memberId) || '';
    const { birthDate, birthYear } = this.readBirth(row, date);
    const { team, lsc } = this.readTeam(row);
    const middle = this.text(row, 'middleInitial');
    return {
      givenName: name.givenName,
      familyName: name.familyName,
      middleInitial: initialOf(middle) ?? name.middleInitial,
      ...(/\p{L}{2}/u.test(middle) && { middleName: middle }),
      preferredName: this.text(row, 'preferredName') || cell.nickname,
      sex: this.readSex(row, cell.sex ?? impliedSex),
      birthDate,
      birthYear,
      age: readAge(table.cell(row, 'age')),
      memberId: ROUNDED_ID.test(memberId) ? null : memberIdOf(memberId),
      team,
      lsc,
      listedAge: cell.age,
      localId: localId + cell.rest,
    };
  }

  private text(row: Row, field: Field): string {
    return storedText(this.table.cell(row, field));
  }

  private nameCell(row: Row, field: Field, isPartOfName: boolean): NameCell {
    const text = this.text(row, field);
    const cell = parseNameCell(text, { isPartOfName, letterIsSex: this.letterIsSex });
    if (cell) return cell;
    const more = /\p{L}/u.test(text) ? ', or cannot be told from the digits or brackets in it' : '';
    throw unreadable(this.table.cell(row, field), `the swimmer's name${more}`);
  }

  private readName(row: Row): { name: Name; cell: NameCell } {
    const { table, options } = this;
    const givenField = this.text(row, 'givenName') ? 'givenName' : 'name';
    const [given, family] = [this.text(row, givenField), this.text(row, 'familyName')];
    if (family && (table.has('givenName') || !given.includes(family))) {
      const last = this.nameCell(row, 'familyName', true);
      const first = given ? this.nameCell(row, givenField, true) : null;
      const name = { givenName: first?.name ?? '', familyName: last.name, middleInitial: null };
      return { name, cell: first?.rest ? first : last };
    }
    const field = this.text(row, 'name') ? 'name' : givenField;
    const cell =
      given || namesSwimmers(table)
        ? this.nameCell(row, field, false)
        : parseNameCell(options.swimmer?.trim() ?? '');
    if (!cell) throw new ReadError('the sheet does not say whose times these are', row.place, ask('swimmer'));
    return { name: parseName(cell.name), cell };
  }

  private readSex(row: Row, implied: EventSex | undefined): Sex | null {
    const cell = this.table.cell(row, 'sex');
    const ageGroup = this.table.text(row, 'ageGroup');
    const stated = isBlank(cell.text)
      ? ((ageGroup ? parseLabel(ageGroup)?.sex : null) ?? implied)
      : readSex(cell);
    return (stated === 'X' ? null : stated) ?? this.options.sex ?? null;
  }

  private readBirth(row: Row, swimDate: string) {
    const cell = this.table.cell(row, isBlank(this.table.text(row, 'birthDate')) ? 'birthYear' : 'birthDate');
    if (isBlank(cell.text)) return birthOf(null, swimDate);
    const date = cell.text.length > 4 ? this.readDate(cell) : null;
    const birthYear = date ? yearOf(date) : readWholeNumber(cell, 'a year of birth');
    if (!isPossibleBirthYear(birthYear, swimDate)) {
      throw new ReadError('the swimmer cannot have been born then and swum on this date', cell.place);
    }
    return date ? birthOf(date, swimDate) : { birthDate: null, birthYear };
  }

  /** Rows share one object for each team, which matters in a long sheet. */
  private readTeam(row: Row): Affiliation {
    const [team, lsc] = [this.text(row, 'team') || (this.options.team ?? ''), this.text(row, 'lsc')];
    const key = `${lsc}\n${team}`;
    let known = this.teams.get(key);
    if (!known) {
      const isLscFirst = headingKey(this.table.text(this.table.header, 'team')) === 'lscteam';
      const [, ownLsc = lsc, name = team] = (isLscFirst && /^([A-Z]{2})-(.+)$/.exec(team)) || [];
      known = affiliationOf('', name, /^[a-z]{2}$/i.test(ownLsc) ? ownLsc : '');
      this.teams.set(key, known);
    }
    return known;
  }
}
