import { ApiError } from '@swimtrack/api/errors';
import pLimit, { type LimitFunction } from 'p-limit';

const AT_ONCE = 2;
const MOST_WAITING_BYTES = { forAll: 256 * 2 ** 20, forOne: 64 * 2 ** 20 };

/** Two files are read at a time, and one for each account, so that nobody's pile of files holds up the others. */
export function createReadingQueue() {
  const everyone = { limit: pLimit(AT_ONCE), bytes: 0 };
  const accounts = new Map<string, { limit: LimitFunction; bytes: number }>();

  return async <T>(userId: string, size: number, read: () => Promise<T>): Promise<T> => {
    const account = accounts.get(userId) ?? { limit: pLimit(1), bytes: 0 };
    if (account.bytes + size > MOST_WAITING_BYTES.forOne || everyone.bytes + size > MOST_WAITING_BYTES.forAll)
      throw new ApiError('rate_limited', 'Too many files are waiting to be read. Try again in a minute.');
    accounts.set(userId, account);
    for (const queue of [account, everyone]) queue.bytes += size;
    try {
      return await account.limit(() => everyone.limit(read));
    } finally {
      for (const queue of [account, everyone]) queue.bytes -= size;
      if (account.bytes === 0) accounts.delete(userId);
    }
  };
}
