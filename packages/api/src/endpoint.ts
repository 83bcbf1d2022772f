import { z } from 'zod';

export const API_BASE = '/api';

/** On every answer, so that the app can tell this server from a Wi-Fi sign-in page that says 200. */
export const API_HEADER = 'Swimtrack-Api';

/** That header's value. Raise it in each release that changes the API, so that the app can tell which side is behind. */
export const API_VERSION = 2;

/** Names a space that the account has joined. Without it, a call acts in the account's own space. */
export const SPACE_HEADER = 'Swimtrack-Space';

/** An id for one write to a space. The server refuses a repeat as `already_done`, so it cannot undo a later edit. */
export const WRITE_HEADER = 'Idempotency-Key';

/** One call of the API. The server's checks, the OpenAPI document and the app's client all read this. */
export interface Endpoint {
  method: 'get' | 'put' | 'post' | 'patch' | 'delete';
  /** Below the base, with parameters in braces. */
  path: string;
  summary: string;
  access: 'public' | 'user' | 'premium';
  /**
   * The call reads or changes a space, whose owner's plan then applies. Any but a GET runs in one transaction
   * and raises the space's revision.
   */
  inSpace?: true;
  /** For a POST in a space that only works something out. */
  storesNothing?: true;
  /** Calls that share a name share an allowance, for each account or else each address. */
  rateLimit?: 'password' | 'search' | 'costly' | 'files';
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body is a file's bytes, of at most this size. */
  uploadMb?: number;
  response: z.ZodType;
}

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

export type RequestPart = 'params' | 'query' | 'body';

/** The parts of a request, as a caller writes them. */
export type InputOf<E extends Endpoint> = { [Part in keyof E & RequestPart]: z.input<E[Part]> };

export type ResponseOf<E extends Endpoint> = z.output<E['response']>;

export interface Page<Item> {
  items: Item[];
  /** Pass as `cursor` for the following page. */
  next: string | null;
}

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().nullable() });

export const cursorQuery = z.object({ cursor: z.string().max(500).optional() });

export const done = z.object({ ok: z.literal(true) });

export function pathOf<E extends Endpoint>({ path }: E, input: InputOf<E>): string {
  const { params = {}, query = {} } = input as Partial<Record<RequestPart, Record<string, unknown>>>;
  const filled = path.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(String(params[name])));
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  const search = new URLSearchParams(given.map(([name, value]): [string, string] => [name, String(value)]));
  return given.length > 0 ? `${filled}?${search}` : filled;
}
