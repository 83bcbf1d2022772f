import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { hasSharedFiles } from '../test/shared-files.ts';
import { MOBILE_DIR, ROOT, TOOL_ENV } from './shell.ts';

/** Prints the suite's output in one piece when it ends, and returns whether it passed. */
async function runSuite(title: string, command: string, args: string[], cwd: string): Promise<boolean> {
  const child = spawn(command, args, { cwd, env: { ...process.env, ...TOOL_ENV } });
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk: Buffer) => output.push(chunk));
  const [status] = await once(child, 'close');
  console.log(`\n== ${title}\n${Buffer.concat(output).toString().trim()}`);
  return status === 0;
}

/**
 * Runs Vitest and Jest side by side, each on half of the cores. One after the other is slower on a first
 * run, when each of Jest's workers would compile the same files.
 */
export async function runTests({ onAndroidToo }: { onAndroidToo: boolean }): Promise<void> {
  const workers = `--maxWorkers=${Math.ceil(availableParallelism() / 2)}`;
  const phones = onAndroidToo ? ['ios', 'android'] : ['ios'];
  console.log('Testing, which takes about two minutes');
  const passed = await Promise.all([
    runSuite('Rules, readers and server', 'vitest', ['run', workers, '--reporter=minimal'], ROOT),
    runSuite(
      'Screens',
      'jest',
      [workers, '--reporters=agent', '--reporters=summary', '--selectProjects', ...phones],
      MOBILE_DIR,
    ),
  ]);
  const leftOut = [
    !hasSharedFiles && 'real meets and published figures (they need ../shared)',
    !process.env.TEST_DATABASE_URL && 'PostgreSQL (it needs TEST_DATABASE_URL)',
    !onAndroidToo && 'the Android preset (npm test -- --android)',
    'npm run e2e, test:operations and test:package',
  ];
  console.log(`\nNot in this run: ${leftOut.filter(Boolean).join('; ')}.`);
  if (passed.includes(false)) process.exitCode = 1;
}
