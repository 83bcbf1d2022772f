import type { PointsRow } from '@swimtrack/core/points/row';

export interface PointsRowTables {
  /** The operator's rows. The bundled ones ship with the code. */
  pointsRows: Omit<PointsRow, 'curve' | 'source'> & {
    /** Made of everything that a row applies to, so that a new row for the same thing replaces it. */
    id: string;
    zeroRatio: number | null;
    exponent: number | null;
  };
}
