import { remember } from '@swimtrack/core/standards/remember';
import {
  API_BASE,
  API_HEADER,
  pathOf,
  SPACE_HEADER,
  WRITE_HEADER,
  type Endpoint,
  type InputOf,
  type ResponseOf,
} from '@swimtrack/api/endpoint';
import { ApiError, errorBody, NO_SUCH_CALL, type ErrorCode } from '@swimtrack/api/errors';
import { serverAddress } from '@/platform/server-address';
import { COOKIES, readToken } from '@/platform/session-token';
import { noteServerVersion, reportMismatch } from './api-version';
import { startContact } from './connectivity';
import { currentUser, lapseSession } from './session';
import { currentScope } from './space';

export const ANSWER_PATIENCE_MS = 8000;
const DOWNLOAD_PATIENCE_MS = 60_000;

export class Unreachable extends Error {
  constructor() {
    super('Needs a connection');
  }
}

export interface Call {
  method: Endpoint['method'];
  path: string;
  body?: unknown;
  /** A joined space to act in. */
  spaceId?: string;
  /** Lets the server recognise a write that is sent twice. */
  writeId?: string;
}

/** A file sent as the body. It may take minutes, so the user decides when to give up. */
interface Upload {
  bytes: Uint8Array<ArrayBuffer>;
  cancelled: AbortSignal;
}

export const callOf = <E extends Endpoint>(endpoint: E, input: InputOf<E>, scope = currentScope()): Call => ({
  method: endpoint.method,
  path: pathOf(endpoint, input),
  body: (input as { body?: unknown }).body,
  spaceId: endpoint.inSpace && scope?.spaceId,
});

/** The last answer to each GET, so that a poll with no news costs a 304 and no parsing. */
const lastAnswers = new Map<string, { etag: string; json: unknown }>();
const REMEMBERED_ANSWERS = 100;

export const forgetAnswers = (): void => lastAnswers.clear();

async function exchange(
  { method, path, body, spaceId, writeId }: Call,
  signal: AbortSignal,
  onAnswer: () => void,
  bytes?: Upload['bytes'],
) {
  const token = await readToken();
  const known = method === 'get' ? lastAnswers.get(path) : undefined;
  const response = await fetch(`${serverAddress()}${API_BASE}${path}`, {
    method: method.toUpperCase(),
    signal,
    credentials: COOKIES,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(spaceId && { [SPACE_HEADER]: spaceId }),
      ...(writeId && { [WRITE_HEADER]: writeId }),
      ...(known && { 'If-None-Match': known.etag }),
      ...(method !== 'get' && { 'Content-Type': bytes ? 'application/octet-stream' : 'application/json' }),
    },
    body: method === 'get' ? undefined : (bytes ?? JSON.stringify(body ?? {})),
  });
  // A Wi-Fi sign-in page or a gateway can answer with any status, and in JSON too.
  if (!response.headers.has(API_HEADER)) throw new Unreachable();
  onAnswer();
  noteServerVersion(Number(response.headers.get(API_HEADER)));
  if (known && response.status === 304) return { json: known.json };
  const json: unknown = await response.json();
  if (!response.ok) return { refusal: errorBody.parse(json).error };
  const etag = response.headers.get('ETag');
  if (lastAnswers.size >= REMEMBERED_ANSWERS) forgetAnswers();
  if (etag) lastAnswers.set(path, { etag, json });
  return { json };
}

/** Throws `ApiError` when our server refuses, and `Unreachable` when nothing, or something else, answers. */
export async function send(call: Call, upload?: Upload): Promise<unknown> {
  if (!serverAddress()) throw new Unreachable();
  const [user, noteContact, abort] = [currentUser(), startContact(), new AbortController()];
  let timer = setTimeout(() => abort.abort(), ANSWER_PATIENCE_MS);
  const onAnswer = () => {
    clearTimeout(timer);
    timer = setTimeout(() => abort.abort(), DOWNLOAD_PATIENCE_MS);
  };
  const signal = upload?.cancelled ?? abort.signal;
  const answer = await exchange(call, signal, onAnswer, upload?.bytes).catch(() => null);
  clearTimeout(timer);
  if (upload?.cancelled.aborted) throw new Error('Cancelled');
  noteContact(answer !== null);
  if (!answer) throw new Unreachable();
  if (!answer.refusal) return answer.json;
  // A late refusal of an earlier session says nothing of the present one.
  if (answer.refusal.code === 'signed_out' && user && user === currentUser()) lapseSession();
  // Not passed on as `not_found`, which would say that a row is gone.
  if (answer.refusal.message.startsWith(NO_SUCH_CALL)) throw new ApiError('invalid', reportMismatch());
  throw new ApiError(answer.refusal.code as ErrorCode, answer.refusal.message, answer.refusal.details);
}

/** An answer that has not changed is the same object, so it is checked once and compares as equal at a glance. */
const checkerOf = remember((endpoint: Endpoint) =>
  remember((json: object) => endpoint.response.safeParse(json)),
);

export async function request<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  scope = currentScope(),
  upload?: Upload,
): Promise<ResponseOf<E>> {
  const json = await send(callOf(endpoint, input, scope), upload);
  const answer =
    json && typeof json === 'object' ? checkerOf(endpoint)(json) : endpoint.response.safeParse(json);
  if (!answer.success) throw new Error(reportMismatch());
  return answer.data as ResponseOf<E>;
}
