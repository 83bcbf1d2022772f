import { ApiError } from '@swimtrack/api/errors';
import { bodyLimit } from 'hono/body-limit';
import { createMiddleware } from 'hono/factory';
import { secureHeaders } from 'hono/secure-headers';
import type { OperatorSettings } from '../settings.ts';

const MAX_BODY_MB = 1;

export const limitBody = (uploadMb?: number) =>
  bodyLimit({
    maxSize: (uploadMb ?? MAX_BODY_MB) * 2 ** 20,
    onError: () => {
      throw new ApiError(
        'too_large',
        uploadMb ? `A file may be at most ${uploadMb} MB` : `A request may hold at most ${MAX_BODY_MB} MB`,
      );
    },
  });

export const securityHeaders = secureHeaders({
  strictTransportSecurity: 'max-age=15552000',
  xFrameOptions: 'DENY',
  contentSecurityPolicy: {
    defaultSrc: ["'self'", 'blob:', 'data:'],
    scriptSrc: ["'self'"],
    // react-native-web writes its styles into the page.
    styleSrc: ["'self'", "'unsafe-inline'"],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
});

/**
 * Refuses a write that a browser sent for another site. Hono's `csrf` would also refuse the phone app and
 * scripts, which send neither header.
 */
export const refuseCrossSite = ({ publicUrl }: OperatorSettings) =>
  createMiddleware(async (http, next) => {
    const site = http.req.header('Sec-Fetch-Site');
    const origin = http.req.header('Origin');
    // Browsers send Sec-Fetch-Site only to HTTPS and to localhost.
    const isOwn = site
      ? site === 'same-origin'
      : !origin || origin === publicUrl || URL.parse(origin)?.host === new URL(http.req.url).host;
    if (!isOwn) throw new ApiError('forbidden', 'Another site may not make changes here');
    await next();
  });
