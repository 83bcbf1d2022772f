import { isTyped } from '@swimtrack/api/account-swims';
import type { EntriesFile } from '@swimtrack/api/coach';
import { ApiError } from '@swimtrack/api/errors';
import { OPEN_BAND } from '@swimtrack/core/age-group';
import type { EnteredSwimmer, Entries } from '@swimtrack/core/meet-entries/entries';
import { hostRejections, type HostRules } from '@swimtrack/core/meet-entries/rejections';
import { dateOfDay, hostRelayOf, type HostEvent } from '@swimtrack/core/meet-entries/schedule';
import { slugOf } from '@swimtrack/core/names';
import { courseOf } from '@swimtrack/core/season-planning/meet';
import { relayEntryOf } from '@swimtrack/core/season-planning/entries';
import { ageAtMeet } from '@swimtrack/core/season-planning/verdict';
import { addDays, daysBetween } from '@swimtrack/core/calendar';
import { writeSdifEntries } from '@swimtrack/formats/sdif/write-entries';
import type { Db } from '../../db/tables.ts';
import { selectCoachedSwimmers, selectCoachedTeams } from '../../browse/teams/coach-grants.ts';
import type { SpaceMeet } from './entries.ts';
import {
  entriesOf,
  readEntryList,
  requireWithinLimit,
  type EntryList,
  type ListedSwimmer,
} from './entry-list.ts';
import { entryNotes, noteAbout } from './entry-notes.ts';
import { findClubDetails } from './setups.ts';

type MemberIds = ReadonlyMap<string, string | null>;

const placeOf = ({ meet }: EntryList, host: HostEvent | null | undefined) => ({
  number: host?.number ?? null,
  date: host?.day && meet.firstDay ? dateOfDay(meet.firstDay, host.day) : null,
});

function asEntered(list: EntryList, listed: ListedSwimmer, memberIds: MemberIds): EnteredSwimmer {
  const { birth, swimmer } = listed;
  const age = ageAtMeet(list.meet, listed);
  return {
    ...listed,
    memberId: swimmer.memberId ?? memberIds.get(swimmer.id) ?? null,
    birthDate: birth && birth.earliest === birth.latest ? birth.earliest : null,
    age: age && age.min === age.max ? age.min : null,
    races: entriesOf(list, listed).flatMap(({ event, offer, problem, isBonus }) => {
      if (!offer || problem) return [];
      const { host, verdict, swim, timeCs } = offer;
      const { ageMin, ageMax } = host ?? verdict?.cut ?? OPEN_BAND;
      const seed = swim && timeCs !== null ? { timeCs, course: swim.course, date: swim.date } : null;
      const isMixed = host?.sex === 'X';
      return { event: host?.event ?? event, ...placeOf(list, host), ageMin, ageMax, seed, isMixed, isBonus };
    }),
  };
}

/** The event file's, as the coach has confirmed or changed them. */
const hostRulesOf = ({ meet, rules }: EntryList): HostRules | null =>
  rules.eventFile && {
    ...rules,
    events: rules.eventFile.events,
    courses: meet.courses,
    entryDeadline: meet.entryDeadline,
    timesSince: meet.window.from,
  };

function meetOf({ meet, rules: { eventFile } }: EntryList): Entries['meet'] {
  const { name, firstDay } = meet;
  if (!firstDay)
    throw new ApiError('conflict', "Set the meet's first day, on which the file's ages are taken");
  const { startDate, endDate, city, state } = eventFile ?? {};
  const lastDay = startDate && endDate ? addDays(firstDay, daysBetween(startDate, endDate)) : null;
  return { name, firstDay, lastDay, course: courseOf(meet), city, state };
}

function sdifFile(
  list: EntryList,
  sender: Pick<Entries, 'team' | 'contact'>,
  memberIds: MemberIds,
): EntriesFile {
  const { meet, rules } = list;
  // With an event file, every limit is among the rejections.
  if (!rules.eventFile) requireWithinLimit(list);
  const entered = new Map(list.swimmers.map((each) => [each.swimmer.id, asEntered(list, each, memberIds)]));
  const relays = list.relays.flatMap((relay) => {
    const { problems, timeCs } = relayEntryOf(meet, relay, relay.legs, rules.eventFile);
    if (problems.length > 0) return [];
    return {
      ...relay,
      ...placeOf(list, hostRelayOf(rules.eventFile, relay)),
      seed: timeCs === null ? null : { timeCs, course: courseOf(meet) },
      legs: relay.legs.map((leg) => entered.get(leg?.swimmer.id ?? '') ?? null),
    };
  });
  // Whoever is only in relays comes into the file with them, so that nobody is charged for no swim.
  const swimmers = [...entered.values()].filter(({ races }) => races.length > 0);
  const entries: Entries = { writtenOn: list.today, ...sender, meet: meetOf(list), swimmers, relays };
  return {
    name: `${slugOf(`${sender.team.name} ${meet.name}`)}-entries.sd3`,
    mimeType: 'application/octet-stream',
    base64: Buffer.from(writeSdifEntries(entries)).toString('base64'),
    notes: entryNotes(list, 'Left out'),
    rejections: hostRejections(entries, hostRulesOf(list)).map(({ message }) => message),
  };
}

const memberIdsOf = (roster: { id: string; memberId: string | null }[]): MemberIds =>
  new Map(roster.map(({ id, memberId }) => [id, memberId]));

/** Everyone entered, under the club's details that the space holds. */
export async function clubSdif(db: Db, scope: SpaceMeet, today: string): Promise<EntriesFile> {
  const list = await readEntryList(db, scope, today);
  const club = await findClubDetails(db, scope);
  if (!club) throw new ApiError('conflict', "Give the club's name, code and contact first");
  const sender = {
    team: { name: club.name, code: club.code, lsc: club.lsc || null },
    contact: { name: club.contactName, phone: club.contactPhone },
  };
  const file = sdifFile(
    list,
    sender,
    memberIdsOf(await selectCoachedSwimmers(db, scope.space.viewerId).execute()),
  );
  const isOfAnotherClub = ({ swimmer: { teamName, teamCode } }: ListedSwimmer) =>
    teamName !== null && teamName !== club.name && teamCode !== club.code;
  const others = noteAbout(
    list.swimmers.filter(isOfAnotherClub),
    `Entered for ${club.name}, but last seen with another club`,
  );
  return { ...file, notes: [...others, ...file.notes] };
}

/** SDIF has no way to mark a time as unofficial, so typed times stay out of a granted team's file. */
const withoutTyped = (swimmer: ListedSwimmer): ListedSwimmer => ({
  ...swimmer,
  swims: swimmer.swims.filter((swim) => !isTyped(swim)),
});

/** Those whom the server's results give to a granted team. */
export async function teamSdif(
  db: Db,
  scope: SpaceMeet,
  teamId: string,
  given: Partial<Entries['contact']>,
  today: string,
): Promise<EntriesFile> {
  const team = await selectCoachedTeams(db, scope.space.viewerId)
    .where('teams.id', '=', teamId)
    .executeTakeFirstOrThrow(() => new ApiError('forbidden', 'The operator has not granted you this team'));
  const list = await readEntryList(db, scope, today);
  const memberIds = memberIdsOf(
    await selectCoachedSwimmers(db, scope.space.viewerId).where('swimmers.teamId', '=', teamId).execute(),
  );
  const isMember = ({ swimmer }: ListedSwimmer) => memberIds.has(swimmer.id);
  const members = list.swimmers.filter(isMember);
  if (members.length === 0) throw new ApiError('conflict', `Nobody from ${team.name} is entered`);

  // Whoever is not on the team's roster counts as of another club, even if theirs is unknown.
  const relays = list.relays
    .filter(({ legs }) => legs.some((leg) => leg && isMember(leg)))
    .map((relay) => ({
      ...relay,
      legs: relay.legs.map(
        (leg) => leg && { ...withoutTyped(leg), teamId: isMember(leg) ? teamId : `not ${teamId}` },
      ),
    }));
  const club = await findClubDetails(db, scope);
  const contact = {
    name: given.name ?? club?.contactName ?? null,
    phone: given.phone ?? club?.contactPhone ?? null,
  };
  const file = sdifFile(
    { ...list, swimmers: members.map(withoutTyped), relays },
    { team: { ...team, code: team.code ?? club?.code ?? null }, contact },
    memberIds,
  );

  const restsOnTyped = (member: ListedSwimmer) =>
    entriesOf(list, member).some(({ offer }) => offer?.swim && isTyped(offer.swim));
  return {
    ...file,
    notes: [
      ...noteAbout(
        list.swimmers.filter((each) => !isMember(each)),
        `Left out, as they are not on ${team.name}`,
      ),
      ...file.notes,
      ...noteAbout(members.filter(restsOnTyped), 'A typed time was replaced by an official one, or by NT'),
    ],
  };
}
