import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import type { OperatorSettings } from '../settings.ts';

/** Each trusted proxy appends the address that it heard from. Anything before those, the client wrote. */
export function clientAddress(http: Context, { trustedProxies = 0 }: OperatorSettings): string {
  const forwarded = trustedProxies > 0 && http.req.header('X-Forwarded-For')?.split(',').at(-trustedProxies);
  const node: HttpBindings | undefined = http.env;
  return forwarded ? forwarded.trim() : (node?.incoming.socket.remoteAddress ?? 'local');
}
