import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

const SHARED_DIR = path.resolve(import.meta.dirname, '../../shared');

/** Real results files cannot be committed, so tests read them from a folder beside the checkout. */
export const hasSharedFiles = existsSync(path.join(SHARED_DIR, 'meets'));

export const sharedPath = (...parts: string[]) => path.join(SHARED_DIR, ...parts);

export const readSharedCsv = (file: string) =>
  Papa.parse(readFileSync(sharedPath(file), 'utf8'), { header: true, skipEmptyLines: true }).data;
