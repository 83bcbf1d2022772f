import type { Feed } from '@swimtrack/api/feed/feed';
import type { FileSwimmer } from '@swimtrack/api/file-rows';
import { fileContents, type FileContents } from '@swimtrack/api/files';
import { withLimitRows } from '@swimtrack/core/own-cuts/limits';
import type { MeetDocument, MeetResults, Reading, RosterSwimmer } from '../batch.ts';
import { ReadError } from '../read-error.ts';
import { addFeeds } from './feed-contents.ts';

type Person = Omit<RosterSwimmer, 'sex' | 'group'> & Partial<RosterSwimmer>;

const swimmerRow = (person: Person, meet: number | null): FileSwimmer => ({
  ...person,
  name: `${person.givenName} ${person.familyName}`.trim(),
  sex: person.sex ?? null,
  team: person.team?.name ?? null,
  teamCode: person.team?.code ?? null,
  lsc: person.team?.lsc ?? person.lsc,
  group: person.group ?? null,
  meet,
});

function addResults(contents: FileContents, results: MeetResults): void {
  const meet = contents.meets.push(results) - 1;
  for (const entrant of [...results.entrants, ...(results.entrantsOfUnknownSex ?? [])]) {
    const row = swimmerRow(entrant, meet);
    const swimmer = contents.swimmers.push(row) - 1;
    for (const swim of entrant.swims) contents.swims.push({ ...row, ...swim, swimmer, meet });
  }
}

function addDocument(contents: FileContents, document: MeetDocument): void {
  const { meet, eventFile } = document;
  if (meet) {
    contents.meets.push({
      ...meet,
      ageDate: eventFile?.ageUpDate ?? null,
      altitudeFeet: eventFile?.altitudeFeet ?? null,
    });
  }
  contents.entries = contents.entries.concat(document.entries);
  contents.events = contents.events.concat(document.events);
  contents.sessions = contents.sessions.concat(document.sessions);
  contents.standards = contents.standards.concat(document.standards);
  contents.questions.push(...(document.questions ?? []));
  contents.publication ??= document.publication ?? null;
  contents.eventFile ??= eventFile ?? null;
}

/** A zip can hold several kinds, and results are what it is opened for. */
function kindOf(contents: FileContents, documentKind?: FileContents['kind']): FileContents['kind'] {
  if (contents.swims.length > 0) return 'results';
  if (documentKind) return documentKind;
  if (contents.standards.length > 0) return 'standards';
  if (contents.records.length > 0) return 'records';
  if (contents.swimmers.length > 0) return contents.meets.length > 0 ? 'entries' : 'roster';
  throw new ReadError('the file holds no swimmers, swims, cuts or records');
}

/** All that a file holds, as flat rows: the answer of `POST /files/read` and of `swimtrack read`. */
export async function contentsOf(reading: Reading): Promise<FileContents> {
  const { format, unread = [], skipped, notes } = reading;
  const contents: FileContents = {
    kind: 'results',
    format,
    meets: [],
    swimmers: [],
    swims: [],
    entries: [],
    standards: [],
    events: [],
    sessions: [],
    records: [],
    eventFile: null,
    publication: null,
    questions: [],
    unread,
    skipped,
    notes,
  };
  const feeds: Feed[] = [];
  let documentKind: MeetDocument['kind'] | undefined;
  for await (const batch of reading.batches()) {
    if (batch.kind === 'meet') addResults(contents, batch.meet);
    else if (batch.kind === 'feed') feeds.push(batch.feed);
    else if (batch.kind === 'roster')
      for (const swimmer of batch.swimmers) contents.swimmers.push(swimmerRow(swimmer, null));
    else {
      addDocument(contents, batch.document);
      documentKind ??= batch.document.kind;
    }
  }
  addFeeds(contents, feeds);
  const kind = kindOf(contents, documentKind);
  if (kind === 'standards') contents.standards = withLimitRows(contents.standards);
  // Parsing drops the fields that rows were spread from and the contract does not name.
  return fileContents.parse({ ...contents, kind });
}
