import { z } from 'zod';

export const STATUS_OF_ERROR = {
  invalid: 400,
  /** A file leaves something unsaid. `details` holds what to ask. */
  question: 400,
  signed_out: 401,
  wrong_credentials: 401,
  forbidden: 403,
  not_member: 403,
  plan_limit: 403,
  premium_only: 403,
  not_found: 404,
  conflict: 409,
  already_done: 409,
  too_large: 413,
  unsupported_type: 415,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

/** Starts the message of a `not_found` for a call that the server lacks. Installed apps rely on these words. */
export const NO_SUCH_CALL = 'The API has no';

export type ErrorCode = keyof typeof STATUS_OF_ERROR;

// The code is any text, so that an installed app can still show a newer server's message.
export const errorBody = z.object({
  error: z.object({ code: z.string(), message: z.string(), details: z.unknown().optional() }),
});

/** A refusal, with a message fit to show to the user. Thrown by routes and again by the app's client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details: unknown;

  constructor(code: ErrorCode, message: string, details?: unknown) {
    super(message);
    this.details = details;
    this.code = code;
  }
}
