import { fileAt } from '@/platform/pick-file';
import { openFiles } from '@/resources/opening';

/** "Open with" in another app arrives as a link to the file. */
export function redirectSystemPath({ path }: { path: string }): string {
  if (!/^(file|content):/.test(path)) return path;
  openFiles([fileAt(path)]);
  return '/swimmers';
}
