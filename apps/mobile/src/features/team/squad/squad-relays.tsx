import type { RelayEntry } from '@swimtrack/api/coach';
import { OPEN_BAND, parseBand } from '@swimtrack/core/age-group';
import { eventName } from '@swimtrack/core/event';
import { countOf } from '@swimtrack/core/numbers';
import { fitsRelay, RELAY_LETTERS, type Relay } from '@swimtrack/core/relays/relay';
import { relayEntryOf, swimsInWindow } from '@swimtrack/core/season-planning/entries';
import { courseOf } from '@swimtrack/core/season-planning/meet';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';
import { competitorOf } from '@/resources/standards';
import { memberOf } from '@/parts/relays/member';
import { useRelayChoices } from '@/parts/relays/relay-choices';
import { RelayPlanner } from '@/parts/relays/relay-planner';
import { groupName } from '@/parts/swimmers/group-name';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { saveRelays } from '@/resources/entries';
import type { SquadProps } from './squad-entries';

const relayName = ({ sex, ages, event }: RelayEntry) => `${groupName(sex, ages)} ${eventName(event)}`;

function EnteredRelays({ meet, entered, profiles }: SquadProps) {
  function lineupLine({ event, sex, ages }: RelayEntry, ids: (string | null)[], letter = '') {
    const legs = ids.map((id) => {
      const profile = profiles.find(({ swimmer }) => swimmer.id === id);
      return profile && { ...profile.swimmer, ...competitorOf(profile) };
    });
    const { problems } = relayEntryOf(meet, { event, sex, ...(parseBand(ages) ?? OPEN_BAND) }, legs);
    const names = `${letter}: ${legs.map((leg) => leg?.name ?? 'nobody').join(', ')}`;
    return problems.length > 0 ? `${names}\n⚠ Cannot be entered: ${problems.join('; ')}` : names;
  }
  return (
    <Section title="Entered">
      <Card flush>
        {entered.relays.map((entry, index) => (
          <ListRow
            key={entry.id}
            testID="entered-relay"
            first={index === 0}
            title={relayName(entry)}
            subtitle={entry.lineups.map((ids, at) => lineupLine(entry, ids, RELAY_LETTERS[at])).join('\n')}
            trailing={
              <IconButton
                icon={Trash}
                tone="danger"
                label={`Withdraw ${relayName(entry)}`}
                onPress={() => saveRelays(entered, { ...entry, lineups: [] })}
              />
            }
          />
        ))}
      </Card>
    </Section>
  );
}

/** The relay builder, on the ages of the meet's first day and the times inside its window. */
export function SquadRelays({ meet, profiles, entered }: SquadProps) {
  const { race, ages } = useRelayChoices();
  const course = courseOf(meet);
  const everyone = useMemo(
    () =>
      profiles.map((profile) =>
        memberOf({ ...profile, swims: swimsInWindow(meet, profile.swims) }, course, meet.ageDays.from),
      ),
    [profiles, meet, course],
  );
  const squad = useMemo(() => everyone.filter((member) => fitsRelay(member, race)), [everyone, race]);
  const held = entered.relays.find(
    (each) => each.event === race.event && each.sex === race.sex && each.ages === ages,
  );

  function enterButton(relays: Relay[]) {
    const lineups = relays.map(({ legs }) => legs.map(({ swimmer }) => swimmer.id));
    const isEntered = held?.lineups.join() === lineups.join();
    return (
      <Button
        label={
          isEntered ? 'Entered' : held ? 'Replace the entry' : `Enter ${countOf(relays.length, 'relay')}`
        }
        disabled={isEntered}
        onPress={() => saveRelays(entered, { event: race.event, sex: race.sex, ages, lineups })}
      />
    );
  }

  return (
    <RelayPlanner
      squad={squad}
      fixedCourse={course}
      afterRelays={(relays) => (
        <>
          {relays.length > 0 && enterButton(relays)}
          {entered.relays.length > 0 && <EnteredRelays meet={meet} entered={entered} profiles={profiles} />}
        </>
      )}
    />
  );
}
