import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';

export interface FoundFile {
  path: string;
  /** Found in a folder, rather than named by the operator. */
  inFolder: boolean;
}

/** Hidden files, and those that a download or a spreadsheet program has yet to finish with. */
export const isScratchName = (name: string) => /^(\.|~\$|__MACOSX$)|\.(part|crdownload|tmp)$/i.test(name);

/** The named files and all those in the named folders, in order of name. */
export async function findFiles(paths: string[]): Promise<FoundFile[]> {
  const files: FoundFile[] = [];
  for (const named of paths) {
    // A path that is missing is reported when it is read, in its turn.
    const stats = await stat(named).catch(() => undefined);
    if (!stats?.isDirectory()) {
      files.push({ path: named, inFolder: false });
      continue;
    }
    const entries = await readdir(named, { recursive: true, withFileTypes: true });
    const inside = entries
      .filter((entry) => entry.isFile() || entry.isSymbolicLink())
      .map((entry) => path.join(entry.parentPath, entry.name))
      .filter((file) => !path.relative(named, file).split(path.sep).some(isScratchName));
    for (const file of inside.sort()) files.push({ path: file, inFolder: true });
  }
  return files;
}
