import { differs } from '../compare-rows.ts';
import type { AnyRow } from '../engine.ts';
import type { Origin } from '../tables/standards.ts';
import type { Writer } from './writer.ts';

type OwnedRow = Origin & { id: string };

/**
 * The rows that this import may write, marked with their owner. The bundle leaves the operator's rows alone,
 * and a bundled row becomes the operator's once they change it.
 */
export function rowsToWrite<Row extends AnyRow & { id: string }>(
  { bundled }: Writer,
  wanted: readonly Row[],
  stored: readonly (AnyRow & OwnedRow)[],
): (Row & Origin)[] {
  const storedById = new Map(stored.map((row) => [row.id, row]));
  return [...new Map(wanted.map((row) => [row.id, row])).values()].flatMap((row) => {
    const before = storedById.get(row.id);
    const isKept = before && ((bundled && !before.bundled) || !differs(before, row, Object.keys(row)));
    return isKept ? [] : { ...row, bundled: Number(bundled) };
  });
}

/** The rows of an earlier bundle that the one being loaded no longer has. */
export function withdrawnRows<Row extends OwnedRow>(
  { bundled }: Writer,
  wanted: readonly { id: string }[],
  stored: readonly Row[],
): Row[] {
  const wantedIds = new Set(wanted.map(({ id }) => id));
  return bundled ? stored.filter((row) => row.bundled && !wantedIds.has(row.id)) : [];
}
