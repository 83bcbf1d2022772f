import { compareEvents, distanceOf, eventName, strokeOf } from '@swimtrack/core/event';
import type { EventFile } from '@swimtrack/core/meet-entries/event-file';
import type { Offer } from '@swimtrack/core/meet-entries/offers';
import { dayName } from '@swimtrack/core/meet-entries/schedule';
import type { Member } from './members';

/** One stroke and distance on one day, which may be several of the host's events, for girls and boys of each age. */
export interface GridColumn {
  event: string;
  day: number | null;
  /** The tab that shows it when the grid is too narrow for all: its day, or else its stroke. */
  tab: string;
}

const strokeTab = (event: string): string =>
  strokeOf(event) === 'FR' && distanceOf(event) > 200 ? 'Distance' : eventName(event).replace(/^\d+ /, '');

/** In the order swum where the meet has days, and otherwise by stroke. */
export function columnsOf(members: readonly Member[], file: EventFile | null): GridColumn[] {
  const turns = new Map(file?.events.map((host, turn) => [host, turn]));
  const columns = new Map<string, GridColumn & { turn: number }>();
  for (const { offers, meet } of members) {
    for (const { event, host } of offers.values()) {
      const day = host?.day ?? null;
      const turn = host && day ? (turns.get(host) ?? 0) : turns.size;
      const known = columns.get(`${day} ${event}`);
      if (known) known.turn = Math.min(known.turn, turn);
      else
        columns.set(`${day} ${event}`, {
          event,
          day,
          turn,
          tab: day ? dayName(meet.firstDay, day) : strokeTab(event),
        });
    }
  }
  return [...columns.values()].sort((a, b) => a.turn - b.turn || compareEvents(a.event, b.event));
}

/** Nothing where the swimmer's age group swims the event on another day. */
export function offerIn({ offers }: Member, { event, day }: GridColumn): Offer | undefined {
  const offer = offers.get(event);
  return (offer?.host?.day ?? null) === day ? offer : undefined;
}

/** Splits columns evenly into as few pages as can each hold `most`. */
export function pagesOf(columns: readonly GridColumn[], most: number): GridColumn[][] {
  const count = Math.max(1, Math.ceil(columns.length / most));
  const size = Math.ceil(columns.length / count);
  return Array.from({ length: count }, (_, page) => columns.slice(page * size, (page + 1) * size));
}
