import { ApiError, STATUS_OF_ERROR } from '@swimtrack/api/errors';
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

const prefixOf = (userId: string) => `outbox/${userId}/`;

export function applyWrite<R extends Row>(rows: R[], { rowId, row }: Pick<QueuedWrite, 'rowId' | 'row'>): R[] {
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

async function keepAccepted({ userId, listPath, rowId, row }: QueuedWrite, answer: unknown): Promise<void> {
  const queryKey = keyOf(userId, listPath);
  const accepted = { rowId, row: Array.isArray(row) ? row : row && { ...row, ...(answer as object) } };
  if (queryClient.getQueryData(queryKey) === undefined) return;
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Row[]>(queryKey, (rows) => rows && applyWrite(rows, accepted));
  await persister.persistQueryByKey(queryKey, queryClient);
}

/** False when the write has to wait for a connection or a new sign-in. */
async function deliver(write: QueuedWrite): Promise<boolean> {
  try {
    await keepAccepted(write, await send(write.call));
  } catch (error) {
    if (!isFinal(error)) return false;
    toast(`Couldn't ${write.action}. ${error.message}`);
    if (error.code === 'plan_limit' || error.code === 'premium_only') offerUpgrade(error.message);
  }
  await deviceStorage.removeItem(write.key);
  store.set(outboxAtom, (writes) => writes.filter(({ key }) => key !== write.key));
  return true;
}

let isSending = false;

export async function sendOutbox(): Promise<void> {
  if (isSending || store.get(outboxAtom).length === 0) return;
  isSending = true;
  try {
    for (let write; (write = store.get(outboxAtom)[0]); ) {
      if (write.userId !== currentUser()?.id || !(await deliver(write))) return;
    }
  } finally {
    isSending = false;
  }
  await queryClient.invalidateQueries({ queryKey: [currentUser()?.id] });
}

let lastQueuedAt = 0;

/** Resolves once the write is safe on the device. Rejects, after telling the user, if it is not. */
export async function queueWrite(change: Omit<QueuedWrite, 'key' | 'userId'>): Promise<void> {
  const userId = currentUser()?.id;
  if (!userId) throw new Error('Only a signed-in user can save');
  lastQueuedAt = Math.max(Date.now(), lastQueuedAt + 1);
  const write = { ...change, userId, key: `${prefixOf(userId)}${lastQueuedAt}-${randomUUID()}` };
  try {
    await deviceStorage.setItem(write.key, JSON.stringify(write));
  } catch (error) {
    toast(`Couldn't ${write.action}. This device may be out of storage.`);
    throw error;
  }
  store.set(outboxAtom, (writes) => [...writes, write]);
  void sendOutbox();
}

export async function restoreOutbox(userId: string | undefined): Promise<void> {
  store.set(outboxAtom, []);
  if (!userId) return;
  const keys = (await deviceStorage.keys()).filter((key) => key.startsWith(prefixOf(userId))).sort();
  const stored = await Promise.all(keys.map((key) => deviceStorage.getItem(key)));
  const restored = stored.flatMap((json) => (json ? [JSON.parse(json) as QueuedWrite] : []));
  store.set(outboxAtom, (newer) => [...restored, ...newer.filter(({ key }) => !keys.includes(key))]);
  await sendOutbox();
}
