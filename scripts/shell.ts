import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '..');
export const MOBILE_DIR = path.join(ROOT, 'apps/mobile');

export const TOOL_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const spawnTool = (command: string, args: string[], { cwd = ROOT, env = {}, quiet = false } = {}) =>
  spawnSync(command, args, {
    cwd,
    stdio: quiet ? 'pipe' : 'inherit',
    maxBuffer: Infinity,
    env: { ...process.env, ...TOOL_ENV, ...env },
  });

/** Runs a tool to its end, and ends this process too if it fails. A quiet one is heard only then. */
export function run(...[command, args, options]: Parameters<typeof spawnTool>): void {
  const { status, error, output } = spawnTool(command, args, options);
  if (error) throw error;
  if (status === 0) return;
  if (options?.quiet) console.error(output.join(''));
  process.exit(status ?? 1);
}
