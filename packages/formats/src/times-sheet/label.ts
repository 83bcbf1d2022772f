import { parseBand } from '@swimtrack/core/age-group';
import { parseEvent, type SpelledEvent } from '@swimtrack/core/event-spelling';
import type { EventSex } from '@swimtrack/core/sex';
import { parseSex } from '../sheet/cells.ts';

export interface Label {
  sex: EventSex | null;
  event: SpelledEvent | null;
}

const MOST_WORDS = 12;
const EVENT_NUMBER = /^(event |#)#?\d+[a-z]?[:.]? /i;

/** Reads a heading as a programme prints it: "Girls", "Boys 9-10", "#3 Women 13 & Over 100 Yard Free". */
export function parseLabel(text: string): Label | null {
  const words: string[] = text.replace(EVENT_NUMBER, '').match(/[^ ()]+/g) ?? [];
  if (words.length > MOST_WORDS) return null;
  const sexAt = words.findIndex((word) => (word.length > 1 || words.length === 1) && parseSex(word));
  const sex = sexAt < 0 ? null : parseSex(words.splice(sexAt, 1).join());
  for (let bandLength = 0; bandLength <= words.length; bandLength++) {
    if (bandLength > 0 && !parseBand(words.slice(0, bandLength).join(' '))) continue;
    const event = parseEvent(words.slice(bandLength).join(' '));
    if (event || bandLength === words.length) return { sex, event };
  }
  return null;
}
