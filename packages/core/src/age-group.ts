/** Null is an open end. */
export interface AgeBand {
  ageMin: number | null;
  ageMax: number | null;
}

export const OPEN_BAND: Readonly<AgeBand> = { ageMin: null, ageMax: null };

export const bandIncludes = ({ ageMin, ageMax }: AgeBand, age: number): boolean =>
  age >= (ageMin ?? 0) && age <= (ageMax ?? Infinity);

/** Youngest first, with the open band last. */
export const compareBands = (a: AgeBand, b: AgeBand): number =>
  (a.ageMax ?? 999) - (b.ageMax ?? 999) || (b.ageMin ?? 0) - (a.ageMin ?? 0);

/** "10 & under", "11-12", "13", "19 & over" or "Open". */
export function bandName({ ageMin, ageMax }: AgeBand): string {
  if (ageMin === null) return ageMax === null ? 'Open' : `${ageMax} & under`;
  if (ageMax === null) return `${ageMin} & over`;
  return ageMin === ageMax ? String(ageMin) : `${ageMin}-${ageMax}`;
}

/** Reads a band's name and its usual short forms ("10U", "15+", "Senior"). */
export function parseBand(text: string): AgeBand | null {
  const name = text.trim().toLowerCase();
  if (/^(open|senior|all( ages)?)$/.test(name)) return OPEN_BAND;
  const [, first, rest = ''] = /^(\d\d?)\s*(.*)$/.exec(name) ?? [];
  if (!first) return null;
  const age = Number(first);
  if (rest === '') return { ageMin: age, ageMax: age };
  if (/^(&|and|-|\/)?\s*(u|un|under|younger)$/.test(rest)) return { ageMin: null, ageMax: age };
  if (/^(\+|(&|and|-|\/)?\s*(o|ov|over|up|older))$/.test(rest)) return { ageMin: age, ageMax: null };
  if (Number(/^(?:&|and)\s*(\d\d?)$/.exec(rest)?.[1]) === age + 1) return { ageMin: age, ageMax: age + 1 };
  const last = Number(/^(?:-|–|\/|to)\s*(\d\d?)$/.exec(rest)?.[1]);
  return last >= age ? { ageMin: age, ageMax: last } : null;
}

const OLDEST_GROUP: AgeBand = { ageMin: 19, ageMax: null };

/** USA Swimming's age groups, youngest first. */
export const AGE_GROUPS: readonly AgeBand[] = [
  { ageMin: null, ageMax: 10 },
  { ageMin: 11, ageMax: 12 },
  { ageMin: 13, ageMax: 14 },
  { ageMin: 15, ageMax: 16 },
  { ageMin: 17, ageMax: 18 },
  OLDEST_GROUP,
];

export const ageGroupOf = (age: number): AgeBand =>
  AGE_GROUPS.find((group) => bandIncludes(group, age)) ?? OLDEST_GROUP;
