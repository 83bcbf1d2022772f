import { z } from 'zod';

// A backup is gzipped JSON Lines: a header, runs of rows, and a trailer. Gzip's checksum covers all of it.

export const FORMAT = 'swimtrack-backup';

export const header = z.object({
  format: z.literal(FORMAT),
  madeAt: z.string(),
  version: z.array(z.string()).min(1),
});

/** The cells are left for the database to check. */
export const run = z.object({
  table: z.string(),
  columns: z.array(z.string()),
  rows: z.array(z.custom<unknown[]>(Array.isArray)),
});

export const trailer = z.object({ rowCounts: z.record(z.string(), z.number()) });

export type Header = z.infer<typeof header>;
export type Run = z.infer<typeof run>;
export type RowCounts = z.infer<typeof trailer>['rowCounts'];
export type Line = Header | Run | z.infer<typeof trailer>;
