import type { RelayEntry } from '@swimtrack/api/coach';
import { eventName } from '@swimtrack/core/event';
import { hostRelayOf } from '@swimtrack/core/meet-entries/schedule';
import { RELAY_LETTERS } from '@swimtrack/core/relays/relay';
import { relayEntryOf } from '@swimtrack/core/season-planning/entries';
import Trash from 'lucide-react-native/icons/trash';
import { saveRelays } from '@/resources/entries';
import { competitorOf } from '@/resources/standards';
import { groupName } from '@/parts/swimmers/group-name';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { raceOf } from './data';
import type { SquadProps } from './squad-entries';

/** "#5 Girls 11-12 200 Medley Relay". */
export const relayName = (
  { sex, ages, event }: Pick<RelayEntry, 'sex' | 'ages' | 'event'>,
  number?: string,
) => `${number ? `#${number} ` : ''}${groupName(sex, ages)} ${eventName(event)}`;

export function EnteredRelays({ meet, entered: { terms }, profiles }: SquadProps) {
  const { eventFile } = terms.rules;
  function lineupLine(entry: RelayEntry, ids: (string | null)[], letter = '') {
    const legs = ids.map((id) => {
      const profile = profiles.find(({ swimmer }) => swimmer.id === id);
      return (
        profile && { ...profile.swimmer, ...competitorOf(profile), away: terms.awayOf(profile.swimmer.id) }
      );
    });
    const { problems } = relayEntryOf(meet, raceOf(entry), legs, eventFile);
    const names = `${letter}: ${legs.map((leg) => leg?.name ?? 'nobody').join(', ')}`;
    return problems.length > 0 ? `${names}\n⚠ Cannot be entered: ${problems.join('; ')}` : names;
  }
  return (
    <Section title="Entered">
      <Card flush>
        {terms.relays.map((entry, index) => (
          <ListRow
            key={entry.id}
            testID="entered-relay"
            first={index === 0}
            title={relayName(entry, hostRelayOf(eventFile, raceOf(entry))?.number)}
            subtitle={entry.lineups.map((ids, at) => lineupLine(entry, ids, RELAY_LETTERS[at])).join('\n')}
            trailing={
              <IconButton
                icon={Trash}
                tone="danger"
                label={`Withdraw ${relayName(entry)}`}
                onPress={() => saveRelays(terms, { ...entry, lineups: [] })}
              />
            }
          />
        ))}
      </Card>
    </Section>
  );
}
