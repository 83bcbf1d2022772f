import { gzipSync } from 'node:zlib';
import { DEMO_PARENT, DEMO_PASSWORD } from '../apps/server/src/ops/demo/cast.ts';
import { expect, test } from './support/test.ts';

test.use({ demo: true });

const BUDGET_BYTES = 550_000;

/** The scripts that had arrived when the first screen was drawn. More follow it. */
async function gzippedScriptFor(page, testId) {
  await page.goto('/', { waitUntil: 'commit' });
  const arrived = await page.waitForFunction(
    (id) =>
      document.querySelector(`[data-testid="${id}"]`) &&
      performance.getEntriesByType('resource').map(({ name }) => name),
    testId,
  );
  const scripts = (await arrived.jsonValue()).filter((url) => url.endsWith('.js'));
  expect(scripts.length).toBeGreaterThan(0);
  const bodies = await Promise.all(scripts.map(async (url) => (await page.request.get(url)).body()));
  return bodies.reduce((sum, body) => sum + gzipSync(body, { level: 9 }).length, 0);
}

test('the first screen takes under 550 kB of script, signed out and signed in', async ({ page, signIn }) => {
  expect(await gzippedScriptFor(page, 'cells-100 FR')).toBeLessThan(BUDGET_BYTES);
  await signIn({ email: DEMO_PARENT, password: DEMO_PASSWORD });
  expect(await gzippedScriptFor(page, 'nearest-cut')).toBeLessThan(BUDGET_BYTES);
});

test('scripts come ready compressed and are kept for good, while pages are always asked for', async ({
  request,
}) => {
  const screen = await request.get('/swimmers/anyone');
  expect(screen.headers()['cache-control']).toBe('no-cache');
  const [, script] = /src="(\/_expo[^"]+)"/.exec(await screen.text());

  for (const encoding of ['br', 'gzip']) {
    const headers = (await request.get(script, { headers: { 'Accept-Encoding': encoding } })).headers();
    // What is compressed on the way out has no length.
    expect(Number(headers['content-length'])).toBeGreaterThan(0);
    expect(headers).toMatchObject({
      'content-encoding': encoding,
      'cache-control': 'public, max-age=31536000, immutable',
    });
  }

  const gone = await request.get('/_expo/static/js/web/an-earlier-release.js');
  expect(gone.status()).toBe(404);
  expect(gone.headers()['cache-control']).toBeUndefined();
});
