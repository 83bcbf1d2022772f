import { asSavedSwimmer, type PrivateSwimmer } from '@swimtrack/api/saved-swimmers';
import type { Swimmer } from '@swimtrack/api/swimmers';
import { yearOf } from '@swimtrack/core/calendar';
import { nameWords, startsWords } from '@swimtrack/core/names';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileUp from 'lucide-react-native/icons/file-up';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactNode } from 'react';
import { pickAndOpen } from '@/parts/files/open-file-button';
import { useHasRoomForSwimmer, useSaveSwimmer } from '@/parts/swimmers/data';
import { searchFacts } from '@/parts/swimmers/describe';
import { addTimesLink, pasteTimesLink, profileLink } from '@/parts/swimmers/links';
import { useSearch } from '@/parts/swimmers/search';
import { saveBirthday, savePrivateSwimmer } from '@/resources/own-times';
import { goBack } from '@/shell/screen';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { TextField } from '@/ui/field';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

const MOST_FOUND = 4;

function FindResults({ startName, onPick }: { startName: string; onPick: (swimmer: Swimmer) => void }) {
  const { typed, change, isActive, found } = useSearch(startName);
  const swimmers = (isActive && found.data?.items) || [];
  const outcome = found.error
    ? 'Searching needs a connection.'
    : !found.data
      ? 'Searching…'
      : swimmers.length === 0
        ? 'No results under that name on this server yet.'
        : swimmers.length > MOST_FOUND
          ? 'There are more. Type more of the name.'
          : 'Tap the one that is yours.';
  return (
    <>
      <TextField
        label="Search for their official results"
        placeholder="Swimmer’s name"
        autoCapitalize="words"
        maxLength={100}
        hint={isActive ? outcome : undefined}
        value={typed.q}
        onChangeText={(q) => change({ q })}
      />
      {swimmers.length > 0 && (
        <Card flush>
          {swimmers.slice(0, MOST_FOUND).map((swimmer, index) => (
            <ListRow
              key={swimmer.id}
              first={index === 0}
              title={swimmer.name}
              subtitle={searchFacts(swimmer)}
              onPress={() => onPick(swimmer)}
            />
          ))}
        </Card>
      )}
    </>
  );
}

/** The birthday typed in the first step, unless the search has led to someone else. */
function birthdayOf(found: Swimmer, { name, sex, birthday }: PrivateSwimmer): string | null {
  const isSame =
    birthday &&
    found.sex === sex &&
    (found.birthYear ?? yearOf(birthday)) === yearOf(birthday) &&
    startsWords(nameWords(name), nameWords(found.name));
  return isSame ? birthday : null;
}

interface BringTimesProps {
  /** Null when the first step was skipped. Nobody is saved until a way is chosen, as a search may find them. */
  details: PrivateSwimmer | null;
  startName: string;
  onLeave: () => void;
  children: ReactNode;
}

export function BringTimes({ details, startName, onLeave, children }: BringTimesProps) {
  const [id] = useState(() => randomUUID());
  const hasRoom = useHasRoomForSwimmer();
  const save = useSaveSwimmer();

  async function keepFound(found: Swimmer) {
    if (!(await save(found))) return;
    const birthday = details && birthdayOf(found, details);
    if (birthday) await saveBirthday(asSavedSwimmer(found, new Date().toISOString()), birthday);
    onLeave();
    router.replace(profileLink(found.id));
  }

  /** The profile goes beneath whatever comes next, so that every way ends on the season. */
  async function finish(then?: () => unknown) {
    if (details && !hasRoom()) return;
    if (details) await savePrivateSwimmer(id, details);
    onLeave();
    if (details) router.replace(profileLink(id));
    else goBack('/swimmers');
    then?.();
  }

  return (
    <>
      <FindResults startName={startName} onPick={keepFound} />
      <Text variant="small" bold>
        Or bring them yourself
      </Text>
      <Card flush>
        <ListRow
          first
          icon={FileUp}
          title="Open a results file"
          subtitle="The PDF, page or zip that a meet or club posted"
          onPress={() => finish(pickAndOpen)}
        />
        {details && (
          <>
            <ListRow
              icon={ClipboardPaste}
              title="Paste their times"
              subtitle="From a results site, a note or a spreadsheet"
              onPress={() => finish(() => router.push(pasteTimesLink(id)))}
            />
            <ListRow
              icon={Keyboard}
              title="Type a time"
              subtitle="Its cut shows as you type"
              onPress={() => finish(() => router.push(addTimesLink(id)))}
            />
          </>
        )}
      </Card>
      <Row spread>
        {children}
        <Button kind="quiet" label="Skip" onPress={() => finish()} />
      </Row>
    </>
  );
}
