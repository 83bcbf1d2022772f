import lscs from '../../../data/lscs.json' with { type: 'json' };

/** A Local Swimming Committee: one of USA Swimming's regional bodies, each in one of four zones. */
export interface Lsc {
  code: string;
  name: string;
  zone: string;
}

/** In order of code. */
export const LSCS: readonly Lsc[] = lscs;

export const ZONES = [...new Set(LSCS.map(({ zone }) => zone))];

const LSC_OF_CODE = new Map(LSCS.map((lsc) => [lsc.code, lsc]));

/** "PC" is "Pacific Swimming". An unknown code stands for itself. */
export const lscName = (code: string): string => LSC_OF_CODE.get(code)?.name ?? code;

/** "PC" is in the "Western" zone. */
export const zoneOf = (code: string | null | undefined): string | null =>
  LSC_OF_CODE.get(code ?? '')?.zone ?? null;
