import powerPoints from '../../../../data/points/power-points.json' with { type: 'json' };
import worldAquatics from '../../../../data/points/world-aquatics.json' with { type: 'json' };
import type { PointsRow } from './row.ts';

type Scope = Pick<PointsRow, 'course' | 'sex'>;
type AquaticsTable = Scope & { year: number; baseCs: Record<string, number> };
type PowerTable = Scope & {
  event: string;
  curves: [age: number, baseCs: number, zeroRatio: number, exponent: number][];
  estimatedAges: number[];
};

const aquaticsRows = ({ year, course, sex, baseCs: bases }: AquaticsTable): PointsRow[] =>
  Object.entries(bases).map(([event, baseCs]) => ({
    kind: 'fina',
    event,
    course,
    sex,
    age: null,
    year,
    baseCs,
    curve: null,
    source: 'bundled',
  }));

const powerRows = ({ event, course, sex, curves, estimatedAges }: PowerTable): PointsRow[] =>
  curves.map(([age, baseCs, zeroRatio, exponent]) => ({
    kind: 'power',
    event,
    course,
    sex,
    age,
    year: null,
    baseCs,
    curve: { zeroRatio, exponent },
    source: estimatedAges.includes(age) ? 'estimated' : 'bundled',
  }));

export const BUNDLED_POINTS_ROWS: readonly PointsRow[] = [
  ...(worldAquatics as AquaticsTable[]).flatMap(aquaticsRows),
  ...(powerPoints as PowerTable[]).flatMap(powerRows),
];
