import type { User } from '@swimtrack/api/account';
import type { Endpoint, Page, RequestPart, ResponseOf } from '@swimtrack/api/endpoint';
import type { Context } from 'hono';
import type { z } from 'zod';
import type { ServerContext } from '../context.ts';
import type { Answer } from './answer.ts';
import type { Space } from './space.ts';

/** In a write, `db` is that write's transaction. */
export type SpaceRequest = ServerContext & { space: Space };

/** A call in a space is given no `user`, so that it cannot mistake the caller for the owner. */
type Caller<E extends Endpoint> = E extends { inSpace: true }
  ? { space: Space }
  : { user: E['access'] extends 'public' ? undefined : User };

export type RouteRequest<E extends Endpoint> = ServerContext & {
  [Part in keyof E & RequestPart]: z.output<E[Part]>;
} & Caller<E> & { http: Context };

export interface Route {
  endpoint: Endpoint;
  handle: (request: never) => Promise<unknown>;
  isShared?: true;
}

/** The handler runs once access and input are checked. It refuses by throwing an `ApiError`. */
export const route = <E extends Endpoint>(
  endpoint: E,
  handle: (request: RouteRequest<E>) => Promise<ResponseOf<E> | Answer>,
): Route => ({ endpoint, handle });

/** A public route whose answer follows from its input and shared data alone, and so is kept until that changes. */
export const sharedRoute = <E extends Endpoint & { method: 'get'; access: 'public' }>(
  endpoint: E,
  handle: (request: Omit<RouteRequest<E>, 'now' | 'http'>) => Promise<ResponseOf<E>>,
): Route => ({ endpoint, handle, isShared: true });

export const DONE = { ok: true } as const;

export const onlyPage = <Item>(items: Item[]): Page<Item> => ({ items, next: null });
