import type { Page } from '@swimtrack/api/endpoint';
import { ApiError } from '@swimtrack/api/errors';

/** Reads the page that a cursor names, asking for one row more to learn whether another follows. */
export async function readPage<Item>(
  cursor: string | undefined,
  size: number,
  read: (range: { offset: number; limit: number }) => Promise<Item[]>,
): Promise<Page<Item>> {
  if (cursor && !/^\d{1,9}$/.test(cursor)) {
    throw new ApiError('invalid', 'cursor: Pass the "next" value of the previous page');
  }
  const offset = Number(cursor ?? 0);
  const rows = await read({ offset, limit: size + 1 });
  return { items: rows.slice(0, size), next: rows.length > size ? String(offset + size) : null };
}
