// Keeps a copy of the OpenAPI document in the repository, a file for each path, so that a change to the API
// shows in review.
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';
import { openDatabase } from '../apps/server/src/db/open-database.ts';
import { createApp } from '../apps/server/src/http/app.ts';
import { ROOT } from './shell.ts';

const SNAPSHOT_DIR = path.join(ROOT, 'packages/api/openapi');

async function servedPaths(): Promise<Record<string, object>> {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'swimtrack-openapi-'));
  const database = await openDatabase({ dataDir });
  try {
    const app = await createApp(database, { demo: false, localPurchases: false });
    const document = (await (await app.request('/api/openapi.json')).json()) as {
      paths: Record<string, object>;
    };
    return document.paths;
  } finally {
    await database.db.destroy();
    rmSync(dataDir, { recursive: true });
  }
}

/** By file name: `/teams/{teamId}/roster` is `teams.teamId.roster.json`. */
async function currentFiles(): Promise<Map<string, string>> {
  const style = { ...(await resolveConfig(SNAPSHOT_DIR)), parser: 'json' };
  const files = new Map<string, string>();
  for (const [address, operations] of Object.entries(await servedPaths())) {
    const name = `${address.slice(1).replaceAll('/', '.').replace(/[{}]/g, '')}.json`;
    files.set(name, await format(JSON.stringify({ [address]: operations }), style));
  }
  return files;
}

export async function writeOpenApi(): Promise<void> {
  const files = await currentFiles();
  rmSync(SNAPSHOT_DIR, { recursive: true, force: true });
  mkdirSync(SNAPSHOT_DIR);
  for (const [name, text] of files) writeFileSync(path.join(SNAPSHOT_DIR, name), text);
}

export async function checkOpenApi(): Promise<void> {
  const current = await currentFiles();
  const stored = new Map(
    readdirSync(SNAPSHOT_DIR).map((name) => [name, readFileSync(path.join(SNAPSHOT_DIR, name), 'utf8')]),
  );
  const names = new Set([...current.keys(), ...stored.keys()]);
  const changed = [...names].filter((name) => current.get(name) !== stored.get(name));
  if (changed.length === 0) return;
  console.error(
    `The API differs from packages/api/openapi: ${changed.join(', ')}.\nRun "npm run openapi", and read the difference for anything that an installed app relies on.`,
  );
  process.exit(1);
}
