import { destination, levels, pino, stdTimeFunctions } from 'pino';
import { OperatorError } from './operator-error.ts';

const LEVELS = [...Object.keys(levels.values), 'silent'];
const level = process.env.LOG_LEVEL?.toLowerCase() || 'info';
if (!LEVELS.includes(level)) throw new OperatorError(`LOG_LEVEL must be one of ${LEVELS.join(', ')}.`);

// When the log's disk is full, lines are dropped and the server carries on.
const stderr = destination({ fd: 2, sync: true, maxLength: 2 ** 20 }).on('error', () => {});

/** JSON lines on stderr, which leaves stdout to a command's own output. */
export const log = pino(
  { level, timestamp: stdTimeFunctions.isoTime, formatters: { level: (label) => ({ level: label }) } },
  stderr,
);
