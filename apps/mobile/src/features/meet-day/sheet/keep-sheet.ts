import type { FileEntry } from '@swimtrack/api/file-rows';
import type { FileContents } from '@swimtrack/api/files';
import type { StoredMeetDay, StoredSwim } from '@swimtrack/api/meet-days';
import type { Course } from '@swimtrack/core/event';
import { hasResult } from '@swimtrack/core/meet-day/program';
import { sessionsOf, swimsOf } from '@swimtrack/core/meet-day/sheet';
import { isSameSession, swimChanges, type SwimChanges } from '@swimtrack/core/meet-day/update';
import { randomUUID } from 'expo-crypto';
import type { OpenedFile } from '@/resources/files';
import { addSwims, meetDayWrites, sessionWrites, swimWrites } from '@/resources/meet-days';
import type { Program } from '@/resources/meet-program';
import { derivedId } from '@/sync/derived-id';

const LONGEST_NAME = 200;

/** What a sheet says of its meet. Null where it does not say. */
export function printedMeet({ name: fileName, contents: { meets, entries } }: OpenedFile) {
  const [meet] = meets;
  const course: Course | null = meet?.course ?? entries.find((entry) => entry.course)?.course ?? null;
  return {
    name: (meet?.name.trim() || fileName).slice(0, LONGEST_NAME),
    firstDay: meet?.startDate ?? null,
    lastDay: meet?.endDate ?? meet?.startDate ?? null,
    ageDate: meet?.ageDate ?? meet?.startDate ?? null,
    course,
  };
}

export function changesFrom(
  sheet: FileContents,
  firstDay: string,
  swimmerIds: ReadonlyMap<FileEntry, string>,
  program: Program | null,
) {
  const swims = swimsOf(sheet, firstDay, (entry) => swimmerIds.get(entry));
  const swum = new Set(program?.swims.filter(hasResult).map(({ swim }) => swim));
  const held = program?.swims.map(({ swim }) => swim) ?? [];
  return { swims, ...swimChanges(held, { sheet, swims, hasResult: (swim) => swum.has(swim) }) };
}

/** Two parents who open one sheet at once get one meet day. A second one, asked for beside it, has its own id. */
export async function newMeetId(
  { name, firstDay }: Omit<StoredMeetDay, 'id'>,
  held: readonly StoredMeetDay[],
) {
  const id = await derivedId(name, firstDay);
  return held.some((meet) => meet.id === id) ? randomUUID() : id;
}

/** Writes a sheet into its meet day, which is made if `program` is null. */
export async function keepSheet(
  sheet: FileContents,
  meet: StoredMeetDay,
  { added, changed, removed }: SwimChanges<StoredSwim>,
  program: Program | null,
): Promise<void> {
  // In a meet day that exists, a derived id could belong to a row that has been changed since.
  const idOf = (...row: unknown[]) => (program ? randomUUID() : derivedId(meet.id, ...row));
  await (program ? meetDayWrites.edit(program.meet, meet) : meetDayWrites.add(meet));
  for (const found of sessionsOf(sheet, meet.firstDay)) {
    const session = { ...found, title: found.title.slice(0, LONGEST_NAME) };
    const held = program?.sessions.find((each) => isSameSession(each, session));
    await (held
      ? sessionWrites.edit(held, { title: session.title, events: session.events })
      : sessionWrites.add({ ...session, id: await idOf(session), meetDayId: meet.id }));
  }
  await addSwims(meet, added, idOf);
  for (const { held, now } of changed) await swimWrites.edit(held, now);
  for (const swim of removed) await swimWrites.remove(swim);
}
