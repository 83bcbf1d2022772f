import { dateOf } from '@swimtrack/core/calendar';
import { isOver } from '@swimtrack/core/season-planning/meet';
import type { PublicationFacts } from '@swimtrack/core/standards/publication';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { blankMeetPlan, saveMeet, type PlannedMeet } from '@/resources/target-meets';
import { meetDetailsLink, targetMeetLink } from './links';

/** Adds a meet to those already planned, and opens the swimmer's events there. */
export async function aimFor(
  swimmerId: string,
  { id, name, type, meetStart }: PublicationFacts,
  meets: readonly PlannedMeet[],
) {
  // A motivational meet needs a level. Another meet with the same cuts, such as next year's, needs its own dates.
  const isAnother =
    isOver({ firstDay: meetStart }, dateOf(Date.now())) || meets.some((meet) => meet.publication.id === id);
  if (type === 'motivational' || isAnother)
    return router.push(meetDetailsLink({ planId: randomUUID(), publicationId: id, swimmerId }));
  await saveMeet(name, blankMeetPlan(id), blankMeetPlan(id));
  router.push(targetMeetLink(swimmerId, id));
}
