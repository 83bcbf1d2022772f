import { globSync, readFileSync, realpathSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { afterAll, expect, test } from 'vitest';
import { hy3File } from '../../../../packages/formats/test/hy3.ts';
import { lenexFile } from '../../../../packages/formats/test/lenex.ts';
import { SAMPLE_MEET } from '../../../../packages/formats/test/sample-meet.ts';
import { workbook } from '../../../../packages/formats/test/workbook.ts';
import { tempDir } from '../../../../test/temp-dir.ts';
import { commandOn, startProcess } from '../command.ts';
import { onPostgresToo, testLocation } from '../database.ts';

const ROOT = path.resolve(import.meta.dirname, '../../../..');

// A user's shell has neither the checkout's tools nor what its scripts set.
const env = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) =>
        !/^(npm_(package|lifecycle)|VITEST|NODE_ENV|NODE_COMPILE_CACHE|SWIMTRACK|INIT_CWD)/.test(name),
    ),
  ),
  PATH: process.env.PATH.split(path.delimiter)
    .filter((folder) => !folder.endsWith('node_modules/.bin'))
    .join(path.delimiter),
};

async function run(cwd, ...command) {
  const { status, stdout, stderr } = await startProcess(command, { cwd, env }).ended;
  expect(status, stderr).toBe(0);
  return stdout.trim();
}

const packFolder = tempDir(afterAll);
let packing;

const SOURCES = {
  tarball: async () => {
    packing ??= run(ROOT, 'npm', 'pack', '--silent', '--pack-destination', packFolder);
    return path.join(packFolder, await packing);
  },

  /** A repository of the files as they are now, committed or not. */
  git: async (scratch) => {
    const repository = path.join(scratch, 'repository');
    await run(scratch, 'git', 'init', '--bare', repository);
    const git = [
      'git',
      '--git-dir',
      repository,
      '--work-tree',
      ROOT,
      '-c',
      'user.name=Test',
      '-c',
      'user.email=test@example.com',
    ];
    await run(ROOT, ...git, 'add', '--all');
    await run(ROOT, ...git, 'commit', '--message', 'Snapshot');
    return `git+${pathToFileURL(repository)}`;
  },
};

const PLACES = {
  project: async (source, folder) => {
    await writeFile(path.join(folder, 'package.json'), '{}');
    await run(folder, 'npm', 'install', source);
    return path.join(folder, 'node_modules/.bin/swimtrack');
  },
  global: async (source, folder) => {
    await run(folder, 'npm', 'install', '--global', '--prefix', folder, source);
    return path.join(folder, 'bin/swimtrack');
  },
};

/** Each format loads a library of its own, which the bundle must hold. */
async function writeResults(folder) {
  await mkdir(folder);
  await writeFile(path.join(folder, 'meet.hy3'), hy3File(SAMPLE_MEET));
  await writeFile(path.join(folder, 'meet.lef'), lenexFile(SAMPLE_MEET));
  const rows = [
    ['Name', 'Sex', 'Event', 'Time', 'Date'],
    ['Ada Quill', 'F', '100 FR SCY', '1:05.20', '2026-11-14'],
  ];
  await writeFile(path.join(folder, 'times.xlsx'), await workbook({ Times: rows }));
}

async function expectMainJobDone(swimtrack, results) {
  const server = await swimtrack.serve();
  const imported = await swimtrack.run('import', results, '--json');
  expect(imported.status, imported.stderr).toBe(0);

  const parent = server.as(await server.signUp());
  const [ada] = (await parent.get('/swimmers?q=quill')).body.items;
  expect((await parent.get(`/swims/${ada.id}`)).body.items).toMatchObject([{ timeCs: 6520 }]);
  expect((await parent.get('/swimmers?q=oakhollow')).body.items).toHaveLength(1);
  expect((await parent.get('/standards?course=SCY&sex=F&age=12')).body.items).not.toEqual([]);

  // The service worker names every file of the web app. One that is missing would be answered with the page.
  const text = async (file) => (await fetch(`${server.url}/${file}`)).text();
  const page = await text('');
  const files = [...(await text('sw.js')).matchAll(/url:"([^"]+)"/g)].map(([, file]) => file);
  expect(files).toContain(/<script src="\/([^"]+)"/.exec(page)[1]);
  for (const file of files) expect((await text(file)) === page, file).toBe(file === 'index.html');

  expect((await server.stop('SIGTERM')).status).toBe(0);
}

function expectNoticesIn(installed) {
  const read = (file) => readFileSync(path.join(installed, file), 'utf8');
  const notices = read('THIRD-PARTY-NOTICES.txt');
  // The bundler marks where each of the server's modules came from.
  const bundle = globSync('apps/server/dist/*.js', { cwd: installed }).map(read).join('\n');
  const bundled = [...bundle.matchAll(/^\/\/ \S*node_modules\/((?:@[^/]+\/)?[^/]+)/gm)].map(
    ([, name]) => name,
  );
  expect(bundled).toContain('hono');
  const inWebApp = ['react', 'react-native-web', 'expo-router', 'echarts', 'workbox-core'];
  expect([...new Set([...bundled, ...inWebApp])].filter((name) => !notices.includes(`\n${name}@`))).toEqual(
    [],
  );
  for (const file of ['hono/LICENSE', 'echarts/NOTICE'])
    expect(notices).toContain(readFileSync(path.join(ROOT, 'node_modules', file), 'utf8').trim());
}

// A git install builds everything, so the default run does only the harder of its two.
const INSTALLS = [
  ['tarball', 'project'],
  ['tarball', 'global'],
  ['git', 'global'],
  ...(process.env.TEST_EVERY_INSTALL ? [['git', 'project']] : []),
];

test.each(INSTALLS)(
  'installed from a %s source as a %s package, it serves and imports',
  async (source, place) => {
    const { dataDir: scratch } = await testLocation();
    const folder = path.join(scratch, 'a folder');
    await mkdir(folder);
    const command = await PLACES[place](await SOURCES[source](scratch), folder);

    const packages = globSync('**/node_modules/*/package.json', { cwd: folder }).map((file) =>
      path.basename(path.dirname(file)),
    );
    expect(packages.sort()).toEqual(['better-sqlite3', 'node-addon-api', 'swimtrack']);
    expectNoticesIn(path.resolve(realpathSync(command), '../..'));

    const results = path.join(scratch, 'results');
    await writeResults(results);
    for (const postgres of onPostgresToo) {
      const swimtrack = commandOn(await testLocation({ postgres }), {
        command: [command],
        cwd: scratch,
        env,
      });
      await expectMainJobDone(swimtrack, results);
    }

    const asNode20 = 'data:text/javascript,Object.defineProperty(process.versions,"node",{value:"20.0.0"})';
    const tooOld = await startProcess([process.execPath, '--import', asNode20, command, 'serve'], {
      env: { PATH: results },
    }).ended;
    expect(tooOld).toMatchObject({ status: 1, stderr: expect.stringContaining('Install Node 24') });
  },
);
