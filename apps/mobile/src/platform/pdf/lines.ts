/** In ems, a little over the page font's own widths: a phone's print engine cannot be asked for them. */
function widthOfLetter(letter: string): number {
  if (/[ijlftrI .,:;'’·()-]/.test(letter)) return 0.34;
  if (/[mwMW%@]/.test(letter)) return 0.95;
  if (/[A-Z&]/.test(letter)) return 0.75;
  return letter < '\u2000' ? 0.6 : 1;
}

export const widthOf = (text: string, size: number): number =>
  size * [...text].reduce((sum, letter) => sum + widthOfLetter(letter), 0);

/** Breaks text between words, and inside a word that is wider than a line. */
export function linesOf(text: string, size: number, width: number): string[] {
  const lines: string[] = [];
  let line = '';
  const add = (piece: string) => {
    if (line !== '' && widthOf(line + piece, size) > width) {
      lines.push(line);
      line = piece.trimStart();
    } else line = (line + piece).trimStart();
  };
  for (const word of text.trim().split(/\s+/)) {
    for (const piece of widthOf(word, size) > width ? ` ${word}` : [` ${word}`]) add(piece);
  }
  return line === '' ? lines : [...lines, line];
}

/** At most `most` lines, the last ending in "…" where the text goes on. */
export function firstLinesOf(text: string, size: number, width: number, most: number): string[] {
  const lines = linesOf(text, size, width);
  return lines.length > most ? [...lines.slice(0, most - 1), `${lines[most - 1]}…`] : lines;
}
