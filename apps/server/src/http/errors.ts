import { ApiError, STATUS_OF_ERROR } from '@swimtrack/api/errors';
import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { routePath } from 'hono/route';
import type { z } from 'zod';
import { storageFault } from '../db/storage-fault.ts';
import { log } from '../log.ts';

export function invalidInput({ issues: [issue] }: z.ZodError): ApiError {
  return new ApiError('invalid', [issue?.path.join('.'), issue?.message].filter(Boolean).join(': '));
}

function toApiError(error: Error, http: Context): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException && error.status === 400) return new ApiError('invalid', error.message);
  if (error instanceof HTTPException && error.status === 415) {
    return new ApiError('unsupported_type', 'Send the body with Content-Type: application/json');
  }
  // The route's pattern and the stack alone: a path or a driver's error object can hold personal details.
  const request = { method: http.req.method, route: routePath(http) };
  const fault = storageFault(error);
  if (fault) {
    log.error({ ...request, fault }, 'storage failed');
    return new ApiError('unavailable', 'The server cannot use its storage just now. Try again later.');
  }
  log.error({ ...request, stack: error.stack }, 'request failed');
  return new ApiError('internal', 'Something went wrong on the server. Try again.');
}

export function errorResponse(error: Error, http: Context): Response {
  const { code, message, details } = toApiError(error, http);
  return http.json({ error: { code, message, details } }, STATUS_OF_ERROR[code]);
}
