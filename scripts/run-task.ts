import { hasSharedFiles } from '../test/shared-files.ts';
import { buildWeb } from './build-web.ts';
import { checkPhone } from './check-phone.ts';
import { MOBILE_DIR, ROOT, run } from './shell.ts';

/** In this process, so that signals reach the server directly. */
async function swimtrack(args: string[]): Promise<void> {
  if (args[0] === 'serve' || args[0] === 'demo') await buildWeb();
  process.env.SWIMTRACK_HOME ??= ROOT;
  process.chdir(process.env.INIT_CWD ?? '.');
  process.argv.splice(2, Infinity, ...args);
  await import('../apps/server/src/main.ts');
}

function test(): void {
  run('vitest', ['run']);
  run('jest', [], { cwd: MOBILE_DIR });
  if (!hasSharedFiles)
    console.log('Skipped: tests on real meets and published figures, which need ../shared.');
  if (!process.env.TEST_DATABASE_URL) console.log('Skipped: PostgreSQL, which needs TEST_DATABASE_URL.');
  console.log('Not part of this run: npm run e2e, test:operations and test:package.');
}

const testSlowly = (project: string, args: string[]) =>
  run('vitest', ['run', '--config', 'vitest.slow.config.ts', '--project', project, ...args]);

const TASKS: Record<string, (args: string[]) => void | Promise<void>> = {
  swimtrack,
  start: (args) => swimtrack(['serve', ...args]),
  demo: (args) => swimtrack(['demo', ...args]),
  test,
  'test:operations': (args) => testSlowly('operations', args),
  'test:package': (args) => testSlowly('package', args),
  e2e: async (args) => {
    await buildWeb();
    run('playwright', ['test', ...args]);
  },
  phone: checkPhone,
  bench: (args) => run('node', ['bench/main.ts', ...args]),
  prepare: async () => {
    await buildWeb();
    run('tsdown', ['--log-level', 'warn'], { quiet: true });
    await (await import('./write-notices.ts')).writeNotices();
  },
  check: () => {
    run('tsc', []);
    run('tsc', [], { cwd: MOBILE_DIR });
    run('eslint', ['--max-warnings', '0']);
    run('knip', ['--no-progress', '--treat-config-hints-as-errors']);
    run('prettier', ['--check', '--log-level', 'warn', '.']);
  },
};

const [name = '', ...args] = process.argv.slice(2);
const task = TASKS[name];
if (!task) throw new Error(`No task "${name}". There are: ${Object.keys(TASKS).join(', ')}`);
await task(args);
