import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import type { ServerSettings } from '../context.ts';
import type { Database } from '../db/database.ts';
import { readSettings } from '../settings.ts';
import { createApp } from './app.ts';

export interface Address {
  host: string;
  port: number;
}

/** Serves the API and the web app until the process is told to stop, and gives the address. */
export async function listen(database: Database, settings: ServerSettings, { host, port }: Address) {
  const app = await createApp(database, { ...readSettings(process.env), ...settings });
  const server = serve({ fetch: app.fetch, hostname: host, port });
  await once(server, 'listening');
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close(() => void database.db.destroy()));
  }
  return `http://${host.includes(':') ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`;
}
