import { expect, test } from 'vitest';
import { testDatabase } from '../../../test/database.ts';
import { ATTEMPT_LIMITS, createAttempts } from './attempts.ts';

test('guesses spread over addresses or accounts are stopped, and a club of mistypers is not', async () => {
  const attempts = createAttempts((await testDatabase()).db, 'secret');
  const kind = 'wrongPassword';
  const limits = ATTEMPT_LIMITS[kind];
  const fail = async (count, attemptOf) => {
    for (let n = 0; n < count; n++) await attempts.record({ kind, ...attemptOf(n) });
  };
  const allowed = (email, address) => attempts.requireAllowed({ kind, email, address });

  await fail(limits.email, (n) => ({ email: 'target', address: `address ${n}` }));
  await expect(allowed('target', 'new address')).rejects.toThrow('Too many tries');

  await fail(400, (n) => ({ email: `family ${n % 200}`, address: 'pool' }));
  await expect(allowed('family 1', 'pool')).resolves.toBeUndefined();
  await fail(limits.address - 400, (n) => ({ email: `sprayed ${n}`, address: 'pool' }));
  await expect(allowed('next', 'pool')).rejects.toThrow('Too many tries');
});
