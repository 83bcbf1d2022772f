import type { Split } from '@swimtrack/core/swim';

export const storeSplits = (splits: Split[] | null | undefined): string | null =>
  splits ? JSON.stringify({ version: 1, splits }) : null;

export const readSplits = (stored: string | null): Split[] | null =>
  stored ? JSON.parse(stored).splits : null;
