import type { Course } from '../event.ts';
import type { EventSex } from '../sex.ts';
import { BUNDLED_POINTS_ROWS } from './bundled.ts';
import { aquaticsYearOf, scoredAge, type PointsKind, type PointsRow } from './row.ts';

interface Race {
  event: string;
  course: Course;
  sex: EventSex;
}

/** Each gives the row to pass to `pointsFor` and `timeFor`, or nothing where there is no table. */
export interface PointsTables {
  /** The table in force on the date, else the nearest. */
  aquatics: (race: Race, date: string) => PointsRow | undefined;
  power: (race: Race, age: number) => PointsRow | undefined;
  imx: (race: Race, age: number) => PointsRow | undefined;
}

const keyOf = (kind: PointsKind, { event, course, sex }: Race) => kind + course + sex + event;

function nearestYear(rows: PointsRow[], year: number) {
  // Of two tables equally near, the earlier had been in force already.
  const distance = (row: PointsRow) => Math.abs((row.year ?? year) - year + 0.25);
  let nearest = rows.find((row) => row.year === year && row.source === 'imported');
  for (const row of rows) if (!nearest || distance(row) < distance(nearest)) nearest = row;
  return nearest;
}

function forAge(rows: PointsRow[], age: number) {
  return (
    rows.find((row) => row.age === age && row.source === 'imported') ??
    rows.find((row) => row.age === scoredAge(age) && row.source === 'imported') ??
    rows.find((row) => row.age === scoredAge(age) || row.age === null)
  );
}

/** The bundled tables, with the operator's rows taking their place wherever both apply. */
export function pointsTables(imported: readonly PointsRow[] = []): PointsTables {
  const index = new Map<string, PointsRow[]>();
  for (const row of [...imported, ...BUNDLED_POINTS_ROWS]) {
    const key = keyOf(row.kind, row);
    const rows = index.get(key);
    if (rows) rows.push(row);
    else index.set(key, [row]);
  }
  const rowsOf = (kind: PointsKind, race: Race) => index.get(keyOf(kind, race)) ?? [];
  const power: PointsTables['power'] = (race, age) => forAge(rowsOf('power', race), age);

  return {
    aquatics: (race, date) => nearestYear(rowsOf('fina', race), aquaticsYearOf(date, race.course)),
    power,
    imx: (race, age) => forAge(rowsOf('imx', race), age) ?? power(race, age),
  };
}
