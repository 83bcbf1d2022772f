import { ageGroupOf, bandName } from '@swimtrack/core/age-group';
import { yearOf } from '@swimtrack/core/calendar';
import { zoneOf } from '@swimtrack/core/lsc';
import type { Row } from '../../db/tables.ts';
import { feedEntrantId, isFromFile, type EntrantRow } from '../identity/entrant.ts';
import { isMixedCase } from '../identity/keys.ts';

export type Profile = Omit<Row<'swimmers'>, 'id' | 'hidden' | 'mergedInto' | 'revision'>;
export type LatestSwim = Pick<Row<'swims'>, 'teamId' | 'lsc' | 'age' | 'entrantId'>;

export interface Evidence {
  entrants: EntrantRow[];
  /** The date of the last standing swim of an entrant, where the entrants disagree. */
  lastSwumAs: (entrantId: string) => string | undefined;
  latest: LatestSwim | undefined;
  lscOfTeam: (teamId: string) => string | null;
}

/** Sorts the ways in which a swimmer was written, so that the one to believe comes first. */
function mostTrustedFirst(id: string, { entrants, lastSwumAs }: Evidence): EntrantRow[] {
  const merits: ((entrant: EntrantRow) => number | string)[] = [
    // What the feed states of this very id, then of an id that was merged into it.
    (entrant) => Number(entrant.id === feedEntrantId(id)),
    (entrant) => Number(!isFromFile(entrant.id)),
    // The latest meet has the name that she goes by now.
    (entrant) => lastSwumAs(entrant.id) ?? '',
    // "Alexandra" before "Alex".
    ({ name }) => name.length,
    // Anything, so that the order of imports never decides.
    ({ name, birthDate, memberId }) => `${name}${birthDate}${memberId}`,
  ];
  return entrants.toSorted((a, b) => {
    const merit = merits.find((of) => of(a) !== of(b));
    return merit ? (merit(a) < merit(b) ? 1 : -1) : 0;
  });
}

/** SDIF keeps only this much of a 14-character member id. */
const CUT_ID_LENGTH = 12;

/** A stated year, or the only one that fits every age: 12 in January 2026 and 13 in December make it 2013. */
function birthYearOf(entrants: EntrantRow[]): number | null {
  const stated = entrants.find((entrant) => entrant.birthYear !== null)?.birthYear;
  if (stated) return stated;
  const from = Math.max(...entrants.map(({ bornFrom }) => (bornFrom ? yearOf(bornFrom) : -Infinity)));
  const to = Math.min(...entrants.map(({ bornTo }) => (bornTo ? yearOf(bornTo) : Infinity)));
  return from === to ? from : null;
}

/** What is known of a swimmer from the ways they were written and from their latest swim. */
export function profileOf(id: string, evidence: Evidence): Profile | null {
  const entrants = mostTrustedFirst(id, evidence);
  const [first] = entrants;
  if (!first) return null;
  const fromFeed = isFromFile(first.id) ? undefined : first;
  const { latest, lscOfTeam } = evidence;
  // Someone whom only files name stops being a swimmer when a reissue or an undo takes their last swim.
  if (!fromFeed && !latest) return null;

  const birthDate = entrants.find((entrant) => entrant.birthDate)?.birthDate ?? null;
  const fullId = entrants.find(({ memberId }) => memberId && memberId.length !== CUT_ID_LENGTH)?.memberId;
  // The team is that of the latest swim. The feed may know of a move since, unless that swim came from a file.
  const club = isFromFile(latest?.entrantId) ? undefined : fromFeed;
  const teamId = club?.teamId ?? latest?.teamId ?? null;
  const swumIn = latest?.teamId === teamId ? latest.lsc : null;
  const lsc = club?.lsc ?? swumIn ?? (teamId && lscOfTeam(teamId));
  return {
    // "Ada Quill" is better than a newer "ADA QUILL".
    name: (fromFeed ?? entrants.find(({ name }) => isMixedCase(name)) ?? first).name,
    sex: first.sex,
    birthDate,
    birthYear: birthDate ? yearOf(birthDate) : birthYearOf(entrants),
    memberId: fromFeed?.memberId ?? fullId ?? entrants.find(({ memberId }) => memberId)?.memberId ?? null,
    ageGroup: latest?.age == null ? (fromFeed?.ageGroup ?? null) : bandName(ageGroupOf(latest.age)),
    teamId,
    lsc,
    zone: zoneOf(lsc) ?? fromFeed?.zone ?? null,
  };
}
