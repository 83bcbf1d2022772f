import path from 'node:path';
import { expect } from 'vitest';
import { commandOn } from '../command.ts';

const ROOT = path.resolve(import.meta.dirname, '../../../..');

const PACKAGED = [process.execPath, path.join(ROOT, 'scripts/swimtrack.mjs')];

/** The packaged command on one database. `through` is a program that runs it, with its arguments. */
export const swimtrackOn = (location, { through = [], env = {}, ...options } = {}) =>
  commandOn(location, {
    ...options,
    command: [...through, ...PACKAGED],
    env: { ...process.env, NODE_COMPILE_CACHE: path.join(ROOT, '.runtime/compile-cache'), ...env },
  });

/** Matches a command that failed, and ended with one line that says why. */
export const failure = (cause) => ({
  status: 1,
  stderr: expect.stringMatching(`(^|\n)swimtrack: .*${cause}.*\n$`),
});
