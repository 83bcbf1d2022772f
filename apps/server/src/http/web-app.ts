import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { WEB_DIR } from '../paths.ts';

/** Scripts and pictures, whose names change with their contents. */
const HASHED_FILES = ['/_expo/static/*', '/assets/*'];

const files = (cacheControl: string, path?: string) =>
  serveStatic({
    root: WEB_DIR,
    path,
    precompressed: true,
    onFound: (_, http) => http.header('Cache-Control', cacheControl),
  });

/** The exported web app. Any path that is not a file is one of its screens. */
export function createWebApp(): Hono {
  return new Hono()
    .use(compress())
    .on('GET', HASHED_FILES, files('public, max-age=31536000, immutable'), (http) => http.notFound())
    .get('/fonts/*', files('public, max-age=604800'))
    .get('*', files('no-cache'), files('no-cache', 'index.html'));
}
