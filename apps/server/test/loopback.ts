import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { serve } from '@hono/node-server';
import { tempDir } from '../../../test/temp-dir.ts';

/** Serves a Hono app on a free loopback port and gives its address. */
export async function onLoopback(app, cleanUp) {
  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0, overrideGlobalObjects: false });
  await once(server, 'listening');
  cleanUp(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

export async function settingsFile(content, cleanUp) {
  const folder = tempDir(cleanUp);
  await writeFile(path.join(folder, 'file'), content);
  return path.join(folder, 'file');
}
