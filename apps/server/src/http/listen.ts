import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { ServerSettings } from '../settings.ts';
import type { Database } from '../db/database.ts';
import { log } from '../log.ts';
import { explainAs, OperatorError } from '../operator-error.ts';
import { readSettings } from '../settings.ts';
import { createApp } from './app.ts';
import { createWebApp } from './web-app.ts';

export interface Address {
  host: string;
  port: number;
}

// Longer than proxies keep an idle connection, so that none sends a request down one that is closing.
const KEEP_ALIVE_MS = 125_000;
// Under the 10 s that container runtimes allow between SIGTERM and SIGKILL.
const SHUTDOWN_MS = 8000;
const IDLE_CHECK_MS = 20;

/** Takes no new connection, and gives the requests in hand a while to finish. */
async function shutDown(server: Server, { db }: Database): Promise<void> {
  log.info('stopping');
  setTimeout(() => {
    log.warn('stopped with work unfinished');
    process.exit(1);
  }, SHUTDOWN_MS).unref();
  server.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
  setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS).unref();
  await once(server.close(), 'close');
  await db.destroy();
}

/** Serves the API and the web app until the process is told to stop, and gives the address. */
export async function listen(database: Database, settings: ServerSettings, { host, port }: Address) {
  const app = await createApp(database, { ...readSettings(process.env), ...settings });
  app.route('/', createWebApp());
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS },
    getRequestListener(app.fetch, { hostname: host }),
  );
  await once(server.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') explainAs(`Cannot listen on ${host}, port ${port}`)(error);
    throw new OperatorError(`Port ${port} is in use. Stop what is using it, or choose another with --port.`);
  });
  await database.engine.startServing();

  // Under npm one Ctrl+C arrives several times, so a repeat must not cut the shutdown short.
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => (stopping ??= shutDown(server, database)));
  return `http://${host.includes(':') ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`;
}
