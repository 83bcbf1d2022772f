import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { Keyboard } from 'react-native';
import { Loaded } from '@/shell/loaded';
import { Screen } from '@/shell/screen';
import { Scroller } from '@/shell/scroller';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { SearchField } from '@/ui/search-field';
import { Segmented } from '@/ui/segmented';
import { CompareView } from './compare-view';
import { useRecordLists } from '@/resources/records';
import { ListCatalogue } from './list-catalogue';
import { NcaaView } from './ncaa-view';
import { SearchResults } from './search-results';

const VIEWS = [
  { value: 'lists', label: 'Lists', Content: ListCatalogue },
  { value: 'compare', label: 'Compare', Content: CompareView },
  { value: 'ncaa', label: 'NCAA', Content: NcaaView },
] as const;

const SHORTEST_SEARCH = 2;

function Browse({ view }: { view: string | undefined }) {
  const { value, Content } = VIEWS.find((each) => each.value === view) ?? VIEWS[0];
  return (
    <>
      <Segmented
        label="View"
        value={value}
        options={VIEWS}
        onChange={(next) => router.setParams({ view: next })}
      />
      <Scroller key={value}>
        <Loaded from={useRecordLists()}>{(lists) => <Content lists={lists} />}</Loaded>
      </Scroller>
    </>
  );
}

export function RecordsScreen() {
  const { view, q } = useLocalSearchParams<{ view?: string; q?: string | string[] }>();
  const [text, setText] = useState(String(q ?? ''));
  const searched = useDeferredValue(text.trim());
  return (
    <Screen title="Records" scroll={false}>
      <Row>
        <SearchField
          grow
          label="Search records"
          placeholder="Search a holder or an event"
          inputMode="search"
          autoCapitalize="none"
          value={text}
          onChangeText={setText}
        />
        {text !== '' && (
          <Button
            kind="quiet"
            label="Done"
            onPress={() => {
              setText('');
              Keyboard.dismiss();
            }}
          />
        )}
      </Row>
      {searched.length >= SHORTEST_SEARCH ? <SearchResults text={searched} /> : <Browse view={view} />}
    </Screen>
  );
}
