import { eventName } from '@swimtrack/core/event';
import type { Publication, StandardSet } from '@swimtrack/core/standards/publication';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { SwimmerProfile } from '@/resources/swimmers';
import { SourceNote, WindowNote } from '@/parts/cuts/source-note';
import { Scroller } from '@/shell/scroller';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { EventDetail, eventCutsOf } from './event-detail';
import { TableActions } from './own-cuts/table-actions';
import { MultiCheckLink } from './saved-sets';
import { StandardsTable } from './standards-table';

interface TableViewProps {
  publication: Publication;
  set: StandardSet;
  profile: SwimmerProfile | undefined;
}

/** A table with its source. An event opens on a screen of its own, or beside the table where there is room. */
export function TableView({ publication, set, profile }: TableViewProps) {
  const isWide = useIsWide();
  const [chosen, choose] = useState('');
  const open = (event: string) =>
    router.push({
      pathname: '/standards/event',
      params: { publicationId: publication.id, setId: set.id, event },
    });
  const detail = isWide
    ? (eventCutsOf(publication, set, chosen) ?? eventCutsOf(publication, set, set.times[0]?.event ?? ''))
    : undefined;
  const table = (
    <>
      <StandardsTable
        publication={publication}
        set={set}
        profile={profile}
        openEvent={detail?.event}
        onOpen={isWide ? choose : open}
      />
      <WindowNote publication={publication} />
      <SourceNote publication={publication} />
      <TableActions publication={publication} />
      <MultiCheckLink />
    </>
  );
  if (!isWide) return table;

  return (
    <Row grow gap="lg" style={styles.panes}>
      <Scroller style={styles.table}>{table}</Scroller>
      {detail && (
        <Scroller style={styles.detail}>
          <Text variant="figure" role="heading" aria-level={2}>
            {eventName(detail.event)}
          </Text>
          <EventDetail table={detail} />
        </Scroller>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  panes: { alignItems: 'stretch' },
  table: { flex: 1 },
  detail: { flexGrow: 0, width: 300 },
});
