import { formatCount, twoDigits } from '../numbers.ts';
import type { EventFile, MeetEvent } from './event-file.ts';

type Charged = Pick<MeetEvent, 'feeCents'> | null | undefined;

export const hasFees = (file: EventFile | null): file is EventFile =>
  file !== null &&
  (file.events.some(({ feeCents }) => feeCents) || Object.values(file.surcharges).some(Boolean));

const sumOf = (events: readonly Charged[]) => events.reduce((sum, each) => sum + (each?.feeCents ?? 0), 0);

/** Paid once by each swimmer who is in the meet, if only in a relay. */
export const surchargeCents = ({ surcharges }: EventFile): number =>
  (surcharges.swimmerCents ?? 0) + (surcharges.facilityCents ?? 0);

export const swimmerFeeCents = (file: EventFile, events: readonly Charged[]): number =>
  surchargeCents(file) + sumOf(events);

/** What the club owes the host, from each entered swimmer's individual events and each relay team. */
export const clubFeeCents = (
  file: EventFile,
  swimmers: readonly (readonly Charged[])[],
  relays: readonly Charged[],
): number =>
  swimmers.length === 0
    ? 0
    : swimmers.reduce(
        (sum, events) => sum + swimmerFeeCents(file, events),
        (file.surcharges.teamCents ?? 0) + sumOf(relays),
      );

/** "$1,208.50". */
export const formatDollars = (cents: number): string =>
  `$${formatCount(Math.floor(cents / 100))}.${twoDigits(cents % 100)}`;
