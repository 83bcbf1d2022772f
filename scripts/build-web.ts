import { createHash } from 'node:crypto';
import { copyFileSync, existsSync, globSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { MOBILE_DIR, ROOT, run } from './shell.ts';

const DIST_DIR = path.join(MOBILE_DIR, 'dist');
const STAMP = path.join(DIST_DIR, '.sources-hash');
const SOURCES = [
  'apps/mobile/{src,public,assets}/**/*.*',
  'apps/mobile/*.{ts,js,json}',
  'packages/{core,api}/src/**/*.*',
  'data/**/*.json',
  'scripts/build-web.ts',
  'package-lock.json',
];

function hashSources(): string {
  const hash = createHash('sha256');
  for (const file of globSync(SOURCES, { cwd: ROOT, exclude: ['**/*.test.*'] }).sort()) {
    hash.update(file).update(readFileSync(path.join(ROOT, file)));
  }
  return hash.digest('hex');
}

function copyFonts(): void {
  mkdirSync(path.join(DIST_DIR, 'fonts'), { recursive: true });
  const licence = import.meta.resolve('@fontsource-variable/inter/LICENSE');
  copyFileSync(fileURLToPath(licence), path.join(DIST_DIR, 'fonts/LICENSE.txt'));
  for (const subset of ['latin', 'latin-ext']) {
    const source = import.meta.resolve(`@fontsource-variable/inter/files/inter-${subset}-wght-normal.woff2`);
    copyFileSync(fileURLToPath(source), path.join(DIST_DIR, `fonts/inter-${subset}.woff2`));
  }
}

async function writeServiceWorker(): Promise<void> {
  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: DIST_DIR,
    swDest: path.join(DIST_DIR, 'sw.js'),
    globPatterns: ['**/*.{html,js,css,png,svg,json,woff2}'],
    // The default would skip Expo's assets, whose paths include node_modules.
    globIgnores: [],
    // These are named by their contents, so the browser's own copy will do.
    dontCacheBustURLsMatching: /^_expo\/static\//,
    maximumFileSizeToCacheInBytes: 5e6,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
  });
}

/** The server sends these as they are. Brotli's top quality would take twenty times as long. */
function compressScripts(): void {
  for (const name of globSync('**/*.js', { cwd: DIST_DIR })) {
    const file = path.join(DIST_DIR, name);
    const script = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(script, { level: 9 }));
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(script, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
    );
  }
}

/** Exports the web app, unless the last export was made from the same sources. */
export async function buildWeb(): Promise<void> {
  const hash = hashSources();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === hash) return;
  console.error('Building the web app, which takes about a minute');
  run('expo', ['export', '--platform', 'web'], { cwd: MOBILE_DIR, quiet: true });
  copyFonts();
  await writeServiceWorker();
  compressScripts();
  writeFileSync(STAMP, hash);
}
