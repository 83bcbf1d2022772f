import type { OwnCutsInput } from '@swimtrack/api/own-standards';
import { withoutLimitRows } from '@swimtrack/core/own-cuts/limits';
import { cutKeyOf, cutRowsOf, tidyCuts, type CutRow } from '@swimtrack/core/own-cuts/rows';
import { shortNameOf } from '@swimtrack/core/own-cuts/short-name';
import { STANDARD_TYPES, type Publication } from '@swimtrack/core/standards/publication';
import type { OpenedFile } from '@/resources/files';

export type Facts = Omit<OwnCutsInput, 'times'>;

/** Cuts that are being checked, and are not saved yet. */
export interface Draft {
  facts: Facts;
  rows: CutRow[];
}

export const BLANK_DRAFT: Draft = { facts: { name: '' }, rows: [] };

/** The season is left to the name, so that changing the year there is enough. */
export function copyOf(publication: Publication): Draft {
  const { name, type, publisher, confirmed, validFrom, validTo, meetStart, entryDeadline, zone, lsc } =
    publication;
  return {
    facts: {
      ...{ name: `${name} (copy)`, shortName: shortNameOf(name), type, publisher, confirmed, zone, lsc },
      ...{ validFrom, validTo, meetStart, entryDeadline },
    },
    rows: cutRowsOf(publication),
  };
}

function factsOf({ contents: { publication, eventFile, meets } }: OpenedFile): Facts {
  const name = publication?.name ?? meets[0]?.name ?? '';
  return {
    meetStart: meets[0]?.startDate,
    entryDeadline: eventFile?.entryDeadline,
    validFrom: eventFile?.timesSince,
    ...publication,
    name,
    shortName: shortNameOf(name),
    type: STANDARD_TYPES.find((type) => type === publication?.type),
  };
}

const rowsOf = ({ contents }: OpenedFile): CutRow[] =>
  withoutLimitRows(contents.standards).flatMap(({ sex, course, ...cut }) =>
    sex && course ? { ...cut, sex, course } : [],
  );

/**
 * Files opened together make one table, as a page of girls and a page of boys do. One that has a cut which is there
 * already is another meet's, and is left out.
 */
export function draftOfFiles([first, ...others]: [OpenedFile, ...OpenedFile[]]) {
  const given = rowsOf(first);
  const leftOut: OpenedFile[] = [];
  for (const file of others) {
    const keys = new Set(given.map(cutKeyOf));
    const rows = rowsOf(file);
    if (rows.some((row) => keys.has(cutKeyOf(row)))) leftOut.push(file);
    else given.push(...rows);
  }
  const rows = tidyCuts(given);
  const distinctTimes = new Set(given.map((row) => `${cutKeyOf(row)} ${row.timeCs}`));
  return { draft: { facts: factsOf(first), rows }, leftOut, secondTimes: distinctTimes.size - rows.length };
}
