import type { EntriesFile } from '@swimtrack/api/coach';
import { ApiError } from '@swimtrack/api/errors';
import { OPEN_BAND, parseBand } from '@swimtrack/core/age-group';
import { slugOf } from '@swimtrack/core/names';
import { courseOf, type TargetMeet } from '@swimtrack/core/season-planning/meet';
import { ageAtMeet, qualify } from '@swimtrack/core/season-planning/qualification';
import { writeSdifEntries, type EnteredSwimmer } from '@swimtrack/formats/sdif/write-entries';
import type { Db } from '../../db/tables.ts';
import { selectCoachedSwimmers, selectCoachedTeams } from '../../browse/teams/coach-grants.ts';
import type { AccountMeet } from './entries.ts';
import { entryNotes, noteAbout, readEntryList, relayProof, type ListedSwimmer } from './entry-list.ts';

/** SDIF has no way to mark a time as unofficial, so typed times stay out of it. */
const officialOnly = (swimmer: ListedSwimmer): ListedSwimmer => ({
  ...swimmer,
  swims: swimmer.swims.filter(({ unofficial }) => !unofficial),
});

function asEntered(meet: TargetMeet, listed: ListedSwimmer, memberId: string | null): EnteredSwimmer {
  const { birth, events } = listed;
  const age = ageAtMeet(meet, listed);
  return {
    ...listed,
    memberId,
    birthDate: birth && birth.earliest === birth.latest ? birth.earliest : null,
    age: age && age.min === age.max ? age.min : null,
    races: events.map((event) => {
      const standing = qualify(meet, listed, event);
      const { ageMin, ageMax } = standing?.cut ?? OPEN_BAND;
      return { event: standing?.event ?? event, ageMin, ageMax, seed: standing?.counting ?? null };
    }),
  };
}

export async function entriesSdif(
  db: Db,
  scope: AccountMeet,
  teamId: string,
  today: string,
): Promise<EntriesFile> {
  const team = await selectCoachedTeams(db, scope.space.viewerId)
    .where('teams.id', '=', teamId)
    .executeTakeFirstOrThrow(() => new ApiError('forbidden', 'The operator has not granted you this team'));
  const list = await readEntryList(db, scope, today);
  const { meet } = list;
  if (!meet.firstDay)
    throw new ApiError('conflict', "Set the meet's first day, on which the file's ages are taken");

  const roster = await selectCoachedSwimmers(db, scope.space.viewerId)
    .where('swimmers.teamId', '=', teamId)
    .execute();
  const memberIds = new Map(roster.map(({ id, memberId }) => [id, memberId]));
  const isMember = ({ swimmer }: ListedSwimmer) => memberIds.has(swimmer.id);
  const members = list.swimmers.filter(isMember);
  if (members.length === 0) throw new ApiError('conflict', `Nobody from ${team.name} is entered`);

  const enter = (listed: ListedSwimmer) =>
    asEntered(meet, officialOnly(listed), memberIds.get(listed.swimmer.id) ?? null);
  const course = courseOf(meet);
  const relays = list.relays.flatMap((relay) => {
    const legs = relay.legs.map((leg) => (leg && isMember(leg) ? officialOnly(leg) : undefined));
    if (!legs.some(Boolean)) return [];
    const { totalCs } = relayProof(meet, { ...relay, legs });
    const seed = totalCs === null ? null : { timeCs: totalCs, course };
    return {
      ...relay,
      ...(parseBand(relay.ages) ?? OPEN_BAND),
      seed,
      legs: legs.map((leg) => (leg ? enter(leg) : null)),
    };
  });
  const swimmers = members.map(enter);
  const bytes = writeSdifEntries({
    writtenOn: today,
    meet: { name: meet.name, firstDay: meet.firstDay, course },
    team,
    swimmers,
    relays,
  });

  const lacking = (fact: 'birthDate' | 'memberId') => members.filter((_, index) => !swimmers[index]?.[fact]);
  return {
    name: `${slugOf(`${team.name} ${meet.name}`)}-entries.cl2`,
    mimeType: 'application/octet-stream',
    base64: Buffer.from(bytes).toString('base64'),
    notes: [
      ...noteAbout(
        list.swimmers.filter((each) => !isMember(each)),
        `Left out, as they are not on ${team.name}`,
      ),
      ...entryNotes({ ...list, swimmers: members.map(officialOnly) }),
      ...noteAbout(lacking('birthDate'), 'No birth date on record'),
      ...noteAbout(lacking('memberId'), 'No member id on record'),
      ...(team.code ? [] : [`${team.name} has no team code on record, so give it to the meet's host.`]),
    ],
  };
}
