import { crc32, inflateRawSync } from 'node:zlib';
import yauzl from 'yauzl';
import { LIMITS, megabytes, pastLimit } from '../limits.ts';
import { ReadError } from '../read-error.ts';

export interface Member {
  name: string;
  /** Unzipped. */
  size: number;
  bytes: () => Promise<Uint8Array>;
}

const STORED = 0;
const DEFLATED = 8;

const damaged = () => new ReadError('the zip is damaged or cut short. Download or copy it again');

const END_RECORD = { mark: 'PK\x05\x06', length: 22 };

/** Mail programs and web servers can leave a line end or padding after a zip. */
function withoutPadding(zip: Buffer): Buffer {
  const end = zip.lastIndexOf(END_RECORD.mark) + END_RECORD.length;
  const commentLength = zip.readUInt16LE(end - 2);
  return zip.subarray(0, end + commentLength);
}

/** Lists a zip's files without unzipping any. No member is ever let grow past the size that it declares. */
export async function listMembers(bytes: Uint8Array): Promise<Member[]> {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const members: Member[] = [];
  try {
    const zip = await yauzl.fromBufferPromise(withoutPadding(buffer), { decodeStrings: false });
    if (zip.entryCount > LIMITS.zipMembers)
      throw pastLimit('the number of files in the zip', LIMITS.zipMembers);
    for await (const entry of zip.eachEntry()) {
      // Nothing is written to disk, so a name such as C:\swmeets\a.hy3, which yauzl would refuse, does no harm.
      const name = yauzl
        .getFileNameLowLevel(entry.generalPurposeBitFlag, entry.fileNameRaw, entry.extraFields, false)
        .replace(/\p{Cc}/gu, ' ');
      members.push({ name, size: entry.uncompressedSize, bytes: () => unzip(buffer, zip, entry) });
    }
  } catch (error) {
    throw error instanceof ReadError ? error : damaged();
  }
  return members.filter(({ name }) => !name.endsWith('/'));
}

export function checkUnzippedSize(members: Member[], limit: number): void {
  const size = members.reduce((sum, member) => sum + member.size, 0);
  if (size > limit) throw pastLimit('the unzipped size', megabytes(limit));
}

async function unzip(buffer: Buffer, zip: yauzl.ZipFile, entry: yauzl.Entry): Promise<Uint8Array> {
  if (entry.isEncrypted()) throw new ReadError('the zip has a password. Unzip it first');
  if (entry.compressionMethod !== STORED && entry.compressionMethod !== DEFLATED) {
    throw new ReadError('the zip uses an unusual kind of compression. Unzip it first');
  }
  try {
    const { fileDataStart } = await zip.readLocalFileHeaderPromise(entry, { minimal: true });
    const packed = buffer.subarray(fileDataStart, fileDataStart + entry.compressedSize);
    const room = Math.max(entry.uncompressedSize + 1, 64);
    const bytes =
      entry.compressionMethod === STORED
        ? packed
        : inflateRawSync(packed, { maxOutputLength: room, chunkSize: room });
    if (bytes.length === entry.uncompressedSize && crc32(bytes) === entry.crc32) return bytes;
  } catch {
    throw damaged();
  }
  throw damaged();
}
