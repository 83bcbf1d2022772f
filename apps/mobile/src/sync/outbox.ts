import { ApiError, STATUS_OF_ERROR } from '@swimtrack/api/errors';
import { hashKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { atom, getDefaultStore } from 'jotai';
import { deviceStorage } from '@/platform/storage';
import { toast } from '@/ui/toast';
import { persister, queryClient } from './cache';
import { send, type Call } from './client';
import { keyOf } from './query';
import { currentUser } from './session';
import { offerUpgrade } from './upgrade-offer';

export interface Row {
  id: string;
}

/** A stored format: every later release must be able to send what an earlier one queued. */
export interface QueuedWrite {
  key: string;
  userId: string;
  call: Call;
  /** The list that the write changes, and the row or new rows to show there meanwhile; null removes the row. */
  listPath: string;
  rowId: string;
  row: Row | Row[] | null;
  /** Completes "Couldn't ...", as in "save Maya Chen". */
  action: string;
}

const store = getDefaultStore();

/** The signed-in account's unsent writes, oldest first. */
export const outboxAtom = atom<QueuedWrite[]>([]);

export const unsentCount = (): number => store.get(outboxAtom).length;

const prefixOf = (userId: string) => `outbox/${userId}/`;

export function applyWrite<R extends Row>(
  rows: R[],
  { rowId, row }: Pick<QueuedWrite, 'rowId' | 'row'>,
): R[] {
  if (!row) return rows.filter(({ id }) => id !== rowId);
  if (Array.isArray(row)) {
    const added = new Set(row.map(({ id }) => id));
    return [...rows.filter(({ id }) => !added.has(id)), ...(row as R[])];
  }
  return rows.some(({ id }) => id === rowId)
    ? rows.map((held) => (held.id === rowId ? (row as R) : held))
    : [...rows, row as R];
}

const isFinal = (error: unknown): error is ApiError =>
  error instanceof ApiError && ![401, 429, 500, 503].includes(STATUS_OF_ERROR[error.code]);

/** Moves an accepted write into the offline copy, in case the signal goes before the list is fetched again. */
async function keepAccepted({ userId, listPath, rowId, row }: QueuedWrite, answer: unknown): Promise<void> {
  const queryKey = keyOf(userId, listPath);
  const accepted = { rowId, row: Array.isArray(row) ? row : row && { ...row, ...(answer as object) } };
  const stored = await persister.retrieveQuery<Row[]>(hashKey(queryKey));
  const rows = queryClient.getQueryData<Row[]>(queryKey) ?? stored;
  if (!rows || userId !== currentUser()?.id) return;
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, applyWrite(rows, accepted));
  // On a full device, the write must still leave the outbox.
  await persister.persistQueryByKey(queryKey, queryClient).catch(() => null);
}

export async function discardWrite({ key }: QueuedWrite): Promise<void> {
  await deviceStorage.removeItem(key);
  store.set(outboxAtom, (writes) => writes.filter((write) => write.key !== key));
}

/** Gives the server's refusal, if any. Throws when the write has to wait for a connection or a new sign-in. */
async function deliver(write: QueuedWrite): Promise<ApiError | undefined> {
  try {
    await keepAccepted(write, await send(write.call));
  } catch (error) {
    if (!isFinal(error)) throw error;
    // A removal whose first answer was lost finds nothing left to remove.
    if (write.row || error.code !== 'not_found') return error;
    await keepAccepted(write, null);
  }
}

const inOrder = (writes: QueuedWrite[]) =>
  [...new Map(writes.map((write) => [write.key, write])).values()].sort((a, b) => (a.key < b.key ? -1 : 1));

/** The device is the authority: another browser tab may have added writes, or sent some. */
export async function readOutbox(userId: string): Promise<void> {
  const before = new Set(store.get(outboxAtom));
  const keys = (await deviceStorage.keys()).filter((key) => key.startsWith(prefixOf(userId)));
  const stored = await Promise.all(keys.map((key) => deviceStorage.getItem(key)));
  if (userId !== currentUser()?.id) return;
  const held = new Map([...before].map((write) => [write.key, write]));
  const writes = keys.flatMap((key, index) => {
    const json = stored[index];
    return json ? [held.get(key) ?? (JSON.parse(json) as QueuedWrite)] : [];
  });
  store.set(outboxAtom, (now) => inOrder([...writes, ...now.filter((write) => !before.has(write))]));
}

function reportRefusal({ action }: QueuedWrite, { code, message }: ApiError, earlier: number): void {
  const others = earlier > 0 ? ` and ${earlier} more` : '';
  toast(`Couldn't ${action}${others}. ${message}`);
  if (code === 'plan_limit' || code === 'premium_only') offerUpgrade(message);
}

async function drain(userId: string): Promise<void> {
  await readOutbox(userId);
  let refusals = 0;
  for (let write; (write = store.get(outboxAtom)[0]) && write.userId === currentUser()?.id;) {
    const refusal = await deliver(write);
    if (refusal) reportRefusal(write, refusal, refusals++);
    await discardWrite(write);
  }
}

let sending: Promise<void> | undefined;

/** Resolves once everything is sent or has to wait. */
export async function sendOutbox(): Promise<void> {
  const userId = store.get(outboxAtom)[0]?.userId;
  if (!userId) return;
  sending ??= deviceStorage
    .exclusively(() => drain(userId))
    .then(
      () =>
        void queryClient.invalidateQueries({ queryKey: [userId], predicate: (query) => !query.isDisabled() }),
      () => {},
    )
    .finally(() => (sending = undefined));
  await sending;
}

let lastQueuedAt = 0;

/** Later than every waiting write, even if the clock has been set back. */
function nextKey(userId: string): string {
  const newest = store.get(outboxAtom).at(-1)?.key.slice(prefixOf(userId).length) ?? '0';
  lastQueuedAt = Math.max(Date.now(), lastQueuedAt + 1, parseInt(newest) + 1);
  return `${prefixOf(userId)}${lastQueuedAt}-${randomUUID()}`;
}

/** Resolves once the write is safe on the device. Rejects, after telling the user, if it is not. */
export async function queueWrite(change: Omit<QueuedWrite, 'key' | 'userId'>): Promise<void> {
  const userId = currentUser()?.id;
  if (!userId) throw new Error('Only a signed-in user can save');
  const write = { ...change, userId, key: nextKey(userId) };
  try {
    await deviceStorage.setItem(write.key, JSON.stringify(write));
  } catch (error) {
    toast(`Couldn't ${write.action}. This device may be out of storage.`);
    throw error;
  }
  store.set(outboxAtom, (writes) => inOrder([...writes, write]));
  void sendOutbox();
}

export async function restoreOutbox(userId: string | undefined): Promise<void> {
  store.set(outboxAtom, (writes) => writes.filter((write) => write.userId === userId));
  if (!userId) return;
  await readOutbox(userId);
  await sendOutbox();
}
