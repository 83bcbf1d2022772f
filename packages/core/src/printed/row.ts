import type { Sex } from '../sex.ts';
import type { Columns, TimeKind } from './columns.ts';
import { textOf, type Line, type Word } from './line.ts';
import { isOutcome, outcomesIn, type Outcome } from './outcome.ts';
import { AGE, bareName, SCHOOL_YEAR, SEX_LETTERS } from './swimmer-cells.ts';

/** One line of a swimmer or a relay team, in results, a heat sheet or a psych sheet. */
export interface Row {
  /** The place, lane or rank that starts the row. */
  number: number | null;
  /** As printed. Null for a relay. */
  name: string | null;
  sex: Sex | null;
  age: number | null;
  /** A school year, such as "10" or "SO". */
  year: string | null;
  team: string | null;
  relayLetter: string | null;
  /** From left to right. The kind is null where no heading tells it. */
  times: { kind: TimeKind | null; outcome: Outcome }[];
}

type Who = Pick<Row, 'name' | 'sex' | 'age' | 'year' | 'team' | 'relayLetter'>;

/** A place, lane or rank. A star marks a tie, and dashes a swim with no place. */
export const ROW_NUMBER = /^(?:\*?(\d{1,3})|[-–—]{1,3}|X)$/;

/** How far a cell may start from its heading, in characters. */
const NEAR = 1.2;
const NAME_INDENT = 2.5;

/** The word that starts under the team's heading, if the row is laid out as its headings are. */
function teamUnderHeading(words: readonly Word[], { name, team }: Columns): number {
  if (!name || !team || Math.abs((words[0]?.start ?? 0) - name.start) > NAME_INDENT) return -1;
  let nearest = -1;
  let distance = NEAR;
  words.forEach(({ start }, index) => {
    if (index === 0 || Math.abs(start - team.start) > distance) return;
    nearest = index;
    distance = Math.abs(start - team.start);
  });
  return nearest;
}

function swimmer(
  name: readonly Word[],
  middle: string | null,
  team: readonly Word[],
  columns: Columns | null,
): Who {
  const [, letter = '', figures = null] = AGE.exec(middle ?? '') ?? [];
  // "09" is a grade under any heading.
  const isAge =
    figures !== null && !figures.startsWith('0') && (columns?.age?.text ?? 'Age').startsWith('Ag');
  return {
    name: bareName(textOf(name)),
    sex: SEX_LETTERS[letter] ?? null,
    age: isAge ? Number(figures) : null,
    year: isAge ? null : (figures ?? middle),
    team: textOf(team) || null,
    relayLetter: null,
  };
}

function swimmerByLayout(words: readonly Word[], teamAt: number, columns: Columns): Who {
  const name = words.slice(0, teamAt);
  const team = words.slice(teamAt);
  const last = name[teamAt - 1];
  if (!last || !columns.age || last.end <= columns.age.start) return swimmer(name, null, team, columns);
  // A long name reaches under the age too, and may touch it.
  const isMiddle = /^\d\d?$/.test(last.text) || SCHOOL_YEAR.test(last.text) || last.opensCell;
  if (isMiddle && teamAt > 1) return swimmer(name.slice(0, -1), last.text, team, columns);
  const [, text = last.text, age = null] = /^(\D+)(\d\d?)$/.exec(last.text) ?? [];
  return swimmer([...name.slice(0, -1), { ...last, text }], age, team, columns);
}

/** Without a layout to go by, the name ends at the age, or else at a gap, or else before a team's code. */
function swimmerByWords(words: readonly Word[], columns: Columns | null): Who | null {
  const isMiddle = (word: Word | undefined) => word && (AGE.test(word.text) || SCHOOL_YEAR.test(word.text));
  // The last of two, since "Jr" may end the name.
  const middleAt = words.findIndex(
    (word, index) => index > 0 && isMiddle(word) && (AGE.test(word.text) || !isMiddle(words[index + 1])),
  );
  const middle = words[middleAt];
  if (middle) return swimmer(words.slice(0, middleAt), middle.text, words.slice(middleAt + 1), columns);
  if (columns && !columns.team) return swimmer(words, null, [], columns);
  const gapAt = words.findIndex((word, index) => index > 0 && word.opensCell);
  const codeAt =
    words.length > 2 && /^[A-Z][A-Z\d-]+$/.test(words[words.length - 1]?.text ?? '') ? words.length - 1 : -1;
  const teamAt = gapAt > 0 ? gapAt : codeAt;
  return teamAt > 0 ? swimmer(words.slice(0, teamAt), null, words.slice(teamAt), columns) : null;
}

function relayTeam(words: readonly Word[]): Who {
  const letter =
    words.length > 1 ? /^'?([A-Z])'?$/.exec(words[words.length - 1]?.text ?? '')?.[1] : undefined;
  const team = textOf(letter ? words.slice(0, -1) : words);
  return { name: null, sex: null, age: null, year: null, team, relayLetter: letter ?? null };
}

/** Points lie right of the last heading. Only a row with an empty cell needs each time matched to a heading. */
function timesByLayout(all: readonly Outcome[], { times }: Columns): Row['times'] {
  const outcomes = all.filter(({ start }) => start < (times[times.length - 1]?.end ?? 0));
  const isFull = outcomes.length === times.length;
  return outcomes.flatMap((outcome, index) => {
    const overlaps = times.map(
      ({ start, end }) => Math.min(outcome.end, end) - Math.max(outcome.start, start),
    );
    const most = Math.max(...overlaps);
    const column = times[isFull ? index : most > 0 ? overlaps.indexOf(most) : -1];
    return column ? { kind: column.kind, outcome } : [];
  });
}

/** Half points, such as 16.50, are far less than the time before them. */
const withoutPoints = (outcomes: readonly Outcome[]) =>
  outcomes.filter(
    ({ timeCs }, index) =>
      timeCs === null || timeCs % 50 !== 0 || timeCs >= (outcomes[index - 1]?.timeCs ?? 0) / 2,
  );

function timesByOrder(all: readonly Outcome[], columns: Columns | null): Row['times'] {
  const outcomes = withoutPoints(all);
  // Whatever the headings were, the first of two times may be a seed and the second was swum.
  if (!columns)
    return outcomes
      .slice(0, 2)
      .slice(-1)
      .map((outcome) => ({ kind: null, outcome }));
  return columns.times.flatMap(({ kind }, index) => {
    const outcome = outcomes[index];
    return outcome ? { kind, outcome } : [];
  });
}

/** A team may be called NT or NS. Without a layout, that shows in one outcome more than there are headings. */
function startOfTimes(words: readonly Word[], teamAt: number, columns: Columns | null): number {
  const first = words.findIndex((word, index) => index > Math.max(teamAt, 0) && isOutcome(word.text));
  const isTeam =
    teamAt < 0 &&
    /^N[TS]$/.test(words[first]?.text ?? '') &&
    withoutPoints(outcomesIn(words.slice(first + 1))).length === columns?.times.length;
  return isTeam ? first + 1 : first;
}

/** Null for a line that is not a number, a name or team, and then times. */
export function readRow(line: Line, columns: Columns | null, isRelay: boolean): Row | null {
  const lead = ROW_NUMBER.exec(line.words[0]?.text ?? '');
  const words = line.words.slice(1);
  // A club's name may start with a number, as in "42 Swim".
  if (!lead || !words.slice(0, isRelay ? 2 : 1).some(({ text }) => /\p{L}/u.test(text))) return null;
  // The number lies left of the names, unless each line was trimmed when it was copied.
  const isInPlace = (line.words[0]?.start ?? 0) < ((columns?.name ?? columns?.team)?.start ?? 0);
  const layout = line.keepsLayout && columns?.keepsLayout && isInPlace ? columns : null;
  const teamAt = layout && !isRelay ? teamUnderHeading(words, layout) : -1;
  const timesAt = startOfTimes(words, teamAt, columns);
  if (timesAt < 0) return null;
  const before = words.slice(0, timesAt);
  const outcomes = outcomesIn(words.slice(timesAt));
  const who = isRelay
    ? relayTeam(before)
    : layout && teamAt > 0
      ? swimmerByLayout(before, teamAt, layout)
      : swimmerByWords(before, columns);
  if (!who || /\b\d+\b|:/.test(who.name ?? '') || who.team?.endsWith(':')) return null;
  const placed = layout ? timesByLayout(outcomes, layout) : [];
  // The first outcome of a row is always a time. Under no heading, the row has been shifted.
  const times = placed[0]?.outcome === outcomes[0] ? placed : timesByOrder(outcomes, columns);
  const { name, sex, age, year, team, relayLetter } = who;
  return { number: lead[1] ? Number(lead[1]) : null, name, sex, age, year, team, relayLetter, times };
}
