import type { SavedSwimmer } from '@swimtrack/api/saved-swimmers';
import { slugOf } from '@swimtrack/core/names';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSeasonSources } from '@/resources/season';
import { OpenFileButton, pickAndOpen } from '@/parts/files/open-file-button';
import { OpenedFilesLink } from '@/parts/files/opened-files-link';
import { deleteSwimmer, useHasRoomForSwimmer } from '@/parts/swimmers/data';
import { newSwimmerLink } from '@/parts/swimmers/links';
import { usePullToRefresh } from '@/shell/scroller';
import { Button, IconButton } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { space } from '@/ui/theme';
import { SwimmerCard } from './swimmer-card';

interface SavedListProps {
  saved: SavedSwimmer[];
  selectedId: string | undefined;
  onOpen: (swimmer: SavedSwimmer) => void;
}

/** Not by `localeCompare`, whose first use is a twentieth of a launch. */
const inNameOrder = (saved: SavedSwimmer[]) =>
  saved
    .map((swimmer) => ({ swimmer, key: slugOf(swimmer.name) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ swimmer }) => swimmer);

export const SavedList = memo(function SavedList({ saved, selectedId, onOpen }: SavedListProps) {
  const sources = useSeasonSources().data;
  const pullToRefresh = usePullToRefresh();
  const hasRoom = useHasRoomForSwimmer();
  const [isEditing, setEditing] = useState(false);
  const byName = useMemo(() => inNameOrder(saved), [saved]);
  const rowState = useMemo(() => ({ sources, selectedId, isEditing }), [sources, selectedId, isEditing]);
  const addByHand = () => hasRoom() && router.push(newSwimmerLink());

  if (saved.length === 0) {
    return (
      <EmptyState
        icon={Search}
        title="Search for a swimmer to save"
        message="Or open the results that a meet posted, as a PDF, page or zip, and pick your swimmer from them."
      >
        <OpenFileButton />
        <Button kind="secondary" label="Add a swimmer yourself" onPress={addByHand} />
        <Button kind="quiet" label="I coach a team" onPress={() => router.push('/swimmers/coach')} />
      </EmptyState>
    );
  }

  const shortcuts = (
    <Row wrap gap="xs" style={styles.row}>
      <Chip label="Open a file" onPress={() => pickAndOpen()} />
      <Chip label="Add" spokenLabel="Add a swimmer" onPress={addByHand} />
      <Chip label="Compare" onPress={() => router.push('/swimmers/compare')} />
      <Chip label="Coach" onPress={() => router.push('/swimmers/coach')} />
      <Chip
        label="Edit"
        spokenLabel="Edit the list"
        selected={isEditing}
        onPress={() => setEditing(!isEditing)}
      />
    </Row>
  );
  return (
    // Not LegendList, which would be an eighth of the web's first download.
    <FlatList
      {...pullToRefresh}
      testID="saved-swimmers"
      keyboardShouldPersistTaps="handled"
      data={byName}
      extraData={rowState}
      keyExtractor={({ id }) => id}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={5}
      ListHeaderComponent={shortcuts}
      ListFooterComponent={<OpenedFilesLink saved={saved} />}
      style={styles.list}
      renderItem={({ item: swimmer }) => (
        <Row gap="xs" style={styles.row}>
          <SwimmerCard
            swimmer={swimmer}
            sources={sources}
            isSelected={swimmer.id === selectedId}
            onOpen={onOpen}
          />
          {isEditing && (
            <IconButton
              icon={Trash}
              tone="danger"
              label={`Delete ${swimmer.name}`}
              onPress={() => deleteSwimmer(swimmer)}
            />
          )}
        </Row>
      )}
    />
  );
});

const styles = StyleSheet.create({ list: { flex: 1 }, row: { paddingBottom: space.md } });
