import { parseTime } from '@swimtrack/core/time';
import Papa from 'papaparse';

type CsvRow = Record<string, string | null>;

/**
 * Turns the files of the bundled data, by path, into a feed that has yet to be checked. Each catalogue, such
 * as standards.csv, has a row of facts for every file in the folder of its name.
 */
export function readBundle(files: ReadonlyMap<string, string>) {
  function rowsOf(file: string): CsvRow[] {
    const text = files.get(file);
    if (text === undefined) throw new Error(`The bundled data lacks ${file}`);
    const { data, errors } = Papa.parse<CsvRow>(text, {
      header: true,
      delimiter: ',',
      skipEmptyLines: true,
      transform: (cell) => cell || null,
    });
    if (errors[0]) throw new Error(`${file}, row ${(errors[0].row ?? 0) + 2}: ${errors[0].message}`);
    return data;
  }

  return {
    publications: rowsOf('standards.csv').map((facts) => ({
      ...facts,
      confirmed: facts.confirmed === 'yes',
      sets: setsOf(rowsOf(`standards/${facts.id}.csv`)),
    })),
    recordLists: rowsOf('records.csv').map((facts) => ({
      ...facts,
      confirmed: facts.confirmed === 'yes',
      outOfDate: facts.outOfDate === 'yes',
      records: rowsOf(`records/${facts.id}.csv`).map((row) => ({
        ...row,
        ageGroup: row.ages,
        timeCs: timeOf(row.time),
      })),
    })),
    topPerformers: rowsOf('top-performers.csv').map((facts) => ({
      ...facts,
      performers: rowsOf(`top-performers/${facts.id}.csv`).map((row) => ({
        ...row,
        rank: Number(row.rank),
        timeCs: timeOf(row.time),
      })),
    })),
  };
}

// What is not a time stays text, which the feed's check then refuses.
const timeOf = (text: string | null | undefined) => text && (parseTime(text) ?? text);

function setsOf(rows: CsvRow[]) {
  const tables = Map.groupBy(rows, ({ course, sex, ages }) => `${course} ${sex} ${ages}`);
  return [...tables.values()].map((table) => ({
    course: table[0]?.course,
    sex: table[0]?.sex,
    ageGroup: table[0]?.ages,
    times: table.flatMap(({ course, sex, ages, event, ceiling, ...levels }) =>
      Object.entries(levels).flatMap(([level, time]) =>
        time ? { event, level, timeCs: timeOf(time), ceilingCs: timeOf(ceiling) } : [],
      ),
    ),
  }));
}
