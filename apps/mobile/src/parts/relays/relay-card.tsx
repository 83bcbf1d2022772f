import { eventName } from '@swimtrack/core/event';
import type { Relay, RelayRace } from '@swimtrack/core/relays/relay';
import type { Ladder as LadderFacts } from '@swimtrack/core/standards/ladder';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';
import { Ladder, NextCut } from '../cuts/ladder';
import { LevelBadge } from '../cuts/level-badge';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Time } from '../time';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { joinFacts } from '@/ui/wording';
import { mayBeTooOld, type RelayMember } from './member';

interface RelayCardProps {
  letter: string;
  relay: Relay<RelayMember>;
  race: RelayRace;
  ladder: LadderFacts | null;
  onPressLeg: (leg: number) => void;
}

export function RelayCard({ letter, relay, race, ladder, onPressLeg }: RelayCardProps) {
  const { accent } = useColors();
  return (
    <Card flush testID={`relay-${letter}`}>
      <Column gap="sm" style={styles.head}>
        <Row>
          <Text variant="heading" role="heading" aria-level={2} grow>
            {letter} relay
          </Text>
          <Time variant="figure" cs={relay.totalCs} />
          {ladder?.reached && <LevelBadge level={ladder.reached.level} />}
        </Row>
        {ladder && ladder.rungs.length > 1 && <Ladder ladder={ladder} />}
        {ladder && <NextCut ladder={ladder} />}
      </Column>
      {relay.legs.map(({ swimmer, event, timeCs, locked }, leg) => (
        <ListRow
          key={swimmer.id}
          title={swimmer.name}
          subtitle={joinFacts(
            `Leg ${leg + 1}`,
            eventName(event),
            locked && 'locked',
            mayBeTooOld(swimmer, race) && 'may have aged up',
          )}
          trailing={
            <Row>
              {locked && <Lock size={16} color={accent} />}
              <Time cs={timeCs} />
            </Row>
          }
          onPress={() => onPressLeg(leg)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ head: { padding: 14 } });
