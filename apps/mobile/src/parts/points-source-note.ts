import type { PointsRow } from '@swimtrack/core/points/row';

/** Where some Power Points came from, and how far to trust them. */
export function powerPointsNote(rows: readonly (PointsRow | undefined)[]): string {
  const has = (source: PointsRow['source']) => rows.some((row) => row?.source === source);
  const sentences = [
    (has('bundled') || has('estimated')) &&
      'Unofficial: USA Swimming does not publish its formula, so these points follow a curve fitted to its scores.',
    has('estimated') &&
      'With no published score for this age and event, the curve is estimated from similar ones.',
    has('imported') && "Uses a table supplied by this server's operator.",
  ];
  return sentences.filter(Boolean).join(' ');
}
