import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';

export const { POSTGRES_BIN } = process.env;

/** PostgreSQL refuses to run as root. */
async function asOwner(...command) {
  const [program, ...args] =
    process.getuid() === 0 ? ['runuser', '-u', 'postgres', '--', ...command] : command;
  return (await promisify(execFile)(program, args, { cwd: '/' })).stdout.trim();
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** A PostgreSQL of the test's own, which it may stop and start. */
export async function startCluster() {
  const folder = await asOwner('mktemp', '-d', path.join(tmpdir(), 'swimtrack-cluster.XXXXXX'));
  const port = await freePort();
  const control = (...args) => asOwner(path.join(POSTGRES_BIN, 'pg_ctl'), '-D', folder, '-w', ...args);
  const cluster = {
    databaseUrl: `postgres://postgres:s3cret@127.0.0.1:${port}/postgres`,
    start: () =>
      control('-l', path.join(folder, 'log'), '-o', `-p ${port} -k ${folder} -c fsync=off`, 'start'),
    /** `immediate` is a crash, which the next start recovers from. */
    stop: (mode) => control('-m', mode, 'stop'),
  };
  onTestFinished(async () => {
    await cluster.stop('immediate').catch(() => {});
    await rm(folder, { recursive: true });
  });
  await asOwner(
    path.join(POSTGRES_BIN, 'initdb'),
    '-D',
    folder,
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-sync',
  );
  await cluster.start();
  return cluster;
}
