import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

/** An empty folder that is removed when the test ends, or through `cleanUp`. */
export function tempDir(cleanUp = onTestFinished) {
  const dir = mkdtempSync(path.join(tmpdir(), 'swimtrack-test-'));
  cleanUp(() => rmSync(dir, { recursive: true, force: true }));
  return dir;
}
