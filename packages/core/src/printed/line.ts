/** A word and where it lies across its column, in characters. */
export interface Word {
  text: string;
  start: number;
  end: number;
  /** More than a single space sets it apart from the word before. */
  opensCell: boolean;
}

/** One line of one column of a report, whether it came from a PDF, a web page or the clipboard. */
export interface Line {
  /** The words, a space apart. */
  text: string;
  words: Word[];
  /** False when copying has squeezed out the spaces, so that where a word lies says nothing. */
  keepsLayout: boolean;
  /** Part of what heads a page: the licensee, the meet and the kind of report. */
  isTitle: boolean;
  page: number | null;
  column: number;
}

/** A line without its words: enough to show it to the user. */
export type Quote = Pick<Line, 'text' | 'page' | 'column'>;

/** No report has wider lines. The rest of a longer one is not looked at. */
const LONGEST_LINE = 400;

// A long team name runs into the seed: "Swim and Di2:38.32". One or two marks, as in "XJ", belong to the time.
const RUNS_INTO_TIME = /^(?![xXJ*]{1,2}\d|r:)(.*[^\d:.(+])((?:\d{1,2}:)?\d\d\.\d\d\D*)$/;
const SHORTEST_JOINED = 'Di38.32'.length;

/** Print drivers store the f of "fl" and "fi" as a Greek letter. */
export const restoreLigatures = (text: string): string => text.replace(/\u03D0/g, 'f');

/** Adds the words of a run of text that starts at `start` and whose characters are `step` wide. */
export function addWords(words: Word[], printed: string, start: number, step: number): void {
  // A heat sheet rules a blank in which to write the result.
  const run = printed.includes('_') ? printed.replace(/_/g, ' ') : printed;
  if (run.length < SHORTEST_JOINED && !run.includes(' '))
    return void words.push({ text: run, start, end: start + run.length * step, opensCell: true });
  let at = 0;
  let opensCell = true;
  const add = (text: string) => {
    words.push({ text, start: start + at * step, end: start + (at + text.length) * step, opensCell });
    at += text.length;
  };
  for (const text of run.slice(0, LONGEST_LINE).split(' ')) {
    const joined = text.length >= SHORTEST_JOINED ? RUNS_INTO_TIME.exec(text) : null;
    if (joined) joined.slice(1).forEach(add);
    else if (text) add(text);
    opensCell = text === '';
    at++;
  }
}

export const textOf = (words: readonly Word[]): string =>
  words
    .map(({ text }) => text)
    .join(' ')
    .slice(0, LONGEST_LINE);
