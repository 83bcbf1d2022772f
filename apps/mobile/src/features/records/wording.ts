import type { RecordList } from '@swimtrack/api/records';
import { bandName } from '@swimtrack/core/age-group';
import { formatDate } from '@swimtrack/core/calendar';
import { swimmersOf, type Mark, type RecordScope } from '@swimtrack/core/records/record';
import { sexName } from '@swimtrack/core/sex';
import { joinFacts } from '@/ui/wording';

export const asOfText = ({ asOf }: RecordList) => (asOf ? `As of ${formatDate(asOf)}` : 'Date not given');

/** "Women", or "Girls 11-12". */
export function groupName(scope: RecordScope): string {
  const hasAges = scope.ageMin !== null || scope.ageMax !== null;
  return [scope.sex && sexName(scope.sex, scope.ageMax), hasAges && bandName(scope)]
    .filter(Boolean)
    .join(' ');
}

// An initial stays on the line of its surname.
const unbroken = (name: string) => name.replace(/^(\S\.?) /, '$1\u00A0');

export const holderText = (mark: Mark, event: string) =>
  swimmersOf(mark, event).map(unbroken).join(', ') || mark.holder;

/** Team and date, without the team where it stands in for the holder. */
export const originText = ({ holder, team, date }: Mark) =>
  joinFacts(team !== holder && team, date ? formatDate(date) : 'Date not known');

/** Each standing mark in words. A holder who equals their own time has not tied with anyone. */
export const holderLines = (marks: Mark[], event: string) =>
  marks.map((mark, index) => {
    const isEncore = mark.holder === marks[index - 1]?.holder;
    return {
      key: `${mark.holder} ${mark.date}`,
      meet: mark.meet,
      holder: isEncore ? null : `${index > 0 ? 'Tied by ' : ''}${holderText(mark, event)}`,
      origin: isEncore && mark.date ? `Swam the same time again: ${formatDate(mark.date)}` : originText(mark),
    };
  });
