import { buildWeb } from './build-web.ts';
import { checkPhone } from './check-phone.ts';
import { runTests } from './run-tests.ts';
import { MOBILE_DIR, ROOT, run } from './shell.ts';

/** In this process, so that signals reach the server directly. */
async function swimtrack(args: string[]): Promise<void> {
  if (args[0] === 'serve' || args[0] === 'demo') await buildWeb();
  process.env.SWIMTRACK_HOME ??= ROOT;
  process.chdir(process.env.INIT_CWD ?? '.');
  process.argv.splice(2, Infinity, ...args);
  await import('../apps/server/src/main.ts');
}

const testSlowly = (project: string, args: string[]) =>
  run('vitest', ['run', '--config', 'vitest.slow.config.ts', '--project', project, ...args]);

const TASKS: Record<string, (args: string[]) => void | Promise<void>> = {
  swimtrack,
  start: (args) => swimtrack(['serve', ...args]),
  demo: (args) => swimtrack(['demo', ...args]),
  test: (args) => runTests({ onAndroidToo: args.includes('--android') }),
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
  openapi: async () => (await import('./openapi.ts')).writeOpenApi(),
  check: async () => {
    run('tsc', []);
    run('tsc', [], { cwd: MOBILE_DIR });
    run('eslint', ['--max-warnings', '0']);
    run('depcruise', ['--config', 'lint/no-circles.js', 'apps/server/src', 'apps/mobile/src', 'packages']);
    run('knip', ['--no-progress', '--treat-config-hints-as-errors']);
    run('prettier', ['--check', '--log-level', 'warn', '.']);
    await (await import('./openapi.ts')).checkOpenApi();
  },
};

const [name = '', ...args] = process.argv.slice(2);
const task = TASKS[name];
if (!task) throw new Error(`No task "${name}". There are: ${Object.keys(TASKS).join(', ')}`);
await task(args);
