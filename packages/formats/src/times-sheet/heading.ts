import { coursesMentioned } from '../sheet/cells.ts';
import { fieldOfHeading, type Field } from './columns.ts';
import { parseCourses, parseLabel, type Label } from './label.ts';
import { parseNameCell } from './name-cell.ts';

/** What a heading says of the rows below it, or of a column. */
export interface Heading extends Label {
  /** Stand in for the cells that a row leaves empty. */
  cells?: Partial<Record<Field, string>>;
}

const DATE =
  /(?<![\d/.-])(\d{4}-\d\d-\d\d|\d\d?[-/.]\d\d?[-/.]\d{2,4})(?![\d/])|\b(?=jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{3,9}\.? \d\d?( ?[-–] ?\d\d?)?,? \d{4}|\b\d\d? (?=jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{3,9} \d{4}/i;
const MEET_WORD =
  /\b(meet|invit(e|ational)|classic|champ(s|ionships?)|open|dual|gala|cup|sectionals|regionals|zones|games|vs|nationals|futures|qualifier|splash|plunge|showdown|showcase|challenge|festival|pentathlon|intrasquad|kick-?off|sizzler)\b/i;
const TEAM_WORD = /\b(club|aquatics?|swim team|swimming|ymca|high school)\b/i;
const OTHER_WORD =
  /\b(times?|results?|season|course|group|squad|team|report|list|relays?|diving|free(style)?|back(stroke)?|breast(stroke)?|(butter)?fly|medley|girls|boys|women|men|day|session)\b/i;
const COURSE_AT_END = /( [-–|] | ?\()(scy|scm|lcm)\)?$/i;
const TEXT_FIELDS: Field[] = ['name', 'team', 'lsc', 'meet', 'date', 'birthDate', 'birthYear', 'memberId'];
const RACE_FIELDS: Field[] = ['sex', 'ageGroup', 'event', 'stroke', 'course', 'round'];

/** The lines that a report prints on each page. Their date is that of the report. */
export const isPageLine = (text: string): boolean =>
  /\b(page \d|printed|generated|exported|updated|as of|since|licensed to|continued)/i.test(text);

export const holdsDate = (text: string): boolean => DATE.test(text);
export const datesIn = (text: string): string[] => DATE.exec(text)?.slice(0, 1) ?? [];
export const namesMeet = (text: string): boolean => MEET_WORD.test(text);

/** "Swimmer: Ada Quill", in one cell or two, and any number of such pairs. */
export function parseLabelled(cells: string[]): Heading | null {
  let heading: Heading | null = null;
  for (const [index, cell] of cells.entries()) {
    const [, label, own] = /^([^:]+): ?(.*)$/.exec(cell) ?? [];
    const field = fieldOfHeading(label ?? (index === 0 && cells.length === 2 ? cell : ''));
    const value = own || cells[index + 1] || '';
    if (!field || /^(all|both|any|)$|:$/i.test(value)) continue;
    const before: Heading = heading ?? {};
    const race = RACE_FIELDS.includes(field) ? parseLabel(value) : null;
    if (race) heading = { ...before, ...race };
    else if (TEXT_FIELDS.includes(field)) {
      const dated = field === 'meet' ? parseDated(value)?.cells : null;
      heading = { ...before, cells: { ...before.cells, [field]: value, ...dated } };
    }
  }
  return heading;
}

const trimmed = (text: string) => text.replace(/\( ?\)/g, '').replace(/^[\s,|:–-]+|[\s,(|:–-]+$/g, '');

/** "Dual 1 (10/17/26)", "Oct 17, 2026 - Fall Classic - SCY", "Dual 1 10/17/26 | 50 Free". */
export function parseDated(text: string): Heading | null {
  const date = DATE.exec(text)?.[0];
  if (!date || isPageLine(text)) return null;
  const lastDay = new RegExp(`^ ?(-|–|to) ?(${DATE.source})`, 'i');
  const [before = '', after = ''] = text.split(date);
  const parts = `${before}${after.replace(lastDay, '')}`
    .replace(COURSE_AT_END, '|$2')
    .split('|')
    .map(trimmed);
  const [meet = '', ...labels] = parts.filter(Boolean);
  const whole = parseLabel([meet, ...labels].join(' '));
  if (whole?.event || whole?.courses) return { ...whole, cells: { date } };
  const label = parseLabel(labels.join(' '));
  return label && { ...label, cells: { date, meet } };
}

/** A meet or a club that is known by a word in its name. */
export function parseNamed(text: string): Heading | null {
  const courses = parseCourses(COURSE_AT_END.exec(text)?.[2] ?? '');
  const name = text.replace(COURSE_AT_END, '');
  const cells = MEET_WORD.test(name) ? { meet: name } : TEAM_WORD.test(name) ? { team: name } : null;
  if (!cells || /\b(girls|boys|women|men|relay|diving)\b|\b(25|50|[1-8]00)\b/i.test(name)) return null;
  return { cells, ...(courses && { courses }) };
}

/** `surely` where more than its capitals shows the text to be a swimmer's: a sex, an age, an id or "Family, Given". */
export function namesSwimmer(text: string): 'surely' | 'perhaps' | null {
  const cell = parseNameCell(text);
  const words = cell?.name.split(/[ ,]+/) ?? [];
  if (!cell || words.length < 2 || words.length > 5 || /[:&]/.test(cell.name)) return null;
  if (cell.memberId || /\b(dob|born)\b/i.test(cell.rest)) return 'surely';
  const isOther =
    TEAM_WORD.test(cell.name) || MEET_WORD.test(cell.name) || coursesMentioned(cell.name).length > 0;
  if (cell.sex && (cell.name.includes(',') ? cell.age || !isOther : cell.age && !isOther)) return 'surely';
  if (isOther || OTHER_WORD.test(cell.name.replace(/,.*|\bday$/i, ''))) return null;
  return cell.sex || cell.age || cell.name.includes(',') ? 'surely' : 'perhaps';
}
