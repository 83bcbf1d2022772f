import { compareEvents } from '@swimtrack/core/event';
import { countOf } from '@swimtrack/core/numbers';
import { enteredEvents, entryProblem, fitsLimit } from '@swimtrack/core/season-planning/entries';
import pLimit from 'p-limit';
import { currentEvents, type Entered } from './data';
import { saveEntries } from '@/resources/entries';
import type { Member } from './members';

async function toggle(
  { planId, limit }: Pick<Entered, 'planId' | 'limit'>,
  member: Member,
  event: string,
): Promise<string | null> {
  const { name } = member.profile.swimmer;
  const before = enteredEvents(member.meet, currentEvents(planId, member.id));
  const isEntering = !before.includes(event);
  const after = isEntering ? [...before, event].sort(compareEvents) : before.filter((each) => each !== event);
  const problem = isEntering && entryProblem(name, event, member.verdicts.get(event));
  if (problem) return problem;
  if (!fitsLimit(after, before, limit))
    return `${name} has the limit of ${countOf(limit, 'event')}. Take one out first.`;
  // The outbox tells the user when the device cannot keep a write.
  await saveEntries({ planId, meetName: member.meet.name }, [{ swimmerId: member.id, events: after }]).catch(
    () => null,
  );
  return null;
}

// A quick second tap has to see what the first one did.
const inTurn = pLimit(1);

/** Enters or withdraws a swimmer in an event, or gives the reason why not. */
export const toggleEntry: typeof toggle = (...change) => inTurn(toggle, ...change);
