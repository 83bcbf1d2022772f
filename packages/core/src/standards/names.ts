import { bandName } from '../age-group.ts';
import { sexName } from '../sex.ts';
import { isLadderEdition } from './editions.ts';
import type { PublicationFacts, StandardSet } from './publication.ts';

/** "Futures 2027". Own cuts go by the name that their user gave, since several may be "State". */
export const editionName = ({ shortName, season, name, isOwn }: PublicationFacts): string =>
  shortName && !isOwn ? [shortName, season].filter(Boolean).join(' ') : name;

/** "AA", "Futures" or "Winter Juniors Bonus": only a motivational letter stands on its own. */
export function cutName(publication: PublicationFacts, level: string): string {
  if (isLadderEdition(publication)) return level;
  const meet = publication.shortName ?? publication.name;
  return level === 'Qualifying' ? meet : `${meet} ${level}`;
}

/** "Girls 11-12 SCY". */
export const tableName = (set: Omit<StandardSet, 'id' | 'times'>): string =>
  `${sexName(set.sex, set.ageMax)} ${bandName(set)} ${set.course}`;

/** "USA Swimming 2024-2028", with a warning where the table is unconfirmed. */
export const sourceLine = ({ publisher, season, confirmed, isOwn }: PublicationFacts): string =>
  [
    isOwn && 'Your own cuts',
    [publisher, season ?? (!isOwn && '(undated)')].filter(Boolean).join(' '),
    !confirmed && 'unconfirmed',
  ]
    .filter(Boolean)
    .join(' · ');
