import { AGE_GROUPS, bandIncludes, bandName, compareBands, OPEN_BAND, type AgeBand } from '../age-group.ts';
import { assumedAge } from '../age.ts';
import type { Race } from '../event.ts';
import { groupsOf } from '../groups.ts';
import { nameWords } from '../names.ts';
import { holderKey } from '../records/record.ts';
import { isWithinReach } from '../season-planning/reach.ts';
import type { EventSex } from '../sex.ts';
import { ageAtSwim, fastestFirst } from '../standards/competitor.ts';
import { remember } from '../standards/remember.ts';
import { stands } from '../swim.ts';
import type { Club, ClubSwim, ClubSwimmer } from './club.ts';
import { liesIn, teamRecords, type TeamMark, type TeamRecordOf } from './team-records.ts';

/** A record that the club has no swim for. Its date may be a year or a month alone. */
export interface OlderRecord extends Race, AgeBand {
  sex: EventSex;
  timeCs: number;
  holder: string;
  date: string | null;
}

export interface BoardMark extends TeamMark {
  holder: string;
  /** Null for an older record. Otherwise `holderId` is the swimmer's id. */
  swim: ClubSwim | null;
}

export type BoardRecord = TeamRecordOf<BoardMark>;

export interface BoardSources {
  swimmers: readonly ClubSwimmer[];
  older: readonly OlderRecord[];
  /** Null counts a swim for any team. */
  club: Club | null;
}

const isOpen = (band: AgeBand) => liesIn(OPEN_BAND, band);

const AGES = Array.from({ length: 20 }, (_, age) => age);

/** The club's own age bands, as its older records have them, with the usual groups for other ages, and Open. */
export function boardBands(older: readonly AgeBand[]): AgeBand[] {
  const own = groupsOf(older, bandName)
    .map(([{ ageMin, ageMax }]) => ({ ageMin, ageMax }))
    .filter((band) => !isOpen(band));
  const otherAges = AGES.filter((age) => !own.some((band) => bandIncludes(band, age)));
  const usual = AGE_GROUPS.filter((group) => otherAges.some((age) => bandIncludes(group, age)));
  return [...own, ...usual, OPEN_BAND].sort(compareBands);
}

const marksOfSwimmer = remember(({ id, name, sex, birth, swims }: ClubSwimmer) =>
  swims.filter(stands).map((swim) => {
    const { event, course, timeCs, date } = swim;
    const age = ageAtSwim(swim, birth);
    const ages = age ? { ageMin: age.min, ageMax: age.max } : OPEN_BAND;
    return { event, course, timeCs, date, sex, ages, holderId: id, holder: name, swim };
  }),
);

/** Only a swimmer's fastest at each age can be a record, which spares sorting every swim of five seasons. */
function fastestAtEachAge(marks: readonly BoardMark[]): BoardMark[] {
  const fastest = new Map<string, BoardMark>();
  for (const mark of marks) {
    const key = `${mark.event}${mark.course}${mark.ages.ageMin} ${mark.ages.ageMax}`;
    const held = fastest.get(key);
    const isEarlier = mark.timeCs === held?.timeCs && (mark.date ?? '') < (held.date ?? '');
    if (!held || mark.timeCs < held.timeCs || isEarlier) fastest.set(key, mark);
  }
  return [...fastest.values()];
}

const timeKey = ({ course, sex, event, timeCs }: TeamMark) => `${course}${sex}${event} ${timeCs}`;

/** "A. Lee" on the old board and Ann Lee's swim in the same time are one record, not a tie. */
const sharesName = (a: BoardMark, b: BoardMark) =>
  nameWords(a.holder).some((word) => word.length > 1 && nameWords(b.holder).includes(word));

const asMark = ({ ageMin, ageMax, ...record }: OlderRecord): BoardMark => ({
  ...record,
  ages: { ageMin, ageMax },
  holderId: holderKey(record.holder),
  swim: null,
});

/** The club's records, from its swimmers' swims and its older records. `counts` narrows the marks to consider. */
export function recordBoard(
  { swimmers, older, club }: BoardSources,
  counts: (mark: BoardMark) => boolean = () => true,
): BoardRecord[] {
  const swum = swimmers.flatMap((swimmer) =>
    fastestAtEachAge(
      marksOfSwimmer(swimmer).filter(
        (mark) => counts(mark) && (club?.wasSwumFor(mark.swim, swimmer) ?? true),
      ),
    ),
  );
  return teamRecords([...swum, ...older.map(asMark).filter(counts)], boardBands(older)).map((record) => {
    const swims = record.holders.filter(({ swim }) => swim);
    const holders = record.holders.filter(
      (mark) => mark.swim || !swims.some((swim) => isSameSwim(swim, mark)),
    );
    return { ...record, holders: holders as BoardRecord['holders'] };
  });
}

export const isSameSwim = (a: BoardMark, b: BoardMark): boolean =>
  timeKey(a) === timeKey(b) && sharesName(a, b);

export interface Contender {
  swimmer: ClubSwimmer;
  /** Their best less the record. At or below zero it was swum at another age, or for another team. */
  gapCs: number;
}

/** Those who are in the record's age band today and within reach of it, nearest first. */
export function contendersFor(record: BoardRecord, swimmers: readonly ClubSwimmer[], today: string) {
  const contenders = swimmers.flatMap((swimmer): Contender | [] => {
    if (swimmer.sex !== record.sex || record.holders.some(({ holderId }) => holderId === swimmer.id))
      return [];
    const [best] = fastestFirst(swimmer.swims, record.event, record.course);
    if (!best || !isWithinReach(best.timeCs, record.timeCs)) return [];
    const age = assumedAge(swimmer.birth, today);
    return liesIn({ ageMin: age, ageMax: age }, record.band)
      ? { swimmer, gapCs: best.timeCs - record.timeCs }
      : [];
  });
  return contenders.sort((a, b) => a.gapCs - b.gapCs);
}

/** The records that would leave the board with these swimmers, to be kept as older records. */
export function recordsHeldBy(sources: BoardSources, swimmerIds: ReadonlySet<string>): OlderRecord[] {
  const held = recordBoard(sources).flatMap(({ band, holders }) =>
    holders.filter(({ holderId }) => swimmerIds.has(holderId)).map((mark) => ({ mark, band })),
  );
  // An older record counts in every wider band too, so the narrowest is enough.
  return groupsOf(held, ({ mark }) => mark).flatMap((bands) =>
    bands
      .filter(({ band }) => !bands.some((other) => other.band !== band && liesIn(other.band, band)))
      .map(({ band, mark: { sex, event, course, timeCs, holder, date } }) => ({
        ...band,
        ...{ sex, event, course, timeCs, holder, date },
      })),
  );
}
