import { eventName } from '@swimtrack/core/event';
import { legEvents, LEGS, type RelayRace } from '@swimtrack/core/relays/relay';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import type { RelayMember } from './member';

interface ShortfallProps {
  letter: string;
  race: RelayRace;
  /** Those who fit the race and are in no other relay. */
  spare: readonly RelayMember[];
  hasLocks: boolean;
}

function reasonFor({ race, spare, hasLocks }: ShortfallProps) {
  const events = [...new Set(legEvents(race.event))];
  const timed = spare.filter(({ times }) => events.some((event) => times[event]));
  const unfilled = events.filter((event) => timed.every(({ times }) => !times[event]));
  if (timed.length === 0) return `Nobody available has a time in ${events.map(eventName).join(', ')}.`;
  if (timed.length < LEGS) return `Only ${timed.length} available so far.`;
  if (unfilled.length > 0) return `Nobody available has a time in ${unfilled.map(eventName).join(', ')}.`;
  if (hasLocks) return 'No four fit around the locked legs.';
  return race.sex === 'X'
    ? 'A mixed relay takes two of each sex, one to a leg.'
    : 'Each stroke takes a different swimmer.';
}

/** Stands where a relay could not be made. */
export function Shortfall(props: ShortfallProps) {
  return (
    <Card testID={`relay-${props.letter}`}>
      <Text variant="heading" role="heading" aria-level={2}>
        {props.letter} relay
      </Text>
      <Text bold>Need 4 swimmers with times</Text>
      <Text variant="small" tone="muted">
        {reasonFor(props)}
      </Text>
    </Card>
  );
}
