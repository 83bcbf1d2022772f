import type { PublicationFacts } from './publication.ts';

export const LADDER_SERIES = 'usas-motivational-age-group';

export const isLadderEdition = ({ series }: PublicationFacts): boolean => series === LADDER_SERIES;

/** The age-group motivational standards in force on a date. Where two are, the one that began later. */
export function motivationalOn<P extends PublicationFacts>(
  publications: readonly P[],
  date: string,
): P | null {
  let inForce: P | null = null;
  for (const edition of publications) {
    const from = edition.validFrom ?? '';
    if (!isLadderEdition(edition) || date < from || date > (edition.validTo ?? date)) continue;
    if (!inForce || from > (inForce.validFrom ?? '')) inForce = edition;
  }
  return inForce;
}

/** "2026-2027" in "2026-2027 State Cuts". */
export const seasonInName = (name: string): string | null => /\b20\d\d(-20\d\d)?\b/.exec(name)?.[0] ?? null;

/** 2027 for the seasons "2027" and "2026-2027"; null for an undated publication. */
export function lastYearOf({ season }: PublicationFacts): number | null {
  const year = season?.match(/\d{4}/g)?.pop();
  return year ? Number(year) : null;
}

/** Leaves out every publication that a later edition of its series has replaced. */
export const newestEditions = <P extends PublicationFacts>(publications: readonly P[]): P[] =>
  publications.filter(
    (edition) =>
      edition.series === null ||
      !publications.some(
        (other) => other.series === edition.series && (lastYearOf(other) ?? 0) > (lastYearOf(edition) ?? 0),
      ),
  );

/** The newest edition of each USA Swimming national meet. */
export const nationalMeets = <P extends PublicationFacts>(publications: readonly P[]): P[] =>
  newestEditions(
    publications.filter(({ type, series }) => type === 'national' && series?.startsWith('usas-')),
  );
