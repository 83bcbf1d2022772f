import type { FileSwimmer } from '@swimtrack/api/file-rows';
import { swimToKeep, type KeptSwim, type SwimmerToAdd } from '@swimtrack/api/kept-swims';
import { birthWindow } from '@swimtrack/core/age';
import { compareDates } from '@swimtrack/core/calendar';
import { groupsOf } from '@swimtrack/core/groups';
import { matchPeople, type KnownSwimmer } from '@swimtrack/core/own-times/who-is-who';
import { randomUUID } from 'expo-crypto';
import { newSwimmerFrom } from '@/parts/files/people';
import type { OpenedFile } from '@/resources/files';

export type FileResult = Omit<KeptSwim, 'swimmerId'>;

/** One person at one meet of the open files. */
export interface Entrant extends FileSwimmer {
  file: OpenedFile;
  ageDate: string;
  swims: FileResult[];
}

const { shape } = swimToKeep;

function entrantsIn(file: OpenedFile, meetsBefore: number, today: string): Entrant[] {
  const { meets, swimmers, swims, format } = file.contents;
  const entrants = swimmers.map((person): Entrant => {
    const meet = person.meet === null ? undefined : meets[person.meet];
    const ageDate = meet?.ageDate ?? meet?.startDate ?? today;
    return { ...person, file, ageDate, meet: meetsBefore + (person.meet ?? meets.length), swims: [] };
  });
  for (const { swimmer, meet: at, event, course, timeCs, dq, date, round, leadOff, ...swim } of swims) {
    const [entrant, meet] = [entrants[swimmer], meets[at]];
    if (!entrant || !meet) continue;
    const meetStartDate = meet.startDate ?? date;
    entrant.swims.push({
      ...{ event, course, timeCs, dq, date, round, leadOff, meetStartDate },
      id: randomUUID(),
      fileId: file.id,
      fileName: file.name,
      meetName: meet.name.slice(0, 200),
      lastDate: format === 'printed' ? meet.endDate : null,
      ageDate: meet.ageDate === meetStartDate ? null : meet.ageDate,
      // A detail that could not be saved is left out, and the swim still counts.
      altitudeFeet: shape.altitudeFeet.safeParse(Math.round(meet.altitudeFeet ?? 0) || null).data ?? null,
      place: shape.place.safeParse(swim.place).data ?? null,
      splits: shape.splits.safeParse(swim.splits).data ?? null,
      age: shape.age.safeParse(swim.age).data ?? null,
      teamName: shape.teamName.safeParse(swim.team).data ?? null,
    });
  }
  return entrants;
}

export function entrantsOf(files: readonly OpenedFile[], today: string): Entrant[] {
  let meetsBefore = 0;
  return files.flatMap((file) => {
    const entrants = entrantsIn(file, meetsBefore, today);
    meetsBefore += file.contents.meets.length + 1;
    return entrants;
  });
}

export const ageDateOf = ({ ageDate }: Entrant): string => ageDate;

const asKnown = (person: Entrant, id: number): KnownSwimmer => ({
  id: String(id),
  name: person.name,
  sex: person.sex ?? 'F',
  birth: birthWindow({
    ...person,
    sightings: person.age === null ? [] : [{ date: person.ageDate, age: person.age }],
  }),
  teams: person.team ? [person.team] : [],
  memberId: person.memberId,
});

/** Each person once, as their latest meet wrote them. Two entrants of one meet are always two people. */
export function distinctPeople(entrants: readonly Entrant[]): Entrant[] {
  const latestFirst = [...entrants].sort((a, b) => compareDates(b.ageDate, a.ageDate));
  const people: Entrant[] = [];
  for (const meet of groupsOf(latestFirst, (entrant) => entrant.meet)) {
    const seen = new Set(matchPeople(meet, people.map(asKnown), [], ageDateOf).map(({ person }) => person));
    people.push(...meet.filter((entrant) => !seen.has(entrant)));
  }
  return people;
}

const ids = new WeakMap<Entrant, string>();

/** The id stays the same, so that trying again after a lost reply adds nobody twice. */
export function asNewSwimmer(entrant: Entrant, sex: SwimmerToAdd['sex']): SwimmerToAdd {
  const id = ids.get(entrant) ?? randomUUID();
  ids.set(entrant, id);
  return { ...newSwimmerFrom(entrant, sex, entrant.ageDate), id };
}
