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

/** The feed's word first, then the most recent swim's. Ties never depend on the order of imports. */
function byAuthority(id: string, { entrants, lastSwumAs }: Evidence): EntrantRow[] {
  const rank = (entrant: EntrantRow) =>
    `${Number(entrant.id === feedEntrantId(id))}${Number(!isFromFile(entrant.id))}${lastSwumAs(entrant.id) ?? '0'}` +
    `${String(entrant.name.length).padStart(3)}${entrant.name}${entrant.birthDate}${entrant.memberId}`;
  return entrants.length > 1 ? entrants.toSorted((a, b) => (rank(a) < rank(b) ? 1 : -1)) : entrants;
}

function birthYearOf(entrants: EntrantRow[]): number | null {
  const stated = entrants.find((entrant) => entrant.birthYear !== null)?.birthYear;
  if (stated) return stated;
  const from = Math.max(...entrants.map(({ bornFrom }) => (bornFrom ? yearOf(bornFrom) : -Infinity)));
  const to = Math.min(...entrants.map(({ bornTo }) => (bornTo ? yearOf(bornTo) : Infinity)));
  return from === to ? from : null;
}

/** What is known of a swimmer from the ways they were written and from their latest swim. */
export function profileOf(id: string, evidence: Evidence): Profile | null {
  const entrants = byAuthority(id, evidence);
  const [first] = entrants;
  if (!first) return null;
  const stated = isFromFile(first.id) ? undefined : first;
  const { latest, lscOfTeam } = evidence;
  // Whom files name is a swimmer only while they have a swim.
  if (!stated && !latest) return null;

  const birthDate = entrants.find((entrant) => entrant.birthDate)?.birthDate ?? null;
  const fullId = entrants.find(({ memberId }) => memberId && memberId.length !== 12)?.memberId;
  // The feed's team stands until a file has the swimmer's latest swim.
  const club = isFromFile(latest?.entrantId) ? undefined : stated;
  const teamId = club?.teamId ?? latest?.teamId ?? null;
  const swumIn = latest?.teamId === teamId ? latest.lsc : null;
  const lsc = club?.lsc ?? swumIn ?? (teamId && lscOfTeam(teamId));
  return {
    name: (stated ?? entrants.find(({ name }) => isMixedCase(name)) ?? first).name,
    sex: first.sex,
    birthDate,
    birthYear: birthDate ? yearOf(birthDate) : birthYearOf(entrants),
    memberId: stated?.memberId ?? fullId ?? entrants.find(({ memberId }) => memberId)?.memberId ?? null,
    ageGroup: latest?.age == null ? (stated?.ageGroup ?? null) : bandName(ageGroupOf(latest.age)),
    teamId,
    lsc,
    zone: zoneOf(lsc) ?? stated?.zone ?? null,
  };
}
