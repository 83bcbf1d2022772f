import { weekdayOf } from '@swimtrack/core/calendar';
import { eventName } from '@swimtrack/core/event';
import { groupsOf } from '@swimtrack/core/groups';
import type { DaySwim, Program } from '@/resources/meet-program';
import { joinFacts } from '@/ui/wording';

/** A squad's swims under each round of each event, by heat and lane. */
export function byEvent({ meet, swims }: Program) {
  const keyOf = ({ swim }: DaySwim) => [swim.eventNumber, swim.event, swim.round, swim.withFinals].join();
  const withPrelims = new Set(swims.flatMap(({ swim }) => (swim.round === 'prelim' ? swim.eventNumber : [])));
  return groupsOf(swims, keyOf).map((items) => {
    const { swim, date } = items[0];
    const round =
      swim.round && (swim.round !== 'final' || withPrelims.has(swim.eventNumber)) ? ` ${swim.round}` : '';
    return {
      key: keyOf(items[0]),
      title: joinFacts(
        swim.eventNumber && `Event ${swim.eventNumber}`,
        eventName(swim.event) + round,
        date && meet.firstDay !== meet.lastDay && weekdayOf(date),
      ),
      items,
    };
  });
}

export const withLeg = ({ profile, swim }: DaySwim): string =>
  profile.swimmer.name + (swim.leg ? `, leg ${swim.leg}` : '');
