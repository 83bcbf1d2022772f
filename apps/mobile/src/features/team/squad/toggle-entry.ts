import { compareEvents } from '@swimtrack/core/event';
import { additionProblem } from '@swimtrack/core/meet-entries/limits';
import { entryProblem } from '@swimtrack/core/meet-entries/offers';
import { enteredEvents, fitsLimit } from '@swimtrack/core/season-planning/entries';
import pLimit from 'p-limit';
import { saveEntries } from '@/resources/entries';
import { currentEvents, type Terms } from './data';
import { offersIn, type Member } from './members';

function refusalOf({ rules, awayOf, relaysOf }: Terms, member: Member, before: string[], event: string) {
  const { name } = member.profile.swimmer;
  const offer = member.offers.get(event);
  const problem = entryProblem(name, event, offer, awayOf(member.id));
  if (problem || !offer) return problem;
  const relays = relaysOf(member.id).map(({ host }) => host);
  return (
    additionProblem(rules, { name, entered: offersIn(member, before), relays }, offer) ??
    (fitsLimit([...before, event], before, rules.limits.individual)
      ? null
      : `${name} is entered in an event that this meet does not have. Take that out first.`)
  );
}

async function toggle(terms: Terms, member: Member, event: string): Promise<string | null> {
  const before = enteredEvents(member.meet, currentEvents(terms.planId, member.id));
  const isEntering = !before.includes(event);
  const refusal = isEntering && refusalOf(terms, member, before, event);
  if (refusal) return refusal;
  const after = isEntering ? [...before, event].sort(compareEvents) : before.filter((each) => each !== event);
  // The outbox tells the user when the device cannot keep a write.
  await saveEntries(terms, [{ swimmerId: member.id, events: after }]).catch(() => null);
  return null;
}

// A quick second tap has to see what the first one did.
const inTurn = pLimit(1);

/** Enters or withdraws a swimmer in an event, or gives the reason why not. */
export const toggleEntry: typeof toggle = (...change) => inTurn(toggle, ...change);
