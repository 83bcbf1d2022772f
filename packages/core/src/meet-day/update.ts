import { isFinalsSession, isSameRound, printedNumber, type PlannedSwim, type Session } from './meet-day.ts';
import type { Sheet } from './sheet.ts';

export interface SwimChanges<Held> {
  added: PlannedSwim[];
  changed: { held: Held; now: PlannedSwim }[];
  removed: Held[];
}

const isSameSwim = (held: PlannedSwim, swim: PlannedSwim) =>
  held.swimmerId === swim.swimmerId &&
  held.event === swim.event &&
  [null, printedNumber(swim.eventNumber)].includes(printedNumber(held.eventNumber)) &&
  isSameRound(held.round, swim.round);

interface Update<Held> {
  sheet: Pick<Sheet, 'kind' | 'events' | 'sessions'>;
  /** The sheet's swims for the space's swimmers. */
  swims: readonly PlannedSwim[];
  hasResult: (held: Held) => boolean;
}

/**
 * What a sheet changes. It speaks only for the rounds that it holds, and for the swimmers found in it. A swim
 * with a result is never removed, and a psych sheet never undoes a heat sheet.
 */
export function swimChanges<Held extends PlannedSwim>(
  held: readonly Held[],
  { sheet, swims, hasResult }: Update<Held>,
): SwimChanges<Held> {
  const unmatched = new Set(held);
  const changes: SwimChanges<Held> = { added: [], changed: [], removed: [] };
  const isHeatSheet = sheet.kind === 'heatSheet';
  const isFinals = isFinalsSession({ title: sheet.sessions[0]?.title ?? '', events: sheet.events });
  for (const swim of swims) {
    const alike = [...unmatched].filter((each) => isSameSwim(each, swim));
    // A swim that has no round and is over was the prelim, so a final is another swim.
    const same =
      alike.find(({ round }) => round === swim.round) ?? alike.find((each) => !(isFinals && hasResult(each)));
    if (!same) {
      changes.added.push(swim);
      continue;
    }
    unmatched.delete(same);
    const now = { ...swim, date: swim.date ?? same.date };
    const differs = (Object.keys(now) as (keyof PlannedSwim)[]).some((field) => now[field] !== same[field]);
    if (differs && (isHeatSheet || same.heat === null)) changes.changed.push({ held: same, now });
  }
  const found = new Set(swims.map(({ swimmerId }) => swimmerId));
  changes.removed = [...unmatched].filter(
    (swim) =>
      isHeatSheet &&
      found.has(swim.swimmerId) &&
      !hasResult(swim) &&
      sheet.events.some(
        ({ number, round }) => number === swim.eventNumber && round === (swim.round ?? round),
      ),
  );
  return changes;
}

const eventKeys = ({ events }: Session) =>
  events.map(({ number, event, round, withFinals }) => `${number} ${event} ${round} ${withFinals}`);

/** Whether a session is a later printing of another: they share most of their events. */
export function isSameSession(a: Session, b: Session): boolean {
  const [inA, inB] = [eventKeys(a), eventKeys(b)];
  const shared = inA.filter((key) => inB.includes(key)).length;
  return a.source === b.source && a.date === b.date && shared > Math.max(inA.length, inB.length) / 2;
}
