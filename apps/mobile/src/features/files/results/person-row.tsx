import { describePerson } from '@/parts/files/is-this';
import { answerIsThis } from '@/resources/name-answers';
import { useSavedSwimmers } from '@/resources/swimmers';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/button';
import { SelectChip } from '@/ui/chip';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import type { Entrant } from './entrants';
import { someSwims } from './meaning';
import { useAddSwimmers } from './use-add-swimmers';

/** Someone in the file, to add as a new swimmer or to name as a saved one. */
export function PersonRow({
  entrant,
  first,
  onDone,
}: {
  entrant: Entrant;
  first: boolean;
  onDone: () => void;
}) {
  const [isAsking, setAsking] = useState(false);
  const add = useAddSwimmers(onDone);
  const { name, sex, swims } = entrant;
  const saved = (useSavedSwimmers().data ?? []).filter((swimmer) => swimmer.sex === (sex ?? swimmer.sex));
  const addAs = (chosen: 'F' | 'M') => add.mutate([{ entrant, sex: chosen }]);
  return (
    <>
      <ListRow
        first={first}
        title={name}
        subtitle={[describePerson(entrant), someSwims(swims)].filter(Boolean).join('\n')}
        trailing={
          <Button
            kind="secondary"
            label="Add"
            spokenLabel={`Add ${name}`}
            busy={add.isPending}
            onPress={() => (sex ? addAs(sex) : setAsking(true))}
          />
        }
      />
      {isAsking && (
        <Column gap="sm" style={styles.below}>
          <Text variant="small">The file does not say. Which events does {name} swim?</Text>
          <Row>
            <Button grow kind="secondary" label="Girls / Women" onPress={() => addAs('F')} />
            <Button grow kind="secondary" label="Boys / Men" onPress={() => addAs('M')} />
          </Row>
        </Column>
      )}
      {saved.length > 0 && (
        <Row style={styles.below}>
          <SelectChip
            label={`Which of your swimmers is ${name}?`}
            short="One of mine"
            value={undefined}
            options={saved.map((swimmer) => ({ value: swimmer.id, label: swimmer.name }))}
            onChange={(id: string) => void answerIsThis(id, entrant, true).then(onDone)}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ below: { paddingHorizontal: 14, paddingBottom: 10 } });
