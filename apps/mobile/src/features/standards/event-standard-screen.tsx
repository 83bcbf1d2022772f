import { EVENT_PATTERN, eventName } from '@swimtrack/core/event';
import { editionName, tableName } from '@swimtrack/core/standards/names';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { usePublication } from '@/resources/standards';
import { SourceNote, WindowNote } from '@/parts/cuts/source-note';
import { Loaded } from '@/shell/loaded';
import { Screen } from '@/shell/screen';
import { EmptyState } from '@/ui/empty-state';
import { EventDetail, eventCutsOf } from './event-detail';
import { SaveStar } from './saved-sets';

export function EventStandardScreen() {
  const {
    publicationId = '',
    setId,
    event = '',
  } = useLocalSearchParams<Partial<Record<'publicationId' | 'setId' | 'event', string>>>();
  const loaded = usePublication(publicationId);

  const publication = loaded.data;
  const set = publication?.sets.find(({ id }) => id === setId);
  const table = publication && set && eventCutsOf(publication, set, event);
  return (
    <Screen
      title={EVENT_PATTERN.test(event) ? eventName(event) : 'Standard'}
      subtitle={table && `${tableName(table.set)} · ${editionName(table.publication)}`}
      actions={table && <SaveStar publication={table.publication} set={table.set} />}
      back="/standards"
      narrow
    >
      <Loaded from={loaded}>
        {() =>
          table ? (
            <>
              <EventDetail table={table} />
              <WindowNote publication={table.publication} />
              <SourceNote publication={table.publication} />
            </>
          ) : (
            <EmptyState icon={SearchX} title="No such standard" message="Go back and choose another table." />
          )
        }
      </Loaded>
    </Screen>
  );
}
