import { nameWords } from '../names.ts';
import type { PastedResults, PastedSwim } from '../printed/pasted-results.ts';

/** Whose times are wanted from results that list many swimmers. */
export interface Wanted {
  name: string;
  /** One of `swimmersIn`, where the name alone did not find the swimmer. */
  picked?: string;
}

/** Tells namesakes apart: "Ada Quill, 12, OTTR-PC". */
const labelOf = ({ name, age, team }: PastedSwim) => [name, age, team].filter(Boolean).join(', ');

export const swimmersIn = ({ swims }: PastedResults): string[] => [...new Set(swims.map(labelOf))].sort();

/** The first and last words of a name, which outlast a middle name. */
function endsOf(name: string): string[] {
  const words = nameWords(name);
  return [words[0] ?? name, words.at(-1) ?? name];
}

/** One swimmer's swims and unread lines. Nothing is taken where the name fits two swimmers. */
export function ownResults(results: PastedResults, { name, picked }: Wanted): PastedResults {
  const isWanted = (swim: PastedSwim) =>
    picked ? labelOf(swim) === picked : endsOf(swim.name).join() === endsOf(name).join();
  const swims = results.swims.filter(isWanted);
  if (new Set(swims.map(labelOf)).size > 1) {
    return { swims: [], unread: [{ text: name, reason: 'Two swimmers have this name. Choose yours.' }] };
  }
  const ends = endsOf(swims[0]?.name ?? name);
  const unread = results.unread.filter(({ text }) => ends.every((word) => nameWords(text).includes(word)));
  if (swims.length + unread.length > 0) return { swims, unread };
  const reason =
    results.swims.length > 0
      ? 'Not in these results under this name. Choose the swimmer, or paste another event.'
      : 'These lines hold no results. A seed time is not a swim.';
  return { swims, unread: [{ text: name, reason }] };
}
