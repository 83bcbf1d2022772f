import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { clientOf, PASSWORD } from './client.ts';

const SOURCE = [process.execPath, path.join(import.meta.dirname, '../src/main.ts')];

/** A process that is killed when the test ends. `ended` gives its status and all that it printed. */
export function startProcess([program, ...args], { cleanUp = onTestFinished, ...options } = {}) {
  const child = spawn(program, args, { stdio: ['ignore', 'pipe', 'pipe'], ...options });
  const run = { child, stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr']) child[stream].on('data', (text) => (run[stream] += text));
  run.ended = once(child, 'close').then(([status]) => ({ status, stdout: run.stdout, stderr: run.stderr }));
  run.stop = (signal = 'SIGKILL') => {
    child.kill(signal);
    return run.ended;
  };
  run.printed = (pattern) =>
    new Promise((resolve, reject) => {
      const look = () => pattern.test(run.stderr) && resolve(run.stderr.match(pattern)[0]);
      look();
      child.stderr.on('data', look);
      run.ended.then(() => reject(new Error(`It ended without printing ${pattern}:\n${run.stderr}`)));
    });
  cleanUp(async () => void (await run.stop()));
  return run;
}

/** The `swimtrack` command on one database, run as an operator runs it. */
export function commandOn(
  { dataDir, databaseUrl = '' },
  { command = SOURCE, env = process.env, ...options } = {},
) {
  const start = (...args) =>
    startProcess([...command, ...args, '--data', dataDir], {
      ...options,
      env: { ...env, DATABASE_URL: databaseUrl },
    });

  async function serve() {
    const server = start('serve', '--port', '0');
    const url = await server.printed(/http:\/\/127\.0\.0\.1:\d+(?=\s)/);
    const as = (token) => clientOf({ request: (address, init) => fetch(url + address, init) }, token);
    const signUp = async (email = 'pat@example.com') =>
      (await as().post('/auth/signup', { email, password: PASSWORD })).body.token;
    return Object.assign(server, { url, as, signUp });
  }

  return { start, serve, run: (...args) => start(...args).ended };
}
