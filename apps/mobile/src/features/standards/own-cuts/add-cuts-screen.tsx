import { countOf } from '@swimtrack/core/numbers';
import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { OpenFileButton } from '@/parts/files/open-file-button';
import { MeetPicker } from '@/parts/meets/meet-picker';
import { useOwnCuts } from '@/resources/own-standards';
import { useSelectedSwimmer } from '@/resources/swimmers';
import { Card } from '@/ui/card';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { useOpenTable } from '../table-choice';
import { CutsFrame } from './cuts-frame';
import { useOrigin } from './use-origin';

function SavedCuts() {
  const tables = (useOwnCuts().data ?? []).filter(({ times }) => times.length > 0);
  const openTable = useOpenTable();
  if (tables.length === 0) return null;
  return (
    <Section title="Your own cuts">
      <Card flush>
        {tables
          .sort((a, b) => a.name.localeCompare(b.name))
          .map(({ id, name, times }, index) => (
            <ListRow
              key={id}
              first={index === 0}
              title={name}
              subtitle={countOf(times.length, 'time')}
              onPress={() => openTable(id)}
            />
          ))}
      </Card>
    </Section>
  );
}

export function AddCutsScreen() {
  const params = useOrigin();
  const home = useSelectedSwimmer() ?? { lsc: null, zone: null };
  const [isCopying, setCopying] = useState(false);
  return (
    <CutsFrame title="Add your own cuts" subtitle="For any meet: LSC, high school or summer league">
      <Card>
        <Text variant="heading">Have the meet’s time standards?</Text>
        <Text tone="muted">
          Open the PDF from your LSC or club, a spreadsheet, or the meet’s event file. You check the times
          before anything is saved.
        </Text>
        <OpenFileButton params={{ ...params, want: 'cuts' }} />
      </Card>
      <Card flush>
        <ListRow
          first
          icon={ClipboardPaste}
          title="Paste a table"
          subtitle="From a web page or an email"
          onPress={() => router.push({ pathname: '/standards/paste', params })}
        />
        <ListRow
          icon={Keyboard}
          title="Type a few events"
          subtitle="Works with no signal"
          onPress={() => router.push({ pathname: '/standards/own', params })}
        />
        <ListRow
          icon={Copy}
          title="Copy a table and change it"
          subtitle="Such as last year’s cuts"
          onPress={() => setCopying(true)}
        />
      </Card>
      <SavedCuts />
      {isCopying && (
        <MeetPicker
          toCopy
          home={home}
          onPick={({ id }) => router.push({ pathname: '/standards/own', params: { ...params, copy: id } })}
          onClose={() => setCopying(false)}
        />
      )}
    </CutsFrame>
  );
}
