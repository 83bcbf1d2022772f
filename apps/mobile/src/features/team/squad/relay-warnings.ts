import { eventName } from '@swimtrack/core/event';
import type { HostEvent } from '@swimtrack/core/meet-entries/schedule';
import { RELAY_LETTERS, type Relay } from '@swimtrack/core/relays/relay';
import { courseOf, type TargetMeet } from '@swimtrack/core/season-planning/meet';
import { meetsCut } from '@swimtrack/core/standards/cuts';
import { formatTime } from '@swimtrack/core/time';

export const relayTimes = (meet: TargetMeet, host: HostEvent) =>
  host.times.find(({ course }) => course === courseOf(meet)) ?? { cutCs: null, ceilingCs: null };

/** What speaks against entering these relays in one of the host's events. */
export function relayWarnings(meet: TargetMeet, host: HostEvent, relays: Relay[]): string[] {
  const { cutCs, ceilingCs } = relayTimes(meet, host);
  return relays.flatMap(({ totalCs }, at) => {
    const name = `The ${RELAY_LETTERS[at]} relay`;
    if (ceilingCs && meetsCut(totalCs, ceilingCs))
      return `${name} is too fast for the ${eventName(host.event)}: the limit is ${formatTime(ceilingCs)}.`;
    return cutCs && !meetsCut(totalCs, cutCs)
      ? `${name} is ${formatTime(totalCs - cutCs)} short of the meet’s cut.`
      : [];
  });
}
