import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { WEB_DIR } from '../paths.ts';

const HASHED_FILES = '/_expo/static/*';

/** The exported web app. Any path that is not a file is one of its screens. */
export function createWebApp(): Hono {
  return new Hono()
    .use(async (http, next) => {
      await next();
      if (!http.res.headers.has('Cache-Control')) http.header('Cache-Control', 'no-cache');
    })
    .get(HASHED_FILES, async (http, next) => {
      await next();
      if (http.res.ok) http.header('Cache-Control', 'public, max-age=31536000, immutable');
    })
    .get('*', serveStatic({ root: WEB_DIR }))
    .get(HASHED_FILES, (http) => http.notFound())
    .get('*', serveStatic({ root: WEB_DIR, path: 'index.html' }));
}
