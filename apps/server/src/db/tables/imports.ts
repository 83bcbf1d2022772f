import type { Sex } from '@swimtrack/core/sex';
import type { Format } from '@swimtrack/formats/batch';

export interface ImportTables {
  /** Only imports that changed something. */
  imports: {
    id: number;
    source: string;
    format: Format;
    bundled: 0 | 1;
    importedAt: string;
    undoneAt: string | null;
    /** JSON: rows added, changed and removed, by table. */
    counts: string;
    /** Of a sheet's bytes, and of the options that it was read with. */
    fileDigest: string | null;
    optionsDigest: string | null;
  };
  /** One bulk write of an import, with what it takes to reverse it. `keyColumns`, `addedKeys` and `previousRows` are JSON. */
  importSteps: {
    importId: number;
    step: number;
    tableName: string;
    keyColumns: string;
    addedKeys: string;
    previousRows: string;
    /** Of the JSON's shape. Null in rows of release 0.1. */
    version: number | null;
  };
  /** What one file said of one meet. A meet's swims are worked out from all of its sources. */
  meetSources: {
    meetId: string;
    importId: number;
    position: number;
    /** Deflated JSON with a version, in base 64. */
    content: string;
    /** The import that took this one's place. */
    replacedBy: number | null;
  };
  /** Each distinct way in which files and the feed have written a swimmer. Swimmers are worked out from these. */
  entrants: {
    id: string;
    swimmerId: string;
    /** The swimmer that this entrant belonged to before any merge, so that a split can give it back. */
    homeId: string;
    name: string;
    givenName: string;
    familyName: string;
    preferredName: string | null;
    middleInitial: string | null;
    middleName: string | null;
    sex: Sex;
    birthDate: string | null;
    birthYear: number | null;
    /** The days between which the birthday falls, where anything is known of it. */
    bornFrom: string | null;
    bornTo: string | null;
    memberId: string | null;
    teamId: string | null;
    lsc: string | null;
    /** Only the feed gives an age group and a zone. */
    ageGroup: string | null;
    zone: string | null;
    /** Keys by which an import finds entrants who may be the same person. */
    nameKey: string;
    birthKey: string | null;
    idKey: string | null;
    /** When a swimmer turns out to be two, their id stays with whoever was written first. Null counts as first. */
    firstImportId: number | null;
    /** The team as written, where that has been merged into `teamId`. */
    homeTeamId: string | null;
  };
  /** Merged swimmers whom an import joined to another. All other merges are the operator's, and stand. */
  importJoins: { swimmerId: string };
  /** Swimmers whom the operator has split, so that no import joins them or lists them as a pair. */
  swimmersApart: { swimmerId: string; otherId: string };
  /** Swimmers whose rankings and search words an earlier release worked out by other rules. */
  outdatedSwimmers: { id: string };
  /** One row, which changes whenever an import, an undo or the operator changes shared data. */
  sharedRevision: { revision: string };
}
