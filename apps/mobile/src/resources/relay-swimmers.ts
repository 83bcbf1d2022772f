import { relaySwimmers } from '@swimtrack/api/relay-swimmers';
import { eventName } from '@swimtrack/core/event';
import { formatTime } from '@swimtrack/core/time';
import { getDefaultStore, useAtom } from 'jotai';
import { useEffect } from 'react';
import { useCollection } from '@/sync/collection';
import { preferenceAtom } from '@/sync/preference';
import type { ItemOf } from '@/sync/query';
import { rowWrites } from '@/sync/row-writes';
import { useUser } from '@/sync/session';

type TypedSwimmer = ItemOf<typeof relaySwimmers.list>;

/** A visitor's, which wait on the device for an account. Release 0.1 kept everyone's here. */
export const relaySwimmersOnDeviceAtom = preferenceAtom<TypedSwimmer[]>('relay-swimmers', []);

const writes = rowWrites(relaySwimmers, ({ name, timesByCourse }) => ({
  name: `${name} in the relay builder`,
  detail: Object.entries(timesByCourse)
    .flatMap(([course, times]) =>
      Object.entries(times).map(([event, timeCs]) => `${eventName(event)} ${course} ${formatTime(timeCs)}`),
    )
    .join('\n'),
}));

const NONE: TypedSwimmer[] = [];

/** The swimmers typed into the relay builder. */
export function useRelaySwimmers() {
  const [onDevice, setOnDevice] = useAtom(relaySwimmersOnDeviceAtom);
  const inSpace = useCollection(relaySwimmers.list).data ?? NONE;
  if (useUser()) return { typed: inSpace, ...writes };
  return {
    typed: onDevice,
    add: async (swimmer: TypedSwimmer) => setOnDevice([...onDevice, swimmer]),
    edit: async (before: TypedSwimmer, after: TypedSwimmer) =>
      setOnDevice(onDevice.map((each) => (each === before ? after : each))),
    remove: async (swimmer: TypedSwimmer) => setOnDevice(onDevice.filter((each) => each !== swimmer)),
  };
}

async function moveIntoSpace(): Promise<void> {
  const store = getDefaultStore();
  for (const swimmer of store.get(relaySwimmersOnDeviceAtom)) {
    await writes.add(swimmer);
    store.set(relaySwimmersOnDeviceAtom, (rest) => rest.filter(({ id }) => id !== swimmer.id));
  }
}

/** Keeps the space's relay swimmers on the device, and gives it those that were typed before signing in. */
export function useRelaySwimmersOffline(): void {
  const isLoaded = useCollection(relaySwimmers.list).data !== undefined;
  useEffect(() => void (isLoaded && moveIntoSpace().catch(() => null)), [isLoaded]);
}
