import { COURSE_LETTERS, eventName } from '@swimtrack/core/event';
import { lacksCut, standingLine, type Offer } from '@swimtrack/core/meet-entries/offers';
import { isAway } from '@swimtrack/core/meet-entries/schedule';
import { courseOf, type TargetMeet } from '@swimtrack/core/season-planning/meet';
import { isNearMiss } from '@swimtrack/core/season-planning/suggestions';
import { isMet, type VerdictStatus } from '@swimtrack/core/season-planning/verdict';
import { formatGap, formatTime } from '@swimtrack/core/time';
import { offerIn, type GridColumn } from './columns';
import type { Terms } from './data';
import type { Member } from './members';
import { entriesOf } from './tally';

export interface Cell {
  /** The time that would be entered, over a word on it. The key under the grid explains the marks. */
  text: string;
  look: 'plain' | 'open' | 'near' | 'met' | 'entered' | 'doubtful';
  spoken: string;
  isEntered: boolean;
  canToggle: boolean;
}

const WORD_OF_STATUS: Partial<Record<VerdictStatus, string>> = {
  qualified: 'Cut',
  'window-unknown': 'Cut?',
  bonus: 'Bonus',
  'too-old': 'Old time',
  'too-late': 'Too late',
  'cannot-tell': 'Age?',
};

const ENTERED_WORD_OF_STATUS: Partial<Record<VerdictStatus, string>> = {
  qualified: 'In',
  'window-unknown': 'In?',
  bonus: 'Bonus',
  'cannot-tell': 'Age?',
};

/** "1:05.20", with a letter for another course than the meet's, or "NT". */
export const entryTime = (meet: TargetMeet, { swim, timeCs }: Offer): string =>
  swim && timeCs !== null
    ? formatTime(timeCs) + (swim.course === courseOf(meet) ? '' : COURSE_LETTERS[swim.course])
    : 'NT';

function notEntered(offer: Offer): [word: string, Cell['look']] {
  const { verdict, isTooFast, isAgeSure, host, swim } = offer;
  if (isTooFast) return ['Too fast', 'plain'];
  if (!verdict) return [isAgeSure ? `#${host?.number}` : 'Age?', swim ? 'open' : 'plain'];
  const word = WORD_OF_STATUS[verdict.status] ?? (verdict.gapCs === null ? ' ' : formatGap(verdict.gapCs));
  if (isMet(verdict)) return [word, 'met'];
  return [word, isNearMiss(verdict) || verdict.status === 'bonus' ? 'near' : 'plain'];
}

function entered(offer: Offer, isBonus: boolean, hasBonusRule: boolean): [word: string, Cell['look']] {
  const { verdict, isTooFast, isAgeSure } = offer;
  if (isTooFast) return ['Barred', 'doubtful'];
  if (isBonus) return ['Bonus', 'entered'];
  if (!verdict) return isAgeSure ? ['In', 'entered'] : ['Age?', 'doubtful'];
  const word =
    hasBonusRule && verdict.status === 'bonus' ? undefined : ENTERED_WORD_OF_STATUS[verdict.status];
  return [word ?? 'No cut', lacksCut(offer) ? 'doubtful' : 'entered'];
}

/** One swimmer's cells. An entry in an event that the meet does not have for them is shown too, so that it can be taken out. */
export function cellsOf(
  terms: Terms,
  member: Member,
  events: readonly string[],
  columns: readonly GridColumn[],
) {
  const { bonus } = terms.rules;
  const away = terms.awayOf(member.id);
  const { bonuses } = entriesOf(terms, member, events);
  return columns.map((column): Cell => {
    const offer = offerIn(member, column);
    const title = `${member.profile.swimmer.name}, ${eventName(column.event)}`;
    if (!offer) {
      const isEntered = events.includes(column.event) && !member.offers.has(column.event);
      const [text, look] = isEntered ? (['NT\n✓ Barred', 'doubtful'] as const) : (['', 'plain'] as const);
      return { text, look, spoken: `${title}, not offered`, isEntered, canToggle: isEntered };
    }
    const isEntered = events.includes(column.event);
    const isGone = isAway(away, offer.host);
    const isBonus = bonuses.some((each) => each === offer);
    const [word, look] = isGone
      ? (['Away', isEntered ? 'doubtful' : 'plain'] as const)
      : isEntered
        ? entered(offer, isBonus, bonus !== null)
        : notEntered(offer);
    const marks =
      (offer.swim?.unofficial ? '*' : '') + (offer.verdict?.doubts.includes('altitude') ? '^' : '');
    const time = offer.swim || isEntered ? entryTime(member.meet, offer) + marks : '–';
    return {
      text: `${time}\n${isEntered ? '✓ ' : ''}${word}`,
      look,
      spoken: `${title}, ${isGone ? 'away' : standingLine(offer)}`,
      isEntered,
      canToggle: true,
    };
  });
}
