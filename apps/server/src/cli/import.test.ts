import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { hy3File } from '../../../../packages/formats/test/hy3.ts';
import { SAMPLE_MEET } from '../../../../packages/formats/test/sample-meet.ts';
import { testLocation } from '../../test/database.ts';

test('an operator imports a folder, watches it, and undoes an import', async () => {
  const { dataDir, databaseUrl = '' } = await testLocation();
  function start(...args) {
    const child = spawn(
      process.execPath,
      [path.join(import.meta.dirname, '../main.ts'), ...args, '--data', dataDir],
      {
        env: { ...process.env, DATABASE_URL: databaseUrl },
      },
    );
    onTestFinished(() => void child.kill());
    const run = { child, stdout: '', stderr: '' };
    for (const stream of ['stdout', 'stderr']) child[stream].on('data', (text) => (run[stream] += text));
    run.ended = once(child, 'close').then(([status]) => ({ ...run, status }));
    return run;
  }
  const swimtrack = (...args) => start(...args).ended;

  const drop = path.join(dataDir, 'drop');
  await mkdir(drop);
  await writeFile(path.join(drop, 'a-empty.hy3'), '');
  await writeFile(path.join(drop, 'b-meet.hy3'), hy3File(SAMPLE_MEET));
  await writeFile(path.join(drop, 'notes.md'), 'Bring towels');
  const folder = await swimtrack('import', drop, path.join(drop, 'missing.cl2'), '--json');
  const { files, totals } = JSON.parse(folder.stdout);
  expect([folder.status, files.map(({ status }) => status)]).toEqual([
    1,
    ['failed', 'imported', 'ignored', 'failed'],
  ]);
  expect([totals.swims.added, files[1].skipped['no-show']]).toEqual([8, 1]);
  expect(folder.stderr).toContain('missing.cl2: no such file or directory');

  const watching = start('import', drop, '--watch', '--sex', 'f');
  const printed = (text) => vi.waitFor(() => expect(watching.stderr).toContain(text), 30_000);
  await printed('Watching');
  await writeFile(
    path.join(drop, 'times.csv'),
    'Name,Event,Time,Date,Meet\nAda Quill,100 FR SCY,1:05.20,2026-11-14,Dual',
  );
  await printed('added 1 swim, 1 swimmer, 1 meet');
  watching.child.kill('SIGINT');
  expect((await watching.ended).status).toBe(0);

  expect((await swimtrack('imports', 'undo', String(files[1].importId))).stderr).toContain('removed 8 swims');
  const [listed, exported] = await Promise.all([swimtrack('imports', 'list'), swimtrack('export')]);
  expect(listed.stdout).toMatch(/times\.csv\n.*added 1 swim.*\n.*b-meet\.hy3\n.*\(undone\)\n$/);
  expect(JSON.parse(exported.stdout)).toMatchObject({
    teams: [],
    swimmers: [{ name: 'Ada Quill' }],
    swims: [{ timeCs: 6520, finaPoints: null }],
  });
});
