import { compareEvents, eventName } from '@swimtrack/core/event';
import { countOf } from '@swimtrack/core/numbers';
import { fitsLimit } from '@swimtrack/core/season-planning/entries';
import { NO_EVENTS, saveEntries, type Entered } from './data';
import type { Member } from './members';

/** Enters or withdraws a swimmer in an event, or gives the reason why not. */
export function toggleEntry(
  { planId, events, limit }: Entered,
  member: Member,
  event: string,
): string | null {
  const { name } = member.profile.swimmer;
  const before = events.get(member.id) ?? NO_EVENTS;
  const isEntering = !before.includes(event);
  const after = isEntering ? [...before, event].sort(compareEvents) : before.filter((each) => each !== event);
  if (isEntering && member.standings.get(event)?.status === 'too-fast') {
    return `${name} is too fast for the ${eventName(event)} at this meet.`;
  }
  if (!fitsLimit(after, before, limit))
    return `${name} has the limit of ${countOf(limit, 'event')}. Take one out first.`;
  // The outbox tells the user when the device cannot keep a write.
  saveEntries(planId, [{ swimmerId: member.id, events: after }]).catch(() => null);
  return null;
}
