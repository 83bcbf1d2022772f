import { spawnSync } from 'node:child_process';
import { mkdir, readdir, rm, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../src/db/open-database.ts';
import { testLocation } from '../database.ts';
import {
  anySwimmer,
  expectWholeMeets,
  expectWholeWrites,
  keepTyping,
  typeTimes,
  writeMeets,
} from './season.ts';
import { failure, swimtrackOn } from './swimtrack.ts';

const SPARE_BYTES = 500_000;

/** `fill` leaves little room, and gives the options for a command that is to meet the shortage. */
const SHORTAGES = {
  'a full disk': (dataDir, skip) => {
    const mounted = spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=48m', 'tmpfs', dataDir]);
    skip(mounted.status !== 0, 'mounting is not allowed here');
    onTestFinished(() => void spawnSync('umount', ['--lazy', dataDir]));
    const filler = path.join(dataDir, 'filler');
    return {
      message: 'The disk is full',
      reason: 'no space left on device',
      async fill() {
        const { bavail, bsize } = await statfs(dataDir);
        await writeFile(filler, Buffer.alloc(bavail * bsize - SPARE_BYTES));
      },
      free: () => rm(filler),
    };
  },
  'a limit on file size': () => ({
    message: 'It may be full, over a quota or file size limit',
    reason: 'file too large',
    fill: () => ({ through: ['bash', '-c', `ulimit -f ${SPARE_BYTES / 1000} && exec "$@"`, 'bash'] }),
    free: () => {},
  }),
};

test.for(Object.keys(SHORTAGES))('%s gives clear errors, and loses nothing', async (kind, { skip }) => {
  const { dataDir: scratch } = await testLocation({ postgres: false });
  const dataDir = path.join(scratch, 'disk');
  await mkdir(dataDir);
  const shortage = SHORTAGES[kind](dataDir, skip);
  const files = await writeMeets(scratch, 0, 60);
  await swimtrackOn({ dataDir }).run('import', ...files.slice(0, 30));

  const cramped = swimtrackOn({ dataDir }, await shortage.fill());
  const server = await cramped.serve();
  const token = await server.signUp();
  const swimmerId = await anySwimmer(server.as(token));
  expect(await cramped.run('import', ...files.slice(30))).toMatchObject(failure(shortage.message));

  const acknowledged = [];
  expect((await keepTyping(server.as(token), swimmerId, acknowledged)).body.error.code).toBe('unavailable');
  expect(server.stderr).toContain(shortage.message);
  expect((await server.as(token).get(`/swims/${swimmerId}`)).status).toBe(200);

  expect(await cramped.run('backup', path.join(dataDir, 'full.backup'))).toMatchObject(
    failure(shortage.reason),
  );
  expect((await readdir(dataDir)).filter((name) => name.includes('backup'))).toEqual([]);
  expect((await cramped.run('imports', 'list')).stdout).toContain('Meet 1029');

  await shortage.free();
  expect((await swimtrackOn({ dataDir }).run('import', ...files)).status).toBe(0);
  if (kind === 'a full disk')
    expect((await typeTimes(server.as(token), swimmerId, 'With room')).status).toBe(200);
  await server.stop();

  const database = await openDatabase({ dataDir });
  onTestFinished(() => database.db.destroy());
  expect(await expectWholeMeets(database)).toHaveLength(files.length);
  await expectWholeWrites(database, acknowledged);
});
