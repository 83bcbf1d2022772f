import { addDays, dateOf } from '@swimtrack/core/calendar';

/** The latest date that it can be for a user, who may be a day ahead of the server. */
export const latestToday = (now: Date): string => addDays(dateOf(now), 1);
