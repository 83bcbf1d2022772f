import type { FileEntry } from '@swimtrack/api/file-rows';
import { groupsOf } from '@swimtrack/core/groups';
import { nameWords, startsWords } from '@swimtrack/core/names';
import { writtenAs } from '@swimtrack/core/own-times/who-is-who';
import { SEXES, sexName, type Sex } from '@swimtrack/core/sex';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { describePerson } from '@/parts/files/is-this';
import { newSwimmerFrom } from '@/parts/files/people';
import { useHasRoomForSwimmer } from '@/parts/swimmers/data';
import { answerIsThis } from '@/resources/name-answers';
import { savePrivateSwimmer } from '@/resources/own-times';
import { useSavedSwimmers } from '@/resources/swimmers';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { SearchField } from '@/ui/search-field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

export type NamedEntry = FileEntry & { name: string };

const MOST_SHOWN = 8;

interface FindSwimmerProps {
  entries: readonly NamedEntry[];
  ageDate: string;
  onClose: () => void;
}

/** Finds a name in a sheet, and ties it to a saved swimmer or a new one. */
export function FindSwimmerSheet({ entries, ageDate, onClose }: FindSwimmerProps) {
  const saved = useSavedSwimmers().data ?? [];
  const hasRoom = useHasRoomForSwimmer();
  const [search, setSearch] = useState('');
  const [person, setPerson] = useState<NamedEntry>();
  const typed = nameWords(search);
  const matching = typed.length > 0 ? entries.filter(({ name }) => startsWords(typed, nameWords(name))) : [];
  // A mixed event or a relay may leave out the sex or age that another row gives.
  const people = groupsOf(matching, writtenAs).map(
    (rows) => rows.find(({ sex, age }) => sex && age) ?? rows[0],
  );

  async function add(picked: NamedEntry, sex: Sex) {
    onClose();
    if (!hasRoom()) return;
    const id = randomUUID();
    await savePrivateSwimmer(id, newSwimmerFrom(picked, sex, ageDate));
    await answerIsThis(id, picked, true);
  }

  if (person)
    return (
      <Sheet title={`Who is ${person.name}?`} onClose={onClose}>
        {(person.sex ? [person.sex] : SEXES).map((sex) => (
          <Button
            key={sex}
            label={person.sex ? 'Add as a new swimmer' : `Add as a new swimmer (${sexName(sex, person.age)})`}
            onPress={() => add(person, sex)}
          />
        ))}
        <Card flush>
          {saved
            .filter(({ sex }) => sex === (person.sex ?? sex))
            .map(({ id, name }, index) => (
              <ListRow
                key={id}
                first={index === 0}
                title={`This is ${name}`}
                onPress={() => answerIsThis(id, person, true).then(onClose)}
              />
            ))}
        </Card>
      </Sheet>
    );
  return (
    <Sheet title="Find a swimmer" onClose={onClose}>
      <SearchField
        label="Name in the sheet"
        placeholder="First or last name"
        autoFocus
        value={search}
        onChangeText={setSearch}
      />
      {typed.length > 0 && people.length === 0 && (
        <Text tone="muted">Nobody has that name. Try fewer letters.</Text>
      )}
      <Card flush>
        {people.slice(0, MOST_SHOWN).map((each, index) => (
          <ListRow
            key={writtenAs(each)}
            first={index === 0}
            title={each.name}
            subtitle={describePerson(each)}
            onPress={() => setPerson(each)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
