import { bandOf } from '@swimtrack/api/feed/age-band';
import type { Feed } from '@swimtrack/api/feed/feed';
import type { FileCut, FileRecord, FileSwimmer } from '@swimtrack/api/file-rows';
import type { FileContents } from '@swimtrack/api/files';
import { ReadError } from '../read-error.ts';

/** Later rows replace earlier ones of the same id, as they do in an import. */
const byId = <Row extends { id: string }>(rows: Row[]) => new Map(rows.map((row) => [row.id, row]));

const rowsOf = <Name extends keyof Feed>(feeds: Feed[], name: Name) =>
  feeds.flatMap((feed) => (feed[name] ?? []) as NonNullable<Feed[Name]>[number][]);

function addSwims(contents: FileContents, feeds: Feed[]): void {
  const teams = byId(rowsOf(feeds, 'teams'));
  const swimmers = byId(rowsOf(feeds, 'swimmers'));
  const meetPlaces = new Map<string, number>();
  for (const { id, name, startDate, course } of byId(rowsOf(feeds, 'meets')).values()) {
    meetPlaces.set(id, contents.meets.length);
    contents.meets.push({ name, startDate, endDate: null, course, ageDate: startDate, altitudeFeet: null });
  }
  const listed = new Map<string, [number, FileSwimmer]>();
  for (const swim of rowsOf(feeds, 'swims')) {
    const [person, meet] = [swimmers.get(swim.swimmerId), meetPlaces.get(swim.meetId)];
    if (!person || meet === undefined)
      throw new ReadError(`a swim names a ${person ? 'meet' : 'swimmer'} that this file does not hold`);
    const team = teams.get((swim.teamId === undefined ? person.teamId : swim.teamId) ?? '');
    const key = `${meet} ${person.id}`;
    const [swimmer, row] = listed.get(key) ?? [
      contents.swimmers.length,
      {
        name: person.name,
        sex: person.sex,
        age: swim.age ?? null,
        team: team?.name ?? null,
        givenName: null,
        familyName: null,
        preferredName: null,
        teamCode: team?.code ?? null,
        lsc: team?.lsc ?? person.lsc ?? null,
        birthDate: person.birthDate ?? null,
        birthYear: person.birthYear ?? null,
        memberId: person.memberId ?? null,
        group: null,
        meet,
      },
    ];
    contents.swimmers[swimmer] = row;
    listed.set(key, [swimmer, row]);
    const { event, course, date, dq, timeCs, round, leadOff, place, splits } = swim;
    contents.swims.push({
      ...row,
      swimmer,
      meet,
      event,
      course,
      date,
      dq,
      timeCs: timeCs ?? null,
      round: round ?? null,
      leadOff: leadOff ?? false,
      place: place ?? null,
      splits: splits ?? null,
    });
  }
}

function cutsOf(feeds: Feed[]): FileCut[] {
  const times = Map.groupBy(rowsOf(feeds, 'standardTimes'), ({ setId }) => setId);
  const sets = [
    ...rowsOf(feeds, 'publications').flatMap((publication) => publication.sets),
    ...rowsOf(feeds, 'standardSets').map((set) => ({ ...set, times: times.get(set.id) ?? [] })),
  ];
  return sets.flatMap((set) =>
    set.times.map(({ event, level, timeCs, ceilingCs }) => {
      const { sex, course } = set;
      return { sex, ...bandOf(set), event, course, level, timeCs, ceilingCs: ceilingCs ?? null };
    }),
  );
}

function recordsOf(feeds: Feed[]): FileRecord[] {
  const records = [
    ...rowsOf(feeds, 'recordLists').flatMap((list) => list.records ?? []),
    ...rowsOf(feeds, 'records'),
  ];
  return records.flatMap((record) =>
    [record, ...(record.tiedWith ?? [])].map(({ timeCs, holder, date, meet }) => {
      const { sex, event, course } = record;
      return {
        sex: sex ?? null,
        ...bandOf(record),
        event,
        course,
        timeCs,
        holder,
        date: date ?? null,
        meet: meet ?? null,
      };
    }),
  );
}

/** The lines of a feed are taken together, since a swim may name a swimmer from an earlier one. */
export function addFeeds(contents: FileContents, feeds: Feed[]): void {
  addSwims(contents, feeds);
  contents.standards = contents.standards.concat(cutsOf(feeds));
  contents.records = contents.records.concat(recordsOf(feeds));
}
