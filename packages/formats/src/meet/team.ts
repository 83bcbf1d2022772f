import type { Entrant } from '../batch.ts';

export type Affiliation = Pick<Entrant, 'team' | 'lsc'>;

export const NO_TEAM: Affiliation = { team: null, lsc: null };

// Not every code that starts with UN: UNAC and UNC are clubs.
const UNATTACHED = /^un(?:att?)?(?:[- ]([a-z]{2}))?$|^unatt\b|\bun-?attached/i;

export function affiliationOf(code: string, name: string, lsc: string): Affiliation {
  const unattached = UNATTACHED.exec(code) ?? UNATTACHED.exec(name);
  const knownLsc = (lsc || unattached?.[1])?.toUpperCase() ?? null;
  if (unattached || !(name || code)) return { team: null, lsc: knownLsc };
  return { team: { code: code || null, name: name || code, lsc: knownLsc }, lsc: knownLsc };
}
