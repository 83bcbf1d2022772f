/** Programs fill an unknown id with zeros, stars or a word, which would join strangers into one swimmer. */
export const memberIdOf = (text: string): string | null =>
  /[1-9]/.test(text) && text.length <= 40 ? text.toUpperCase() : null;
