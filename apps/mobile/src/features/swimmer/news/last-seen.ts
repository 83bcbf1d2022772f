import type { AccountSwim } from '@swimtrack/api/account-swims';
import { dateOf } from '@swimtrack/core/calendar';
import { asSeen, changesSince, type Changes, type SeenSwim } from '@swimtrack/core/news/changes';
import { remember } from '@swimtrack/core/standards/remember';
import { atom, getDefaultStore, useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { currentUser } from '@/sync/session';
import { scopeOfOwner, useOwner } from '@/sync/space';
import type { SwimmerProfile } from '@/resources/swimmers';
import { deviceStorage } from '@/platform/storage';

/** Leaves the launch to the saved bests, and waits out a squad's swims as they arrive one by one. */
const SETTLE_MS = 300;

/** As the device stores it. Release 0.1 wrote the same with no version. */
interface Seen {
  version?: 1;
  on: string;
  swims: SeenSwim[];
}

export interface Unseen {
  owner: string;
  profile: SwimmerProfile;
  seenOn: string;
  changes: Changes<AccountSwim>;
}

const store = getDefaultStore();
const unseenAtom = atom<Unseen[]>([]);

/** The saved swimmers whose results have changed since they were last seen on this device. */
export const useUnseen = () => useAtomValue(unseenAtom);

// Signing out, or leaving a space, removes every key that holds its owner's name.
const prefixOf = (owner: string) => `seen/${owner}/`;

/** Official swims, those from a results file and those of a meet day. Other typed times fill in the past. */
function resultsOf({ swims, sources }: SwimmerProfile) {
  const filledIn = new Set(sources.typed.flatMap(({ id, meetStartDate }) => (meetStartDate ? [] : id)));
  return swims.filter(({ id }) => !filledIn.has(id));
}

/** Each profile is compared once, since it keeps its identity until its swimmer's data changes. */
const comparisonOf = remember((_: SwimmerProfile): { unseen?: Promise<Unseen | null> } => ({}));

async function keepAsSeen(owner: string, profile: SwimmerProfile): Promise<null> {
  if (scopeOfOwner(owner).userId !== currentUser()?.id) return null;
  const seen: Seen = { version: 1, on: dateOf(Date.now()), swims: asSeen(resultsOf(profile)) };
  await deviceStorage.setItem(prefixOf(owner) + profile.swimmer.id, JSON.stringify(seen));
  return null;
}

async function compare(owner: string, profile: SwimmerProfile): Promise<Unseen | null> {
  const stored = await deviceStorage.getItem(prefixOf(owner) + profile.swimmer.id);
  if (!stored) return keepAsSeen(owner, profile);
  const seen = JSON.parse(stored) as Seen;
  const changes = changesSince(seen.swims, resultsOf(profile));
  return changes && { owner, profile, seenOn: seen.on, changes };
}

async function findUnseen(owner: string, profiles: SwimmerProfile[]): Promise<Unseen[]> {
  const wanted = new Set(profiles.map(({ swimmer }) => prefixOf(owner) + swimmer.id));
  for (const key of await deviceStorage.keys()) {
    if (key.startsWith(prefixOf(owner)) && !wanted.has(key)) await deviceStorage.removeItem(key);
  }
  const found: Unseen[] = [];
  for (const profile of profiles) {
    const unseen = await (comparisonOf(profile).unseen ??= compare(owner, profile).catch(() => null));
    if (unseen) found.push(unseen);
  }
  return found;
}

/** On a full device the news comes back at the next launch, which loses nothing. */
export function markSeen(seen: readonly Unseen[]): void {
  if (seen.length === 0) return;
  for (const { owner, profile } of seen)
    comparisonOf(profile).unseen = keepAsSeen(owner, profile).catch(() => null);
  store.set(unseenAtom, (all) => all.filter((each) => !seen.includes(each)));
}

/** Notes each swimmer's results on first sight, and watches for changes for as long as the app runs. */
export function useLastSeen(profiles: SwimmerProfile[] | undefined): void {
  const owner = useOwner();

  useEffect(() => () => store.set(unseenAtom, []), [owner]);
  useEffect(() => {
    if (!owner || !profiles) return;
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const found = await findUnseen(owner, profiles).catch(() => []);
      const held = store.get(unseenAtom);
      const isSame = found.length === held.length && found.every((each, at) => each === held[at]);
      if (isCurrent && !isSame) store.set(unseenAtom, found);
    }, SETTLE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [owner, profiles]);
}
