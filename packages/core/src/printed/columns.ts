import type { Round } from '../swim.ts';
import type { Line, Word } from './line.ts';

/** What the times under a heading are. */
export type TimeKind = 'seed' | Extract<Round, 'prelim' | 'semi' | 'final'>;

interface TimeColumn {
  kind: TimeKind;
  start: number;
  end: number;
}

/** The headings over an event's rows. */
export interface Columns {
  hasLanes: boolean;
  /** Missing over relays. */
  name: Word | undefined;
  /** Headed "Age", which a narrow cell breaks after "Ag", or "Yr" for a school year. */
  age: Word | undefined;
  /** Missing where the team has a line of its own. */
  team: Word | undefined;
  times: TimeColumn[];
  keepsLayout: boolean;
}

const TIME_HEADINGS: [TimeKind, RegExp][] = [
  ['seed', /^(seed|entry)$/i],
  ['prelim', /^prelims?$/i],
  ['semi', /^semi/i],
  ['final', /^(finals?|official)$/i],
];

/** Headings that touch are stored as one word: "AgeTeam". */
function partHeadings(word: Word): Word[] {
  const step = (word.end - word.start) / word.text.length;
  let end = word.start;
  return word.text
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .split(' ')
    .map((text) => {
      const start = end;
      end += text.length * step;
      return { ...word, text, start, end };
    });
}

/** Reads a line such as "Name Age Team Seed Time Finals Time Points". */
export function readColumns({ text, words: printed, keepsLayout }: Line): Columns | null {
  if (!/^(Lane|Ln|Pl|Place|Rank|Name|Team|School|Relay)(?![a-z])\D*$/.test(text)) return null;
  const words = printed.flatMap(partHeadings);
  const find = (heading: RegExp) => words.find((word) => heading.test(word.text));
  const times = words.flatMap(({ text: heading, start, end }, index) => {
    const kind = TIME_HEADINGS.find(([, spelling]) => spelling.test(heading))?.[0];
    const next = words[index + 1];
    return kind ? { kind, start, end: next?.text === 'Time' ? next.end : end } : [];
  });
  const name = find(/^(Name|Athlete)$/);
  const team = find(/^(Team|School|Club)$/);
  if (times.length === 0 || !(name ?? team)) return null;
  return { hasLanes: /^(Lane|Ln)/.test(text), name, age: find(/^(Age?|Yr|Year)$/), team, times, keepsLayout };
}
