import type { Format, MeetResults } from '@swimtrack/formats/batch';
import { idMaker } from '../../../db/shared-data/ids.ts';
import type { Writer } from '../../../db/shared-data/writer.ts';
import { Roster } from '../../identity/roster.ts';
import { foldSources } from './fold.ts';
import { recogniseMeets } from './recognise.ts';
import { resettle, settle } from './settle.ts';
import { isSheet, pack, type Source, type Statement } from './source.ts';
import { readSources } from './stored-sources.ts';

const outcomeOf = (sources: Source[]) =>
  foldSources(sources)
    .map(({ entrant, swim }) => entrant.id + JSON.stringify(swim))
    .sort()
    .join();

async function storeStatements(writer: Writer, statements: Statement[], firstPosition: number) {
  const packing = statements.map(pack);
  const roster = new Roster(writer);
  const entrants = await roster.identify(statements.map(({ meet }) => meet));
  const incoming = statements.map((statement, index) => ({
    ...statement,
    importId: writer.importId,
    entrants: entrants[index] ?? [],
  }));
  const known = await recogniseMeets(writer, incoming);
  const stored = Map.groupBy(
    await readSources(
      writer,
      roster,
      known.flatMap((meet) => meet?.id ?? []),
    ),
    ({ meetId }) => meetId,
  );

  const newId = idMaker();
  const sources = new Map<string, Source[]>();
  const rows = [];
  const news = new Set<Source>();
  for (const [position, source] of incoming.entries()) {
    const meetId = known[position]?.id ?? newId();
    const earlier = stored.get(meetId) ?? [];

    const content = earlier.length > 0 ? await packing[position] : undefined;
    const isRepeat = earlier.some((other) => other.content === content);
    if (isRepeat && (earlier.length === 1 || outcomeOf(earlier) === outcomeOf([...earlier, source])))
      continue;
    sources.set(meetId, [...(sources.get(meetId) ?? earlier), source]);
    news.add(source);
    rows.push({ meetId, importId: writer.importId, position });
  }
  if (news.size > 0) await settle(writer, roster, sources, news);

  const contents = await Promise.all(packing);
  const added = rows.map((row) => ({
    ...row,
    position: firstPosition + row.position,
    content: contents[row.position],
  }));
  await writer.writeDerived('meetSources', ['importId', 'position'], { added, changed: [], removed: [] });
  await resettle(writer, roster);
}

/** Stores what one file says of its meets, and works their swims out anew. */
export async function storeMeetResults(
  writer: Writer,
  meets: MeetResults[],
  format: Format,
  fileName: string,
) {
  const statements = meets.map((meet) => ({ format, sheetName: isSheet({ meet }) ? fileName : null, meet }));
  if (statements.every(isSheet)) return storeStatements(writer, statements, 0);
  // A zip can hold one meet twice, as a reissue or a club's extract, so each has to meet those before it.
  for (const [position, statement] of statements.entries())
    await storeStatements(writer, [statement], position);
}
