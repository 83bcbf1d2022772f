import type { Call } from './client';
import type { Edit, Row } from './edit';

interface Refusal {
  message: string;
  /** The keys of the later writes that depend on this one, and so wait with it. */
  holds: string[];
}

/** A stored format: every later release must be able to send what an earlier one queued. */
export interface QueuedWrite {
  version: 2;
  /** Where the device stores it. Keys sort in the order of the writes. */
  key: string;
  userId: string;
  call: Call;
  listPath: string;
  edit: Edit;
  /** The ids of the rows that this write brings into being. */
  creates: string[];
  /** Completes "Couldn't ...", as in "save Maya Chen". */
  action: string;
  /** Enough more to type it again, such as the times in a batch. */
  detail?: string;
  refusal?: Refusal;
}

/** As release 0.1 stored it, with no version. A null row is a removal. */
type FirstWrite = Pick<QueuedWrite, 'key' | 'userId' | 'call' | 'listPath' | 'action'> & {
  rowId: string;
  row: Row | Row[] | null;
};

export function parseWrite(json: string): QueuedWrite {
  const stored = JSON.parse(json) as QueuedWrite | FirstWrite;
  if ('version' in stored) return stored;
  const { rowId, row, ...write } = stored;
  const rows = [row ?? []].flat();
  const edit: Edit = row ? { kind: 'put', rows } : { kind: 'remove', ids: [rowId] };
  return { ...write, version: 2, edit, creates: rows.map(({ id }) => id) };
}

function mentions(value: unknown, ids: ReadonlySet<string>): boolean {
  if (typeof value === 'string') return ids.has(value);
  return (
    typeof value === 'object' && value !== null && Object.values(value).some((inner) => mentions(inner, ids))
  );
}

/**
 * The later writes that name a row which `write` creates, and those that name theirs in turn. So a write never has
 * to declare what it depends on.
 */
export function dependantsOf(write: QueuedWrite, all: readonly QueuedWrite[]): QueuedWrite[] {
  const missing = new Set(write.creates);
  return all.filter(({ key, call, edit, creates }) => {
    if (key <= write.key || call.spaceId !== write.call.spaceId) return false;
    if (!mentions([call.path.split('/').map(decodeURIComponent), call.body, edit], missing)) return false;
    for (const id of creates) missing.add(id);
    return true;
  });
}

/** Those that are neither refused nor waiting with one that was. */
export function sendable(all: readonly QueuedWrite[]): QueuedWrite[] {
  const held = new Set(all.flatMap(({ refusal }) => refusal?.holds ?? []));
  return all.filter(({ key, refusal }) => !refusal && !held.has(key));
}
