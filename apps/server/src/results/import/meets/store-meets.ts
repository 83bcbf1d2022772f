import type { Format, MeetResults } from '@swimtrack/formats/batch';
import { idMaker } from '../../../db/shared-data/ids.ts';
import type { Writer } from '../../../db/shared-data/writer.ts';
import { withoutFalseBirthDates } from '../../identity/entrant.ts';
import { Roster } from '../../identity/roster.ts';
import type { ImportOptions } from '../import-run.ts';
import { combineSources } from './combine.ts';
import {
  askWhichItIs,
  ChoiceNeeded,
  differencesOf,
  hasChoice,
  isInDoubt,
  noteOnKeptRaces,
  type Choice,
} from './conflict.ts';
import { checkAgainstFeed } from './feed-swims.ts';
import { rebuildFromSources, rebuildMeets } from './rebuild.ts';
import { recogniseMeets } from './recognise.ts';
import { meetsOfImport, misreadImports, setAside } from './replace.ts';
import { isSheet, pack, type Source, type Statement } from './source.ts';
import { readSources, wasReplaced, type StoredSource } from './stored-sources.ts';

export type MeetFile = ImportOptions & Choice & { format: Format; isOneMeet?: boolean };

/** Release 0.1 kept no event numbers, and its files have to be known again. */
const textOf = (value: object) =>
  JSON.stringify(value, (key, member) => (key === 'eventNumber' ? undefined : member));

const isSameAccount = (a: Statement, b: Statement) =>
  a.format === b.format &&
  a.sheetPath === b.sheetPath &&
  a.meet.writtenAt === b.meet.writtenAt &&
  textOf(a.meet) === textOf(b.meet);

const outcomeOf = (sources: Source[]) =>
  combineSources(sources)
    .map(({ entrant, swim }) => entrant.id + textOf(swim))
    .sort()
    .join();

/** The same file again is news only if it overrules something that came between. */
const isRepeat = (source: Source, content: string | undefined, earlier: StoredSource[]) =>
  earlier.some((other) => other.content === content || isSameAccount(other, source)) &&
  (earlier.length === 1 || outcomeOf(earlier) === outcomeOf([...earlier, source]));

/**
 * The stored meet that each source speaks of, if any, once what the file replaces has been set aside. A sheet
 * replaces a whole import, and a results file that import's account of one meet.
 */
async function findMeets(writer: Writer, roster: Roster, sources: Source[], file: MeetFile) {
  const meetIds = (await recogniseMeets(writer, sources)).map((meet) => meet?.id);
  const replaced = await misreadImports(writer, file, writer.importId);
  let onlyMeetId: string | undefined;
  if (file.replaces) {
    const theirs = await meetsOfImport(writer, file.replaces);
    replaced.push(file.replaces);
    if (!sources.every(isSheet)) {
      // Between two files of one meet each, the operator's word is enough, however different they look.
      if (file.isOneMeet && theirs.length === 1) meetIds[0] = theirs[0];
      onlyMeetId = meetIds[0] ?? '';
      if (file.isOneMeet && theirs.length > 0 && !theirs.includes(onlyMeetId))
        throw new ChoiceNeeded(`import ${file.replaces} holds several meets, and this is none of them`);
    }
  }
  for (const id of await setAside(writer, replaced, onlyMeetId)) roster.meetsToRebuild.add(id);
  return { meetIds, hasChosen: replaced.length > 0 || hasChoice(file) };
}

async function nextPosition({ db, importId }: Writer): Promise<number> {
  const { last } = await db
    .selectFrom('meetSources')
    .select(({ fn }) => fn.max('position').as('last'))
    .where('importId', '=', importId)
    .executeTakeFirstOrThrow();
  return (last ?? -1) + 1;
}

async function storeStatements(writer: Writer, statements: Statement[], file: MeetFile) {
  const packing = pack(statements);
  const roster = new Roster(writer);
  const entrants = await roster.identify(statements.map(({ meet }) => meet));
  const { importId } = writer;
  const incoming = statements.map((statement, index) => ({
    ...statement,
    importId,
    entrants: entrants[index] ?? [],
  }));
  const { meetIds, hasChosen } = await findMeets(writer, roster, incoming, file);
  const knownIds = meetIds.filter((id) => id !== undefined);
  const stored = Map.groupBy(await readSources(writer, roster, knownIds), ({ meetId }) => meetId);
  const firstPosition = await nextPosition(writer);

  const newId = idMaker();
  const sources = new Map<string, Source[]>();
  const added = new Map<Source, { meetId: string; index: number }>();
  for (const [index, source] of incoming.entries()) {
    let meetId = meetIds[index];
    const earlier = stored.get(meetId ?? '') ?? [];
    if (meetId) {
      const content = (await packing)[index];
      if (isRepeat(source, content, earlier)) continue;
      if (!hasChosen && (await wasReplaced(writer, meetId, content))) continue;
      const differences = differencesOf(source, earlier);
      if (!hasChosen && isInDoubt(differences)) throw askWhichItIs(source, differences);
      if (!hasChosen && !isSheet(source)) await checkAgainstFeed(writer, source, meetId);
      // In a zip, a club's extract still belongs with the meet before it.
      if (file.separate && (earlier[0]?.importId !== importId || isInDoubt(differences))) meetId = undefined;
      const note = meetId && noteOnKeptRaces(source, differences);
      if (note) writer.notes.push(note);
    }
    meetId ??= newId();
    sources.set(meetId, [...(sources.get(meetId) ?? stored.get(meetId) ?? []), source]);
    added.set(source, { meetId, index });
  }
  if (added.size > 0) await rebuildMeets(writer, roster, sources, new Set(added.keys()));

  const contents = await packing;
  const rows = [...added.values()].map(({ meetId, index }) => ({
    meetId,
    importId,
    position: firstPosition + index,
    content: contents[index],
  }));
  await writer.writeDerived('meetSources', ['importId', 'position'], {
    added: rows,
    changed: [],
    removed: [],
  });
  await rebuildFromSources(writer, roster);
}

/** Stores what one file says of its meets, and works their swims out anew. */
export async function storeMeets(writer: Writer, meets: MeetResults[], file: MeetFile): Promise<void> {
  const statements = meets.map((meet) => ({
    format: file.format,
    sheetPath: isSheet({ meet }) ? file.source : null,
    meet: withoutFalseBirthDates(meet),
  }));
  if (statements.every(isSheet)) return storeStatements(writer, statements, file);
  // A zip can hold one meet twice, as a reissue or a club's extract, so each has to meet those before it.
  for (const statement of statements) await storeStatements(writer, [statement], file);
}
