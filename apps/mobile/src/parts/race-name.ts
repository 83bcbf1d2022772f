import { eventName, type Race } from '@swimtrack/core/event';

/** "100 Free SCY". */
export const raceName = ({ event, course }: Race): string => `${eventName(event)} ${course}`;
