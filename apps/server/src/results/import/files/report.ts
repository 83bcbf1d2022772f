import { countOf, formatCount } from '@swimtrack/core/numbers';
import { addCounts, type Counts } from '../../../db/shared-data/writer.ts';
import type { FileOutcome } from './import-file.ts';

/** The tables that the operator knows of, in the order in which they are reported. */
const NOUNS: [table: keyof Counts, noun: string][] = [
  ['swims', 'swim'],
  ['swimmers', 'swimmer'],
  ['teams', 'team'],
  ['meets', 'meet'],
  ['standardSets', 'standard set'],
  ['publications', 'publication'],
  ['recordLists', 'record list'],
  ['recordSwims', 'record'],
  ['performerLists', 'performer list'],
  ['pointsRows', 'points row'],
  ['officialRanks', 'official rank'],
];

const MOST_MEETS_NAMED = 2;

export const shownCounts = (counts: Counts): Counts =>
  Object.fromEntries(NOUNS.flatMap(([table]) => (counts[table] ? [[table, counts[table]]] : [])));

/** "added 312 swims, 1 meet; changed 2 swims", or "nothing changed". */
export function describeCounts(counts: Counts): string {
  const parts = (['added', 'changed', 'removed'] as const).flatMap((verb) => {
    const things = NOUNS.flatMap(([table, noun]) =>
      counts[table]?.[verb] ? countOf(counts[table][verb], noun) : [],
    );
    return things.length > 0 ? `${verb} ${things.join(', ')}` : [];
  });
  return parts.join('; ') || 'nothing changed';
}

export function describeOutcome(outcome: FileOutcome): string {
  if ('error' in outcome) {
    return outcome.status === 'failed'
      ? `${outcome.file}: ${outcome.error}\n  Nothing from this file was stored.`
      : `${outcome.file}: left alone, as it is not a file to import (${outcome.error})`;
  }
  const { file, meets, counts, importId, swimsRead, skipped, notes } = outcome;
  const title = meets.length > MOST_MEETS_NAMED ? countOf(meets.length, 'meet') : meets.join(', ');
  const held = swimsRead - (counts.swims?.added ?? 0) - (counts.swims?.changed ?? 0);
  const reasons = Object.entries(skipped).map(([reason, count]) => `${reason} ${formatCount(count)}`);
  return [
    `${file}${title && `: ${title}`}`,
    `${importId ? `import ${importId}: ` : ''}${describeCounts(counts)}`,
    held > 0 && `${countOf(held, 'swim')} already stored, from this or a newer or fuller file`,
    reasons.length > 0 && `skipped: ${reasons.join(', ')}`,
    ...notes,
  ]
    .filter(Boolean)
    .join('\n  ');
}

export function summaryOf(outcomes: FileOutcome[], dryRun: boolean) {
  const totals = outcomes.reduce<Counts>(
    (sum, outcome) => ('counts' in outcome ? addCounts(sum, outcome.counts) : sum),
    {},
  );
  return {
    dryRun,
    files: outcomes.map((outcome) =>
      'counts' in outcome ? { ...outcome, counts: shownCounts(outcome.counts) } : outcome,
    ),
    totals: shownCounts(totals),
    failed: outcomes.filter(({ status }) => status === 'failed').length,
  };
}

export function describeSummary({ dryRun, files, totals, failed }: ReturnType<typeof summaryOf>): string {
  const bad = files.filter(({ status }) => status === 'failed').map(({ file }) => `\n  ${file}`);
  return [
    files.length > 1 && `${countOf(files.length, 'file')}: ${describeCounts(totals)}.`,
    files.length > 1 && failed > 0 && `${countOf(failed, 'file')} could not be imported:${bad.join('')}`,
    dryRun && 'This was a dry run: nothing was stored.',
  ]
    .filter(Boolean)
    .join('\n');
}
