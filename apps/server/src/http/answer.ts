import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { Context } from 'hono';
import { accepts } from 'hono/accepts';

/** Anything shorter fits one packet as it is. */
const GZIP_FROM_LENGTH = 1024;
/** Half the work of the default level, for answers about a tenth larger. */
const GZIP_LEVEL = 3;

const acceptsGzip = (http: Context) =>
  accepts(http, { header: 'Accept-Encoding', supports: ['gzip'], default: '' }) === 'gzip';

/**
 * A JSON body, tagged and compressed once however often it is sent. Hono's `etag` and `compress` pass each
 * body through web streams, which costs several times what a typical handler does.
 */
export class Answer {
  readonly json: string;
  #etag: string | undefined;
  #gzipped: Uint8Array<ArrayBuffer> | undefined;

  constructor(json: string, gzipped?: Uint8Array<ArrayBuffer>) {
    this.json = json;
    this.#gzipped = gzipped;
  }

  send(http: Context): Response {
    const isLong = this.json.length >= GZIP_FROM_LENGTH;
    if (isLong) http.header('Vary', 'Accept-Encoding');
    if (['GET', 'HEAD'].includes(http.req.method)) {
      this.#etag ??= `"${hash('sha1', this.json, 'base64url')}"`;
      // Weak, since the compressed and the plain body share it.
      http.header('ETag', `W/${this.#etag}`);
      if (http.req.header('If-None-Match')?.includes(this.#etag)) return http.body(null, 304);
    }
    http.header('Content-Type', 'application/json');
    if (!isLong || !acceptsGzip(http)) return http.body(this.json);
    http.header('Content-Encoding', 'gzip');
    return http.body((this.#gzipped ??= gzipSync(this.json, { level: GZIP_LEVEL })));
  }
}
