import type { Contents } from '../batch.ts';
import { detectContent } from '../detect.ts';
import { LIMITS, megabytes, pastLimit } from '../limits.ts';
import type { ReadContext } from '../read-context.ts';
import { ReadError } from '../read-error.ts';
import { checkUnzippedSize, listMembers, type Member } from './archive.ts';

type ReadMember = (bytes: Uint8Array, context: ReadContext) => Promise<Contents>;

const SYSTEM_FILE = /(^|\/)(__MACOSX\/|\.[^/]*$|thumbs\.db$|desktop\.ini$)/i;
const RESULTS_FILE = /\.(hy3|cl2|sd3|lef|lxf|zip)$/i;
const SHEET_FILE = /\.(csv|tsv|xlsx?)$/i;

const stemOf = (name: string) => name.toLowerCase().replace(/\.[^./]*$/, '');

/** A Hy-Tek pack holds its meet twice, and the .hy3 is the fuller of the two. */
function withoutTwins(members: Member[]): Member[] {
  const hy3Stems = new Set(
    members.filter(({ name }) => /\.hy3$/i.test(name)).map(({ name }) => stemOf(name)),
  );
  const isOnePack =
    members.length === 2 && hy3Stems.size === 1 && members.some(({ name }) => /\.cl2$/i.test(name));
  return members.filter(
    ({ name }) => !/\.(cl2|sd3)$/i.test(name) || !(isOnePack || hy3Stems.has(stemOf(name))),
  );
}

/** Results files if there are any, else event files, else sheets, else a lone file under any name. */
function chooseMembers(members: Member[]): Member[] {
  const results = members.filter(({ name }) => RESULTS_FILE.test(name));
  if (results.length > 0) return results;
  // A host's zip holds its events twice, and only the .ev3 has the sessions and limits.
  for (const type of [/\.ev3$/i, /\.hyv$/i]) {
    const eventFiles = members.filter(({ name }) => type.test(name));
    if (eventFiles.length > 0) return eventFiles;
  }
  const sheets = members.filter(({ name }) => SHEET_FILE.test(name));
  if (sheets.length > 0) return sheets;
  if (members.some(({ name }) => name === 'content.xml' || name.endsWith('.iwa'))) {
    throw new ReadError('this is an OpenDocument or Numbers file. Save it as XLSX or CSV');
  }
  if (members.length === 1) return members;
  throw new ReadError('the zip holds no results file (.hy3, .cl2, .sd3 or .lef) and no sheet');
}

/** Reads a results pack, a Lenex .lxf, a workbook, or a zip of any of these. */
export async function readZip(
  zip: Uint8Array,
  context: ReadContext,
  readMember: ReadMember,
): Promise<Contents> {
  const unzipped: Member[] = [];

  async function read(bytes: Uint8Array, depth: number): Promise<Contents> {
    if (detectContent(bytes) !== 'zip') return readMember(bytes, context);
    const all = await listMembers(bytes);
    const members = all.filter(({ name }) => !SYSTEM_FILE.test(name));
    const isWorkbook = members.some(({ name }) => name === 'xl/workbook.xml');
    const chosen = isWorkbook ? [] : chooseMembers(members);
    const wanted = isWorkbook ? all : withoutTwins(chosen);
    unzipped.push(...wanted);
    checkUnzippedSize(unzipped, LIMITS.unzippedBytes);
    if (unzipped.length > LIMITS.zipMembers)
      throw pastLimit('the number of files in the zip', LIMITS.zipMembers);
    if (depth > LIMITS.zipDepth) throw pastLimit('the depth of zips within zips', LIMITS.zipDepth);
    if (isWorkbook) {
      const { readXlsx } = await import('../sheet/read-workbook.ts');
      return { format: 'xlsx', batches: await readXlsx(all, context) };
    }
    const left = members.filter((each) => !chosen.includes(each) && !/\.hyv$/i.test(each.name)).length;
    if (left > 0) context.note(`Files in the zip that are not results files were not read (${left}).`);
    const contents: Contents[] = [];
    for (const member of wanted) contents.push(await readNamed(member, depth));
    return { format: poorestFormat(contents), batches: contents.flatMap(({ batches }) => batches) };
  }

  async function readNamed(member: Member, depth: number): Promise<Contents> {
    try {
      if (member.size > LIMITS.fileBytes) throw pastLimit('the unzipped size', megabytes(LIMITS.fileBytes));
      return await read(await member.bytes(), depth + 1);
    } catch (error) {
      throw error instanceof ReadError ? new ReadError(error.message, member.name, error.question) : error;
    }
  }

  return read(zip, 1);
}

/** A zip of mixed formats must not pass for HY3, which outranks other files of the same day. */
const poorestFormat = (contents: Contents[]) =>
  contents.find(({ format }) => format !== 'hy3')?.format ?? 'hy3';
