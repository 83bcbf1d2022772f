// This file, and the two that import it, must run on whatever Node a machine has.
import { spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { constants } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const NODE_MAJOR = 24;

export const root = fileURLToPath(new URL('..', import.meta.url));

export function stop(message) {
  console.error(message);
  process.exit(1);
}

// Set-up writes to stderr alone, because stdout may be an export.
export const setUp = (command, args, options) =>
  spawnSync(command, args, { cwd: root, stdio: ['ignore', 2, 2], ...options });

/** This Node if it is new enough, or else conda-forge's, which is fetched once. */
export function findNode() {
  if (parseInt(process.versions.node, 10) >= NODE_MAJOR) return process.execPath;
  const prefix = path.join(root, '.runtime/node');
  const node = path.join(prefix, 'bin/node');
  if (existsSync(node)) return node;
  console.error(`swimtrack needs Node ${NODE_MAJOR} or later, and this is Node ${process.versions.node}.`);
  if (spawnSync('micromamba', ['--version']).status === 0) {
    console.error(`Fetching Node ${NODE_MAJOR} into ${prefix}`);
    setUp('micromamba', ['create', '-q', '-y', '-p', prefix, '-c', 'conda-forge', `nodejs=${NODE_MAJOR}`]);
  }
  if (!existsSync(node)) stop(`Install Node ${NODE_MAJOR} from https://nodejs.org and try again.`);
  return node;
}

/** Runs a script with this process's arguments: in this very process where its Node will do. */
export function handOver(node, script) {
  const file = path.join(root, script);
  if (node === process.execPath) return void import(pathToFileURL(file));
  const child = spawn(node, [file, ...process.argv.slice(2)], { stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  child.on('exit', (code, signal) => process.exit(signal ? 128 + constants.signals[signal] : code));
}
