import { bandName } from '@swimtrack/core/age-group';
import { limitInTheWay } from '@swimtrack/core/meet-entries/limits';
import { dayName, isAway, relayEvents, type HostEvent } from '@swimtrack/core/meet-entries/schedule';
import { countOf } from '@swimtrack/core/numbers';
import { fitsRelay, type Relay, type RelayRace } from '@swimtrack/core/relays/relay';
import { swimsInWindow } from '@swimtrack/core/season-planning/entries';
import { courseOf } from '@swimtrack/core/season-planning/meet';
import { formatTime } from '@swimtrack/core/time';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState } from 'react';
import { saveRelays } from '@/resources/entries';
import { memberOf } from '@/parts/relays/member';
import { useRelayChoices } from '@/parts/relays/relay-choices';
import { RelayPlanner } from '@/parts/relays/relay-planner';
import { TrainingGroupChip, useChosenGroup } from '@/parts/swimmers/training-group';
import { Button, IconButton } from '@/ui/button';
import { SelectChip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { joinFacts } from '@/ui/wording';
import { NONE } from './data';
import { EnteredRelays, relayName } from './entered-relays';
import { loadOf, memberAt } from './members';
import { relayTimes, relayWarnings } from './relay-warnings';
import type { SquadProps } from './squad-entries';

/** Those of the relay's sex and age, parted by whether they can swim it. */
function useRelaySquad(
  { meet, profiles, entered }: SquadProps,
  race: RelayRace,
  host: HostEvent | undefined,
) {
  const group = useChosenGroup();
  const everyone = useMemo(
    () =>
      profiles
        .filter(({ swimmer }) => group.includes(swimmer.id))
        .map((profile) => ({
          profile,
          swimmer: memberOf(
            { ...profile, swims: swimsInWindow(meet, profile.swims) },
            courseOf(meet),
            meet.ageDays.from,
          ),
        })),
    [profiles, meet, group],
  );
  return useMemo(() => {
    const { terms, events } = entered;
    const fitting = everyone
      .filter(({ swimmer }) => fitsRelay(swimmer, race))
      .map(({ swimmer, profile }) => {
        if (isAway(terms.awayOf(swimmer.id), host)) return { swimmer, reason: 'is away' };
        if (!host) return { swimmer, reason: null };
        const member = memberAt(meet, terms, profile);
        const { individual, relay } = loadOf(terms, member, events.get(swimmer.id) ?? NONE);
        const others = { individual, relay: relay.filter((each) => each !== host) };
        const limit = limitInTheWay(terms.rules, others, 'relay', host);
        return { swimmer, reason: limit && `has the limit of ${limit}` };
      });
    return {
      squad: fitting.flatMap(({ swimmer, reason }) => (reason ? [] : swimmer)),
      leftOut: fitting.flatMap(({ swimmer, reason }) => (reason ? `${swimmer.name} ${reason}.` : [])),
    };
  }, [everyone, entered, meet, race, host]);
}

/** The relay builder, on the meet's ages and the times inside its window, and for its own relays if they are known. */
export function SquadRelays(props: SquadProps) {
  const { meet, entered, profiles } = props;
  const { terms } = entered;
  const { eventFile } = terms.rules;
  const hosts = useMemo(() => relayEvents(eventFile), [eventFile]);
  const [at, setAt] = useState(0);
  const host = hosts[at];
  const chosen = useRelayChoices().race;
  const race = host ?? chosen;
  const { squad, leftOut } = useRelaySquad(props, race, host);

  const keyOf = (each: RelayRace) => ({ event: each.event, sex: each.sex, ages: bandName(each) });
  const heldFor = (each: RelayRace) =>
    terms.relays.find(
      ({ event, sex, ages }) => event === each.event && sex === each.sex && ages === bandName(each),
    );

  function factsOf(each: HostEvent) {
    const { cutCs } = relayTimes(meet, each);
    return joinFacts(
      each.day ? dayName(meet.firstDay, each.day) : null,
      each.session && `session ${each.session}`,
      cutCs ? `cut ${formatTime(cutCs)}` : 'no cut',
      heldFor(each) && 'entered',
    );
  }
  const choice = host && (
    <Column gap="xs">
      <Row gap="none">
        <Row grow>
          <SelectChip
            label="Event"
            value={at}
            options={hosts.map((each, value) => ({
              value,
              label: relayName(keyOf(each), each.number),
              detail: factsOf(each),
            }))}
            onChange={setAt}
          />
        </Row>
        <IconButton
          icon={ChevronRight}
          tone="accent"
          label="Next relay"
          onPress={() => setAt((at + 1) % hosts.length)}
        />
      </Row>
      <Text variant="small" tone="muted">
        {joinFacts(`${at + 1} of ${hosts.length}`, factsOf(host))}
      </Text>
    </Column>
  );

  function warningsOf(relays: Relay[]) {
    const tooFast = relays
      .flatMap(({ legs }) => legs)
      .flatMap(({ swimmer, event }) => {
        const profile = profiles.find((each) => each.swimmer.id === swimmer.id);
        return profile && memberAt(meet, terms, profile).offers.get(event)?.isTooFast
          ? profile.swimmer.name
          : [];
      });
    return [
      ...(host ? relayWarnings(meet, host, relays) : []),
      ...(tooFast.length > 0
        ? [
            `Too fast for their leg as an individual event: ${tooFast.join(', ')}. If the meet bars them from the relay too, untick them.`,
          ]
        : []),
    ];
  }

  function enterButton(relays: Relay[]) {
    const lineups = relays.map(({ legs }) => legs.map(({ swimmer }) => swimmer.id));
    const held = heldFor(race);
    const isEntered = held?.lineups.join() === lineups.join();
    return (
      <Button
        label={
          isEntered ? 'Entered' : held ? 'Replace the entry' : `Enter ${countOf(relays.length, 'relay')}`
        }
        disabled={isEntered}
        onPress={() => saveRelays(terms, { ...keyOf(race), lineups })}
      />
    );
  }

  const held = terms.relays.length > 0 && <EnteredRelays {...props} />;
  if (eventFile && !host)
    return (
      <>
        <EmptyState icon={Users} title="No relays at this meet" message="Its event file lists none." />
        {held}
      </>
    );
  return (
    <RelayPlanner
      squad={squad}
      fixedCourse={courseOf(meet)}
      filters={<TrainingGroupChip />}
      event={host && { race: host, choice }}
      afterRelays={(relays) => (
        <>
          {warningsOf(relays).map((warning) => (
            <Notice key={warning}>{warning}</Notice>
          ))}
          {relays.length > 0 && enterButton(relays)}
          {held}
        </>
      )}
    >
      {leftOut.length > 0 && (
        <Text variant="small" tone="muted" testID="left-out">
          {leftOut.join('\n')}
        </Text>
      )}
    </RelayPlanner>
  );
}
