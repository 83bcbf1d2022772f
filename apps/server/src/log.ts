import { destination, pino } from 'pino';

/** JSON lines on stderr, which leaves stdout to a command's own output. */
export const log = pino({ level: process.env.LOG_LEVEL ?? 'info' }, destination({ fd: 2, sync: true }));
