import { Hono } from 'hono';
import { afterAll, expect, test } from 'vitest';
import { onLoopback } from '../../test/loopback.ts';
import { testServer } from '../../test/server.ts';
import { clientAddress } from './client-address.ts';
import { RATES } from './rate-limits.ts';

const { app, visitor, signUp } = await testServer({ cleanUp: afterAll });

test('an oversized, malformed or deeply nested body gets a refusal that names the cause', async () => {
  const url = await onLoopback(app, afterAll);
  const send = async (body, type = 'application/json') => {
    const init = { method: 'POST', body, duplex: 'half', headers: { 'Content-Type': type } };
    return (await (await fetch(`${url}/api/auth/signin`, init)).json()).error;
  };
  const large = JSON.stringify({ email: 'a'.repeat(2 ** 20) });
  const tooLarge = { code: 'too_large', message: 'A request may hold at most 1 MB' };
  expect(await send('{"email":')).toMatchObject({
    code: 'invalid',
    message: expect.stringContaining('JSON'),
  });
  expect(await send('['.repeat(200_000) + ']'.repeat(200_000))).toMatchObject({ code: 'invalid' });
  expect(await send('{}', 'text/plain')).toMatchObject({ code: 'unsupported_type' });
  expect(await send(new Blob([large]).stream())).toEqual(tooLarge);
  expect(await send(large)).toEqual(tooLarge);
});

test('answers, refusals and pages all carry the security headers', async () => {
  for (const path of ['/api/health', '/api/users/me/plan', '/']) {
    const { headers } = await app.request(path);
    expect(headers.get('Content-Security-Policy')).toMatch(/script-src 'self';.*frame-ancestors 'none'/);
    expect(headers.get('X-Content-Type-Options')).toBe('nosniff');
    expect(headers.get('Referrer-Policy')).toBe('no-referrer');
  }
});

test('a forwarded address counts only as far as the operator trusts proxies', async () => {
  const echo = new Hono().get('/:proxies', (http) =>
    http.text(clientAddress(http, { trustedProxies: Number(http.req.param('proxies')) })),
  );
  const url = await onLoopback(echo, afterAll);
  const headers = { 'X-Forwarded-For': '192.0.2.1, 192.0.2.2, 192.0.2.3' };
  const seen = await Promise.all(
    [0, 1, 2, 4].map(async (n) => (await fetch(`${url}/${n}`, { headers })).text()),
  );
  expect(seen).toEqual(['127.0.0.1', '192.0.2.3', '192.0.2.2', '127.0.0.1']);
});

test('search is limited for each account, not for the address that a team shares', async () => {
  const [scraper, teammate] = await Promise.all([signUp(), signUp()]);
  const search = (account) => account.get('/swimmers?q=ma');
  const allowed = await Promise.all(Array.from({ length: RATES.search.points }, () => search(scraper)));
  expect(new Set(allowed.map(({ status }) => status))).toEqual(new Set([200]));
  const refused = await search(scraper);
  expect([refused.status, Number(refused.headers.get('Retry-After')) > 0]).toEqual([429, true]);
  expect((await search(teammate)).status).toBe(200);
  expect((await visitor.get('/health')).status).toBe(200);
});
