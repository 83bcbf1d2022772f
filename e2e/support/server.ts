import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const COMMAND = path.resolve(import.meta.dirname, '../../apps/server/src/main.ts');
const TEST_SERVER = path.join(import.meta.dirname, 'test-server.ts');
const env = { ...process.env, DATABASE_URL: '' };

/** A server process on a data folder of its own, empty or with the demo's data. */
export async function startServer({ demo = false } = {}) {
  const scratch = await mkdtemp(path.join(tmpdir(), 'swimtrack-e2e-'));
  const dataDir = path.join(scratch, 'data');
  const args = demo ? [COMMAND, 'demo', '--data', dataDir, '--port', '0'] : [TEST_SERVER, dataDir];
  const child = spawn(process.execPath, args, { env, stdio: ['ignore', 'inherit', 'pipe'] });
  const exited = once(child, 'exit');

  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    child.stderr.on('data', (chunk) => {
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec((output += chunk));
      if (address) resolve(address[0]);
    });
    exited.then(() => reject(new Error(`The server stopped:\n${output}`)));
  });

  const swimtrack = (...words: string[]) =>
    promisify(execFile)(process.execPath, [COMMAND, ...words, '--data', dataDir], { env });

  return {
    url,
    swimtrack,
    async importFeed(feed: object) {
      const file = path.join(scratch, `${randomUUID()}.json`);
      await writeFile(file, JSON.stringify(feed));
      await swimtrack('import', file);
    },
    async stop() {
      child.kill('SIGKILL');
      await exited;
      await rm(scratch, { recursive: true, force: true });
    },
  };
}
