import type { Feed } from '@swimtrack/api/feed/feed';
import { yearOf } from '@swimtrack/core/calendar';
import type { Row } from '../../db/tables.ts';
import { lookupKeys } from './keys.ts';

export type EntrantRow = Row<'entrants'>;

const FEED_PREFIX = 'feed:';

export const feedEntrantId = (swimmerId: string) => FEED_PREFIX + swimmerId;
export const isFromFeed = ({ id }: Pick<EntrantRow, 'id'>) => id.startsWith(FEED_PREFIX);

export function entrantOfFeed(swimmer: NonNullable<Feed['swimmers']>[number], swimmerId: string): EntrantRow {
  const [givenName = '', ...rest] = swimmer.name.split(/\s+/);
  const birthDate = swimmer.birthDate ?? null;
  const birthYear = birthDate ? yearOf(birthDate) : (swimmer.birthYear ?? null);
  const written = { givenName, familyName: rest.join(' '), birthDate, memberId: swimmer.memberId ?? null };
  return {
    id: feedEntrantId(swimmer.id),
    swimmerId,
    name: swimmer.name,
    preferredName: null,
    middleInitial: null,
    sex: swimmer.sex,
    birthYear,
    bornFrom: birthDate ?? (birthYear ? `${birthYear}-01-01` : null),
    bornTo: birthDate ?? (birthYear ? `${birthYear}-12-31` : null),
    teamId: swimmer.teamId ?? null,
    lsc: swimmer.lsc ?? null,
    ageGroup: swimmer.ageGroup ?? null,
    zone: swimmer.zone ?? null,
    ...written,
    ...lookupKeys(written),
  };
}
