import {
  addMeetPlan,
  deleteMeetPlan,
  editMeetPlan,
  listMeetPlans,
  type MeetPlan,
} from '@swimtrack/api/season';
import type { SavedStandard } from '@swimtrack/api/standards';
import { formatDate, isCalendarDate } from '@swimtrack/core/calendar';
import { compareMeets, meetOfTable, targetMeet, type TargetMeet } from '@swimtrack/core/season-planning/meet';
import { isLadderEdition, nationalMeets } from '@swimtrack/core/standards/editions';
import type { Publication } from '@swimtrack/core/standards/publication';
import { nationalTargets } from '@swimtrack/core/season-planning/national-cuts';
import { useMemo } from 'react';
import { currentRows, patchRow, putRow, removeRow, useCollection } from '@/sync/collection';
import { changedFields } from '@/sync/edit';
import { withData, type Loadable } from '@/sync/loadable';
import { useUser } from '@/sync/session';
import {
  unsaveSet,
  useCatalogue,
  useNationalMeets,
  usePublications,
  usePublicationsById,
  useSavedStandards,
} from './standards';
import { useGoalPublications } from './goals';
import { oneCopy } from '@/sync/one-copy';
import { useToday } from '@/sync/today';

export interface PlannedMeet extends TargetMeet {
  id: string;
  /** What the user set. */
  meetPlan: MeetPlan;
  /** The starred sets that put this meet on the list, unless another meet uses them too. */
  savedSetIds: string[];
}

/** A meet with every detail left to its publication. */
export const blankMeetPlan = (publicationId: string): MeetPlan => ({
  id: publicationId,
  publicationId,
  name: null,
  firstDay: null,
  entryDeadline: null,
  windowFrom: null,
  windowTo: null,
  courses: null,
  level: null,
  ageDate: null,
  ignoresAltitude: false,
});

function meetsOf(
  publication: Publication,
  meetPlans: MeetPlan[],
  saved: SavedStandard[],
  today: string,
): PlannedMeet[] {
  const isOwn = (row: { publicationId: string }) => row.publicationId === publication.id;
  const savedSetIds = publication.type === 'motivational' ? [] : saved.filter(isOwn).map(({ id }) => id);
  const own = meetPlans.filter(isOwn);
  return (own.length === 0 && savedSetIds.length > 0 ? [blankMeetPlan(publication.id)] : own).map(
    (meetPlan) => ({
      ...targetMeet(publication, meetPlan, today),
      id: meetPlan.id,
      meetPlan,
      savedSetIds: own.length > 1 ? [] : savedSetIds,
    }),
  );
}

export const useMeetPlans = () => useCollection(listMeetPlans);

/** The rules by which a publication's tables are read. */
export function useMeetOfTable(publication: Publication): TargetMeet {
  const meetPlans = useMeetPlans().data;
  const today = useToday();
  return useMemo(() => meetOfTable(publication, meetPlans ?? [], today), [publication, meetPlans, today]);
}

/** The publications behind the account's saved sets and meet plans. */
export function useSavedPublications() {
  const meetPlans = useMeetPlans();
  const saved = useSavedStandards();
  const ids =
    meetPlans.data && saved.data && [...meetPlans.data, ...saved.data].map((row) => row.publicationId);
  const publications = usePublicationsById(ids, { partial: true });
  return { meetPlans, saved, publications };
}

const [sharedTargets, sharedNational] = [oneCopy<PlannedMeet[]>(), oneCopy<TargetMeet[]>()];

/** The meets to aim for: those planned, and those with a starred set. Soonest first, then undated, then past. */
export function useTargetMeets(): Loadable<PlannedMeet[]> {
  const today = useToday();
  const { meetPlans, saved, publications } = useSavedPublications();
  const meets = useMemo(() => {
    const all = publications.data
      ?.flatMap((publication) => meetsOf(publication, meetPlans.data ?? [], saved.data ?? [], today))
      .sort((a, b) => compareMeets(a, b, today) || a.name.localeCompare(b.name));
    return all && sharedTargets(all);
  }, [publications.data, meetPlans.data, saved.data, today]);
  // Beside data, an error means that some meets' cuts are not on the device.
  return withData(meets ? [publications] : [meetPlans, saved, publications], meets);
}

/** The national meets, by the rules that the user has set for any of them. */
export function useNationalTargets(): Loadable<TargetMeet[]> {
  const today = useToday();
  const national = useNationalMeets();
  const plans = useMeetPlans().data;
  const meets = useMemo(
    () => national.data && sharedNational(nationalTargets(national.data, today, plans)),
    [national.data, today, plans],
  );
  return withData([national], meets);
}

const DETAIL_NAMES: Partial<Record<string, string>> = {
  name: 'Name',
  firstDay: 'First day',
  entryDeadline: 'Entry deadline',
  windowFrom: 'Times count from',
  windowTo: 'Times count until',
  ageDate: 'Age-up date',
  courses: 'Courses',
  level: 'Level',
  ignoresAltitude: 'Altitude',
};

function describeValue(value: MeetPlan[keyof MeetPlan]): string {
  if (value === null) return 'as published';
  if (typeof value === 'boolean') return value ? 'not adjusted' : 'adjusted';
  return typeof value === 'string' && isCalendarDate(value) ? formatDate(value) : [value].flat().join(', ');
}

const describeDetails = (details: Partial<MeetPlan>) =>
  Object.entries(details)
    .flatMap(([field, value]) =>
      DETAIL_NAMES[field] ? `${DETAIL_NAMES[field]}: ${describeValue(value)}` : [],
    )
    .join('\n');

/** Sends only the details that differ from `before`, the meet as the user first saw it. */
export function saveMeet(name: string, before: MeetPlan, after: MeetPlan) {
  const { id, publicationId } = after;
  const isStored = currentRows(listMeetPlans).some((each) => each.id === id);
  const { id: _, ...body } = changedFields(isStored ? before : blankMeetPlan(publicationId), after);
  const change = { action: `save ${name}`, detail: describeDetails(body) };
  const params = { planId: id };
  return isStored
    ? patchRow(listMeetPlans, id, body, { ...change, endpoint: editMeetPlan, input: { params, body } })
    : putRow(listMeetPlans, after, {
        ...change,
        endpoint: addMeetPlan,
        input: { params, body: { ...body, publicationId } },
      });
}

/** Also takes the star off its sets, which would otherwise keep it on the list. */
export async function stopAimingFor({
  id,
  name,
  savedSetIds,
}: Pick<PlannedMeet, 'id' | 'name' | 'savedSetIds'>): Promise<void> {
  for (const setId of savedSetIds) await unsaveSet(setId);
  await removeRow(listMeetPlans, id, {
    endpoint: deleteMeetPlan,
    input: { params: { planId: id } },
    action: `remove ${name}`,
  });
}

/** Keeps on the device, and up to date, every table that an account's swimmers, sets, meets and goals need. */
export function useStandardsOffline(): void {
  const isSignedIn = useUser() !== null;
  useCatalogue({ poll: true });
  useSavedPublications();
  useGoalPublications();
  usePublications((catalogue) =>
    isSignedIn ? [...catalogue.filter(isLadderEdition), ...nationalMeets(catalogue)] : [],
  );
}
