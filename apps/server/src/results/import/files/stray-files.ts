import { readFile, stat } from 'node:fs/promises';
import { feed } from '@swimtrack/api/feed/feed';

const DATA_EXTENSION = /\.(zip|hy3|cl2|sd3|lef|lxf|xml|csv|tsv|xlsx?|json|jsonl|ndjson)$/i;
const LARGEST_STRAY_JSON = 1 << 20;

/** Whether an unreadable file was never meant for import: a folder also holds notes, PDFs and other programs' JSON. */
export async function isStray(file: string): Promise<boolean> {
  if (!DATA_EXTENSION.test(file)) return true;
  if (!/\.json$/i.test(file) || (await stat(file)).size > LARGEST_STRAY_JSON) return false;
  try {
    const json: unknown = JSON.parse(await readFile(file, 'utf8'));
    const keys = Array.isArray(json) ? [] : Object.keys(Object(json));
    return keys.length > 1 && !keys.some((key) => key in feed.shape);
  } catch {
    return false;
  }
}
