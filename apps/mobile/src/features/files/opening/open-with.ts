import { fileAt } from '@/platform/pick-file';
import { openFiles } from '@/resources/opening';
import { toast } from '@/ui/toast';

/** "Open with" in another app arrives as a link to the file. */
export function redirectSystemPath({ path }: { path: string }): string {
  if (!/^(file|content):/.test(path)) return path;
  try {
    openFiles([fileAt(path)]);
  } catch {
    // The router cannot start if this throws.
    toast("Couldn't open that file. Save it on this device, then choose Open a file.");
  }
  return '/swimmers';
}
