import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism, getPriority, setPriority } from 'node:os';
import { hasSharedFiles } from '../test/shared-files.ts';
import { MOBILE_DIR, ROOT, TOOL_ENV } from './shell.ts';

const start = (command: string, args: string[], cwd: string) =>
  spawn(command, args, { cwd, env: { ...process.env, ...TOOL_ENV } });

/** Prints a suite's output in one piece when it ends, and returns whether it passed. */
async function report(title: string, suite: ReturnType<typeof start>): Promise<boolean> {
  const output: Buffer[] = [];
  for (const stream of [suite.stdout, suite.stderr]) stream.on('data', (chunk: Buffer) => output.push(chunk));
  const [status] = await once(suite, 'close');
  console.log(`\n== ${title}\n${Buffer.concat(output).toString().trim()}`);
  return status === 0;
}

/**
 * Runs Vitest and Jest side by side. Jest gets few workers, since on a first run each would compile the same
 * files. Vitest runs at a lower priority on every core, and so takes whatever Jest leaves.
 */
export async function runTests({ onAndroidToo }: { onAndroidToo: boolean }): Promise<void> {
  console.log('Testing, which takes about two minutes');
  const workers = `--maxWorkers=${Math.ceil(availableParallelism() / 2)}`;
  const phones = ['--selectProjects', 'ios', ...(onAndroidToo ? ['android'] : [])];
  const jest = start('jest', [workers, '--reporters=agent', '--reporters=summary', ...phones], MOBILE_DIR);
  const vitest = start('vitest', ['run', '--reporter=minimal'], ROOT);
  if (vitest.pid) setPriority(vitest.pid, Math.min(getPriority() + 3, 19));
  const passed = await Promise.all([report('Rules, readers and server', vitest), report('Screens', jest)]);
  const leftOut = [
    !hasSharedFiles && 'real meets and published figures (they need ../shared)',
    !process.env.TEST_DATABASE_URL && 'PostgreSQL (it needs TEST_DATABASE_URL)',
    !onAndroidToo && 'the Android preset (npm test -- --android)',
    'npm run e2e, test:operations and test:package',
  ];
  console.log(`\nNot in this run: ${leftOut.filter(Boolean).join('; ')}.`);
  if (passed.includes(false)) process.exitCode = 1;
}
