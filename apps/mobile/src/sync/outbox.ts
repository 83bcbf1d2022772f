import { ApiError, STATUS_OF_ERROR } from '@swimtrack/api/errors';
import { hashKey, replaceEqualDeep } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { atom, getDefaultStore } from 'jotai';
import { deviceStorage } from '@/platform/storage';
import { toast } from '@/ui/toast';
import { persister, queryClient } from './cache';
import { send } from './client';
import { applyEdit, type Edit, type Row } from './edit';
import { keyOf } from './query';
import { dependantsOf, parseWrite, sendable, type QueuedWrite } from './queued-write';
import { currentUser } from './session';
import { ownerOf } from './space';
import { offerUpgrade } from './upgrade-offer';

const store = getDefaultStore();

/** The signed-in account's writes that the server has not taken, oldest first, the refused ones included. */
export const outboxAtom = atom<QueuedWrite[]>([]);

/** The writes on their way, which the lists already show. */
export const pendingAtom = atom((get) => sendable(get(outboxAtom)));

export const pendingCount = (): number => store.get(pendingAtom).length;

/** What would be lost with this device's copy. */
export const unsentCount = (): number => store.get(outboxAtom).length;

const prefixOf = (userId: string) => `outbox/${userId}/`;

const inOrder = (writes: QueuedWrite[]) =>
  [...new Map(writes.map((write) => [write.key, write])).values()].sort((a, b) => (a.key < b.key ? -1 : 1));

async function keep(write: QueuedWrite): Promise<void> {
  await deviceStorage.setItem(write.key, JSON.stringify(write));
  if (write.userId === currentUser()?.id) store.set(outboxAtom, (writes) => inOrder([...writes, write]));
}

async function drop(key: string): Promise<void> {
  await deviceStorage.removeItem(key);
  store.set(outboxAtom, (writes) => writes.filter((write) => write.key !== key));
}

/** The server may have filled in fields of a row that it was sent. */
function withAnswer(edit: Edit, answer: Partial<Row> | undefined): Edit {
  if (edit.kind !== 'put') return edit;
  return { kind: 'put', rows: edit.rows.map((row) => (row.id === answer?.id ? { ...row, ...answer } : row)) };
}

/** Moves an accepted write into the offline copy, in case the signal goes before the list is fetched again. */
async function keepAccepted(
  { userId, call, listPath, edit }: QueuedWrite,
  answer?: Partial<Row>,
): Promise<void> {
  const queryKey = keyOf(ownerOf({ userId, spaceId: call.spaceId }), listPath);
  const rows =
    queryClient.getQueryData<Row[]>(queryKey) ?? (await persister.retrieveQuery<Row[]>(hashKey(queryKey)));
  if (!rows || userId !== currentUser()?.id) return;
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, applyEdit(rows, withAnswer(edit, answer)));
  // On a full device, the write must still leave the outbox.
  await persister.persistQueryByKey(queryKey, queryClient).catch(() => null);
}

const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && ![401, 429, 500, 503].includes(STATUS_OF_ERROR[error.code]);

/** Gives the server's refusal, if any. Throws when the write has to wait for a connection or a new sign-in. */
async function deliver(write: QueuedWrite): Promise<ApiError | undefined> {
  try {
    const answer = await send({ ...write.call, writeId: write.key.slice(prefixOf(write.userId).length) });
    await keepAccepted(write, answer as Partial<Row>);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    const isGoneAlready = write.edit.kind === 'remove' && error.code === 'not_found';
    if (error.code !== 'already_done' && !isGoneAlready) return error;
    await keepAccepted(write);
  }
}

/** The device is the authority: another browser tab may have added writes, or sent some. */
export async function readOutbox(userId: string): Promise<void> {
  const before = new Map(store.get(outboxAtom).map((write) => [write.key, write]));
  const keys = (await deviceStorage.keys()).filter((key) => key.startsWith(prefixOf(userId)));
  const stored = await Promise.all(keys.map((key) => deviceStorage.getItem(key)));
  if (userId !== currentUser()?.id) return;
  const writes = stored.flatMap((json) => (json ? [parseWrite(json)] : []));
  store.set(outboxAtom, (now) =>
    inOrder([
      ...writes.map((write) => replaceEqualDeep(before.get(write.key), write)),
      ...now.filter((write) => before.get(write.key) !== write),
    ]),
  );
}

async function keepRefused(write: QueuedWrite, { code, message }: ApiError, earlier: number): Promise<void> {
  // Signing out removes the account's writes, and one that was under way must not come back.
  if (write.userId !== currentUser()?.id) return;
  const holds = dependantsOf(write, store.get(outboxAtom)).map(({ key }) => key);
  await keep({ ...write, refusal: { message, holds } });
  toast(`Couldn't ${write.action}${earlier > 0 ? ` and ${earlier} more` : ''}. ${message}`);
  if (code === 'plan_limit' || code === 'premium_only') offerUpgrade(message);
}

async function drain(userId: string): Promise<void> {
  await readOutbox(userId);
  let refusals = 0;
  for (let write; (write = store.get(pendingAtom)[0]) && write.userId === currentUser()?.id;) {
    const refusal = await deliver(write);
    await (refusal ? keepRefused(write, refusal, refusals++) : drop(write.key));
  }
}

/** Fetches again what is held of one account's own space and of those that it has joined. */
export const refreshAccount = (userId: string) =>
  queryClient.invalidateQueries({
    predicate: (query) => String(query.queryKey[0]).startsWith(userId) && !query.isDisabled(),
  });

let sending: Promise<void> | undefined;

/** Resolves once everything is sent, is refused or has to wait. */
export async function sendOutbox(): Promise<void> {
  const userId = store.get(pendingAtom)[0]?.userId;
  if (!userId) return;
  sending ??= deviceStorage
    .exclusively(() => drain(userId))
    .then(
      () => void refreshAccount(userId),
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
export async function queueWrite(change: Omit<QueuedWrite, 'version' | 'key' | 'userId'>): Promise<void> {
  const userId = currentUser()?.id;
  if (!userId) throw new Error('Only a signed-in user can save');
  try {
    await keep({ ...change, version: 2, userId, key: nextKey(userId) });
  } catch (error) {
    toast(`Couldn't ${change.action}. This device may be out of storage.`);
    throw error;
  }
  void sendOutbox();
}

/** Sends refused writes again, each followed by those that waited with it. */
export async function retryWrites(writes: readonly QueuedWrite[]): Promise<void> {
  for (const write of writes) await keep({ ...write, refusal: undefined });
  await sendOutbox();
}

/** The write, and those that cannot stand without it. */
export function withDependants(write: QueuedWrite): QueuedWrite[] {
  const all = store.get(outboxAtom);
  const holds = write.refusal?.holds;
  return [write, ...(holds ? all.filter(({ key }) => holds.includes(key)) : dependantsOf(write, all))];
}

export async function discardWrite(write: QueuedWrite): Promise<void> {
  // Last first, so that no write is ever left to be sent without the one that it needs.
  for (const { key } of withDependants(write).reverse()) await drop(key);
}

export async function restoreOutbox(userId: string | undefined): Promise<void> {
  store.set(outboxAtom, (writes) => writes.filter((write) => write.userId === userId));
  if (!userId) return;
  await readOutbox(userId);
  await sendOutbox();
}
