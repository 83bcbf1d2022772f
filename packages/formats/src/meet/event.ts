import type { Stroke } from '@swimtrack/core/event';

/** Null for a novelty: an unknown stroke, or less than one length of a pool. */
export const eventOf = (distance: number, stroke: Stroke | undefined): string | null =>
  stroke && distance >= 25 ? `${distance} ${stroke}` : null;

/** The stroke that opens a relay, by the relay's stroke. Other relays are novelties. */
export const FIRST_STROKES: Partial<Record<Stroke, Stroke>> = { FR: 'FR', IM: 'BK' };
