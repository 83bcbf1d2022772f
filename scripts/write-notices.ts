import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { init, type ModuleInfo } from 'license-checker-rseidelsohn';
import lockfile from '../package-lock.json' with { type: 'json' };
import { ROOT } from './shell.ts';

const HEADING =
  'Swimming Standards Tracker holds, or is built with, these packages, under the licences that follow.';

/** Development tools that put code or a font of their own into what they build. */
const SHIPPED_TOOL = /\/(tsdown|workbox-[^/]+|@fontsource-variable\/inter)$/;

/** The checker's own `production` option does not follow workspaces, so the lockfile decides. */
function shippedPackages(): Set<string> {
  const entries = Object.entries<{ name?: string; version?: string; dev?: boolean; link?: boolean }>(
    lockfile.packages,
  );
  return new Set(
    entries
      .filter(([folder, { dev }]) => folder.includes('node_modules/') && (!dev || SHIPPED_TOOL.test(folder)))
      .map(([folder, { name, version }]) => `${name ?? folder.split('node_modules/').at(-1)}@${version}`),
  );
}

function termsOf({ licenses, publisher, repository, licenseFile, noticeFile }: ModuleInfo): string {
  // Where a package has no licence file, the checker offers its whole README.
  const files = [licenseFile, noticeFile].flatMap((file) =>
    file && !/readme[^/\\]*$/i.test(file) ? file : [],
  );
  if (files.length === 0) return [`Licence: ${licenses}`, publisher, repository].filter(Boolean).join('\n');
  return files.map((file) => readFileSync(file, 'utf8').trim()).join('\n\n');
}

/** The server's bundle and the web app hold their libraries' code, whose licences must travel with it. */
export async function writeNotices(): Promise<void> {
  const installed = await promisify(init)({ start: ROOT });
  const shipped = shippedPackages();
  const packages = Object.entries(installed).filter(([id]) => shipped.has(id));
  const sections = [...Map.groupBy(packages, ([, facts]) => termsOf(facts))].map(
    ([terms, sharing]) => `${sharing.map(([id]) => id).join('\n')}\n\n${terms}`,
  );
  const text = [HEADING, ...sections].join(`\n\n${'='.repeat(80)}\n\n`);
  writeFileSync(path.join(ROOT, 'THIRD-PARTY-NOTICES.txt'), `${text}\n`);
}
