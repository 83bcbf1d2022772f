/** No connection to PostgreSQL could be made. */
export class ConnectionFault extends Error {}

const LOST = 'The connection to PostgreSQL was lost. Try again when it is back.';

/** Errors that broke a connection to PostgreSQL. A code such as ECONNRESET would not say whose it was. */
export const connectionErrors = new WeakSet<Error>();

const FAULTS: [codes: RegExp, explanation: string][] = [
  [
    /^(SQLITE_FULL|ENOSPC|EDQUOT|53100)$/,
    'The disk is full. Whatever was stored before is intact: free some space and try again.',
  ],
  [
    /^(SQLITE_IOERR.*|EFBIG|EIO|58030)$/,
    'The disk refused a read or write. It may be full, over a quota or file size limit, or failing.',
  ],
  [
    /^(SQLITE_CORRUPT.*|SQLITE_NOTADB|XX001|XX002)$/,
    'The database is damaged. Keep it as it is, and restore a backup into a new data folder or database.',
  ],
  [
    /^(SQLITE_READONLY.*|SQLITE_CANTOPEN.*|SQLITE_PERM)$/,
    'The data folder or its swimtrack.db cannot be written. Check their owner and permissions.',
  ],
  [/^SQLITE_BUSY/, 'Another process has kept the database locked for a minute. Try again when it is done.'],
  [
    /^(42501|25006)$/,
    'PostgreSQL does not let this user write. Give it a database that it owns, on the primary.',
  ],
  [/^(57P0[12]|080..|Connection terminated|Client has encountered a connection error)/, LOST],
];

/** For the operator: what is wrong with the disk or the database, if that is what the error is about. */
export function storageFault(error: unknown): string | undefined {
  if (error instanceof ConnectionFault) return error.message;
  if (!(error instanceof Error)) return undefined;
  if (connectionErrors.has(error)) return LOST;
  // pg gives a dropped connection no code.
  const { code = error.message } = error as NodeJS.ErrnoException;
  return FAULTS.find(([codes]) => codes.test(code))?.[1];
}
