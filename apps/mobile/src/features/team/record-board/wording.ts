import { isTyped, type AccountSwim } from '@swimtrack/api/account-swims';
import type { BoardMark, BoardRecord, Contender } from '@swimtrack/core/club/record-board';
import { formatTime } from '@swimtrack/core/time';

const CONTENDERS_NAMED = 3;

export const isTypedMark = ({ swim }: BoardMark): boolean => swim !== null && isTyped(swim as AccountSwim);

export const holderNames = ({ holders }: BoardRecord): string =>
  holders.map(({ holder }) => holder).join(' and ');

/** "Close: Ann Lee (0.31 off), Bo Park (1.02 off)". */
export function closeLine(contenders: Contender[]): string {
  const named = contenders
    .slice(0, CONTENDERS_NAMED)
    .map(
      ({ swimmer, gapCs }) =>
        `${swimmer.name} (${gapCs > 0 ? `${formatTime(gapCs)} off` : 'has been that fast'})`,
    );
  const more = contenders.length - named.length;
  return `Close: ${named.join(', ')}${more > 0 ? ` and ${more} more` : ''}`;
}
