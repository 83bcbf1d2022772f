import { heatSheetKey, nameWords } from '@swimtrack/core/names';
import { countOf } from '@swimtrack/core/numbers';
import { limitOf, limitReason } from '@swimtrack/core/plan';
import { useMemo, useState } from 'react';
import { usePlan } from '@/resources/subscription';
import { useSavedSwimmers } from '@/resources/swimmers';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Gradually } from '@/ui/gradually';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { distinctPeople, type Entrant } from './entrants';
import { PersonRow } from './person-row';
import { TickRow, toggled } from './tick-row';
import { useAddSwimmers } from './use-add-swimmers';

const inNameOrder = (people: Entrant[]) =>
  people
    .map((person) => ({ person, key: heatSheetKey(nameWords(person.name)) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ person }) => person);

/** A club's swimmers who are not in the space yet, all ticked to add. */
export function ClubRoster({ entrants }: { entrants: Entrant[] }) {
  const people = useMemo(() => inNameOrder(distinctPeople(entrants)), [entrants]);
  const [unticked, setUnticked] = useState<ReadonlySet<Entrant>>(new Set());
  const add = useAddSwimmers(() => {});
  const plan = usePlan().data ?? 'free';
  const room = Math.max(0, limitOf('savedSwimmers', plan) - (useSavedSwimmers().data?.length ?? 0));
  const roster = people.flatMap((entrant) => (entrant.sex ? { entrant, sex: entrant.sex } : []));
  const ofUnknownSex = people.filter(({ sex }) => !sex);
  const chosen = roster.filter(({ entrant }) => !unticked.has(entrant));
  return (
    <>
      {chosen.length > room && (
        <Notice>
          {limitReason('savedSwimmers', plan)} {room > 0 ? `Tick up to ${room}, or add` : 'Add'} them all with
          Premium.
        </Notice>
      )}
      {roster.length > 0 && (
        <Row>
          <Button
            grow
            kind="secondary"
            label={`Add ${countOf(chosen.length, 'swimmer')}`}
            busy={add.isPending}
            disabled={chosen.length === 0}
            onPress={() => add.mutate(chosen)}
          />
          <Button
            kind="quiet"
            label={chosen.length > 0 ? 'Tick none' : 'Tick all'}
            onPress={() => setUnticked(new Set(chosen.length > 0 ? people : []))}
          />
        </Row>
      )}
      <Card flush>
        <Gradually first={12}>
          {roster.map(({ entrant }, at) => (
            <TickRow
              key={at}
              first={at === 0}
              isTicked={!unticked.has(entrant)}
              onPress={() => setUnticked(toggled(unticked, entrant))}
              trailing={<Text tone="muted">{entrant.age}</Text>}
            >
              <Text bold>{entrant.name}</Text>
            </TickRow>
          ))}
        </Gradually>
        {ofUnknownSex.map((entrant, at) => (
          <PersonRow
            key={`${entrant.name} ${entrant.age}`}
            entrant={entrant}
            first={at + roster.length === 0}
            onDone={() => {}}
          />
        ))}
      </Card>
    </>
  );
}
