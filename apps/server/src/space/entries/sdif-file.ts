import type { EntriesFile } from '@swimtrack/api/coach';
import { ApiError } from '@swimtrack/api/errors';
import type { EnteredSwimmer, Entries } from '@swimtrack/core/meet-entries/entries';
import { hostRejections } from '@swimtrack/core/meet-entries/rejections';
import { slugOf } from '@swimtrack/core/names';
import { courseOf, type TargetMeet } from '@swimtrack/core/season-planning/meet';
import { relayEntryOf } from '@swimtrack/core/season-planning/entries';
import { ageAtMeet } from '@swimtrack/core/season-planning/verdict';
import { writeSdifEntries } from '@swimtrack/formats/sdif/write-entries';
import type { Db } from '../../db/tables.ts';
import { selectCoachedSwimmers, selectCoachedTeams } from '../../browse/teams/coach-grants.ts';
import type { SpaceMeet } from './entries.ts';
import { entriesOf, entryNotes, noteAbout, readEntryList, type ListedSwimmer } from './entry-list.ts';

/** SDIF has no way to mark a time as unofficial, so typed times stay out of it. */
const officialOnly = (swimmer: ListedSwimmer): ListedSwimmer => ({
  ...swimmer,
  swims: swimmer.swims.filter(({ unofficial }) => !unofficial),
});

function asEntered(meet: TargetMeet, listed: ListedSwimmer, memberId: string | null): EnteredSwimmer {
  const { birth } = listed;
  const age = ageAtMeet(meet, listed);
  return {
    ...listed,
    memberId,
    birthDate: birth && birth.earliest === birth.latest ? birth.earliest : null,
    age: age && age.min === age.max ? age.min : null,
    races: entriesOf(meet, listed).flatMap(({ event, verdict, problem }) => {
      if (!verdict || problem) return [];
      const { timeCs, cut } = verdict;
      const seed = timeCs === null ? null : { timeCs, course: cut.course };
      return { event, number: null, ageMin: cut.ageMin, ageMax: cut.ageMax, seed };
    }),
  };
}

export async function entriesSdif(
  db: Db,
  scope: SpaceMeet,
  teamId: string,
  contact: Entries['contact'],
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
  // Whoever is not on the team's roster counts as of another club, even if theirs is unknown.
  const ownRelays = list.relays
    .filter(({ legs }) => legs.some((leg) => leg && isMember(leg)))
    .map((relay) => ({
      ...relay,
      legs: relay.legs.map(
        (leg) => leg && { ...officialOnly(leg), teamId: isMember(leg) ? teamId : `not ${teamId}` },
      ),
    }));
  const relays = ownRelays.flatMap((relay) => {
    const { problems, timeCs } = relayEntryOf(meet, relay, relay.legs);
    if (problems.length > 0) return [];
    const seed = timeCs === null ? null : { timeCs, course };
    return { ...relay, number: null, seed, legs: relay.legs.map((leg) => (leg ? enter(leg) : null)) };
  });
  const entries: Entries = {
    writtenOn: today,
    contact,
    meet: { name: meet.name, firstDay: meet.firstDay, course },
    team,
    swimmers: members.map(enter),
    relays,
  };
  const bytes = writeSdifEntries(entries);

  const restsOnTyped = (member: ListedSwimmer) =>
    entriesOf(meet, member).some(({ verdict }) => verdict?.swim?.unofficial);
  return {
    name: `${slugOf(`${team.name} ${meet.name}`)}-entries.sd3`,
    mimeType: 'application/octet-stream',
    base64: Buffer.from(bytes).toString('base64'),
    notes: [
      ...noteAbout(
        list.swimmers.filter((each) => !isMember(each)),
        `Left out, as they are not on ${team.name}`,
      ),
      ...entryNotes({ ...list, swimmers: members.map(officialOnly), relays: ownRelays }, 'Left out'),
      ...noteAbout(members.filter(restsOnTyped), 'A typed time was replaced by an official one, or by NT'),
      ...hostRejections(entries).map(({ message }) => message),
    ],
  };
}
