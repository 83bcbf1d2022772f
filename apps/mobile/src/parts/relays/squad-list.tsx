import { formatAgeRange } from '@swimtrack/core/age';
import { eventName } from '@swimtrack/core/event';
import { fitsRelay, legEvents, type RelayRace } from '@swimtrack/core/relays/relay';
import { formatTime } from '@swimtrack/core/time';

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/ui/card';
import { Gradually } from '@/ui/gradually';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { TickBox } from '@/ui/tick-box';
import { Touchable } from '@/ui/touchable';
import { mayBeTooOld, type RelayMember } from './member';

interface SquadListProps {
  squad: readonly RelayMember[];
  race: RelayRace;
  leftOut: readonly string[];
  onLeftOut: (ids: string[]) => void;
  actionFor?: (member: RelayMember) => ReactNode;
}

function describe(member: RelayMember, race: RelayRace) {
  const { age, ageAssumed, times } = member;
  const ages =
    age === null ? 'Any age' : `Age ${formatAgeRange({ min: age, max: ageAssumed ? age + 1 : age })}`;
  if (!fitsRelay(member, race)) return `${ages} · not this relay's sex or age`;
  const splits = [...new Set(legEvents(race.event))].flatMap((event) => {
    const timeCs = times[event];
    return timeCs ? `${eventName(event)} ${formatTime(timeCs)}`.replaceAll(' ', '\u00a0') : [];
  });
  return [
    mayBeTooOld(member, race) ? `${ages}, counted as ${age}` : ages,
    ...(splits.length > 0 ? splits : ['no times for this relay']),
  ].join(' · ');
}

export function SquadList({ squad, race, leftOut, onLeftOut, actionFor }: SquadListProps) {
  const fittingFirst = [...squad].sort((a, b) => Number(fitsRelay(b, race)) - Number(fitsRelay(a, race)));
  return (
    <Card flush>
      <Gradually first={8}>
        {fittingFirst.map((member, index) => {
          const { id, name } = member;
          const isIn = !leftOut.includes(id);
          const toggle = () => onLeftOut(isIn ? [...leftOut, id] : leftOut.filter((other) => other !== id));
          return (
            <ListRow
              key={id}
              first={index === 0}
              title={name}
              subtitle={isIn ? describe(member, race) : 'Left out'}
              trailing={
                <Row gap="none">
                  {actionFor?.(member)}
                  {fitsRelay(member, race) && (
                    <Touchable
                      role="checkbox"
                      aria-checked={isIn}
                      aria-label={`${name} is available`}
                      onPress={toggle}
                      style={styles.tick}
                    >
                      <TickBox isTicked={isIn} />
                    </Touchable>
                  )}
                </Row>
              }
            />
          );
        })}
      </Gradually>
    </Card>
  );
}

const styles = StyleSheet.create({ tick: { alignItems: 'center', justifyContent: 'center' } });
