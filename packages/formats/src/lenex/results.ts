import type { Split } from '@swimtrack/core/swim';
import type { Entrant, EntrantSwim } from '../batch.ts';
import { FIRST_STROKES } from '../meet/event.ts';
import { addLeadOff } from '../meet/lead-off.ts';
import { soundSplits } from '../meet/splits.ts';
import { admitSwim } from '../meet/times.ts';
import type { ReadContext } from '../read-context.ts';
import { childrenOf, faultAt, placeOf, type Element } from './document.ts';
import { dateOfRace, type LenexEvent } from './events.ts';
import { parseSwimTime, textOf, timeOf } from './values.ts';

const NOT_SWUM = new Map([
  ['DNS', 'no-show'],
  ['DNF', 'did not finish'],
  ['WDR', 'scratch'],
  ['SICK', 'scratch'],
  ['RJC', 'scratch'],
]);

const stands = (status: string) => status === '' || status === 'EXH';

const splitsOf = (result: Element): Split[] =>
  childrenOf(result, 'SPLIT')
    .map(({ attributes }) => ({
      distance: Number(attributes.distance),
      timeCs: parseSwimTime(attributes.swimtime),
    }))
    .sort((a, b) => a.distance - b.distance);

export function eventOfResult(result: Element, events: Map<string, LenexEvent>): LenexEvent {
  const event = events.get(textOf(result, 'eventid'));
  if (!event) throw faultAt(result, 'the result is for an event that the file does not list');
  return event;
}

/** Adds an athlete's RESULT to their swims, or counts why it is not one. */
export function readSwim(result: Element, race: LenexEvent, entrant: Entrant, context: ReadContext): void {
  const { event, course, round } = race;
  if (!event) return context.skip('novelty event');
  if (race.legCount > 1) return context.skip('relay result');
  if (!course) return context.skip('open water or a pool of unusual length');
  const status = textOf(result, 'status');
  const dq = status === 'DSQ';
  if (!dq && !stands(status)) return context.skip(NOT_SWUM.get(status) ?? 'unknown status');
  const timeCs = timeOf(result);
  if (timeCs === 0 && !dq) return context.skip('no time');
  const place = dq ? null : (race.places.get(textOf(result, 'resultid')) ?? null);
  const swim: EntrantSwim = {
    event,
    course,
    timeCs,
    dq,
    date: dateOfRace(race),
    round,
    leadOff: false,
    place,
    splits: null,
  };
  if (!admitSwim(swim, { place: placeOf(result) }, context)) return;
  swim.splits = soundSplits(splitsOf(result), race.distance, swim.timeCs);
  entrant.swims.push(swim);
}

/** Adds the lead-off of a relay's RESULT. */
export function readRelay(
  result: Element,
  race: LenexEvent,
  athletes: Map<string, Entrant>,
  context: ReadContext,
): void {
  const { course, round, legCount, isMixedEvent, stroke } = race;
  if (!course || legCount < 2 || !stands(textOf(result, 'status'))) return context.skip('relay result');
  const timeCs = timeOf(result);
  if (timeCs === 0) return context.skip('relay result');
  const positions = childrenOf(result, 'RELAYPOSITION').filter(
    ({ attributes }) => Number(attributes.number) >= 1,
  );
  const first = positions.find(
    ({ attributes }) => attributes.number === '1' && stands(attributes.status ?? ''),
  );
  const legs = [first, ...positions].map(
    (position) => position && athletes.get(textOf(position, 'athleteid')),
  );
  const firstStroke = (stroke && FIRST_STROKES[stroke]) ?? null;
  const relay = { legDistance: race.distance, legCount, firstStroke, isMixedEvent, course, round, timeCs };
  addLeadOff({ ...relay, date: dateOfRace(race), splits: splitsOf(result) }, legs, context);
}
