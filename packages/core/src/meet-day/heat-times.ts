import { minutesOf } from './clock.ts';
import { isFinalsSession, isSameRound, type Session, type SessionEvent } from './meet-day.ts';

export interface HeatTime {
  event: SessionEvent;
  heat: number;
  /** Since midnight. Null until something says when the session runs. */
  minutes: number | null;
  /** It came before the heat that was last seen in the water. */
  isOver: boolean;
}

function timelineStart(
  all: readonly Session[],
  { date }: Session,
  { number, round }: SessionEvent,
  isFinals: boolean,
) {
  const listed = all
    .filter((session) => session.source === 'timeline' && session.date === (date ?? session.date))
    .flatMap(({ events }) =>
      events.filter((each) => each.number === number && isSameRound(each.round, round)),
    );
  return (listed.find(({ withFinals }) => withFinals === isFinals) ?? listed[0])?.heats[0]?.startsAt ?? null;
}

/** Fills the gaps between known starts. Seeds that would overrun the next known start are squeezed to fit. */
function fillStarts(known: readonly (number | null)[], lengths: readonly number[]): number[] {
  const offsets = [0];
  for (const length of lengths) offsets.push((offsets.at(-1) ?? 0) + length);
  const marks = known.flatMap((start, index) =>
    start === null ? [] : { start, index, offset: offsets[index] ?? 0 },
  );
  let passed = 0;
  return lengths.map((_, index) => {
    while ((marks[passed + 1]?.index ?? Infinity) <= index) passed++;
    const [from = { start: 0, index: 0, offset: 0 }, to] = marks.slice(passed, passed + 2);
    const squeeze = to && from.index <= index ? (to.start - from.start) / (to.offset - from.offset) : 1;
    return from.start + ((offsets[index] ?? 0) - from.offset) * (squeeze >= 0 && squeeze < 1 ? squeeze : 1);
  });
}

/**
 * When each heat of a session starts: as printed, or else by the timeline, or else by the seeds ahead of it. All
 * of them then move by what the user said, of the heat in the water or else of the session's start.
 */
export function heatTimes(session: Session, all: readonly Session[]): HeatTime[] {
  const isFinals = isFinalsSession(session);
  const heats = session.events.flatMap((event) =>
    event.heats.map((heat, index) => ({
      ...heat,
      event,
      startsAt: heat.startsAt ?? (index === 0 ? timelineStart(all, session, event, isFinals) : null),
    })),
  );
  const known = heats.map(({ startsAt }) => (startsAt ? minutesOf(startsAt) : null));
  const planned = fillStarts(
    known,
    heats.map(({ seconds }) => seconds / 60),
  );

  const { inWater, startsAt } = session;
  const seen = heats.findIndex(
    ({ event, heat }) => event.number === inWater?.eventNumber && heat === inWater.heat,
  );
  const said = seen >= 0 ? inWater?.at : startsAt;
  const shift = said ? minutesOf(said) - (planned[Math.max(seen, 0)] ?? 0) : 0;
  const isKnown = Boolean(said) || known.some((start) => start !== null);
  return heats.map(({ event, heat }, index) => ({
    event,
    heat,
    minutes: isKnown ? Math.max(0, Math.round((planned[index] ?? 0) + shift)) : null,
    isOver: index < seen,
  }));
}
