import { eventName, type Race } from '@swimtrack/core/event';

/** "Fall Classic · Nov 14", leaving out what is missing. */
export const joinFacts = (...facts: (string | null | undefined | false)[]): string =>
  facts.filter(Boolean).join(' · ');

/** "100 Free SCY". */
export const raceName = ({ event, course }: Race): string => `${eventName(event)} ${course}`;
