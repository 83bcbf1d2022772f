import { LegendList } from '@legendapp/list/react-native';
import type { RecordMatch } from '@swimtrack/api/records';
import { eventName } from '@swimtrack/core/event';
import { scopeKey } from '@swimtrack/core/records/record';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet } from 'react-native';
import { Loaded } from '@/shell/loaded';
import { Tag } from '@/ui/badge';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { Text, Time } from '@/ui/text';
import { space } from '@/ui/theme';
import { joinFacts } from '../swimmers/describe';
import { useRecordSearch } from './data';
import { Holders } from './holders';
import { openRecord } from './links';
import { groupName } from './wording';

function standingOf({ current, listOutOfDate }: RecordMatch) {
  if (!current) return { label: 'Former' };
  return listOutOfDate
    ? ({ label: 'May be out of date', tone: 'warning' } as const)
    : ({ label: 'Current', tone: 'accent' } as const);
}

function Match({ match }: { match: RecordMatch }) {
  return (
    <Card onPress={() => openRecord(match)} style={styles.match} testID="record-match">
      <Row>
        <Text variant="heading" grow>
          {eventName(match.event)} {match.course}
        </Text>
        <Tag {...standingOf(match)} />
        <Time cs={match.timeCs} variant="heading" />
      </Row>
      <Text variant="small" tone="accent" bold>
        {joinFacts(match.listName, groupName(match))}
      </Text>
      <Holders marks={[match]} event={match.event} />
    </Card>
  );
}

function Matches({ matches }: { matches: RecordMatch[] }) {
  if (matches.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title="No records found"
        message='Try a surname, or an event such as "100 free".'
      />
    );
  }
  const current = matches.filter((match) => match.current).length;
  return (
    <>
      <Text variant="small" tone="muted" role="status">
        {current} current and {matches.length - current} former
      </Text>
      <LegendList
        data={matches}
        keyExtractor={(match) => [scopeKey(match), match.timeCs, match.date, match.holder].join()}
        renderItem={({ item }) => <Match match={item} />}
        estimatedItemSize={120}
        recycleItems
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={styles.list}
      />
    </>
  );
}

export function SearchResults({ text }: { text: string }) {
  const search = useRecordSearch(text);
  // Each answer starts at the top of a list of its own.
  return <Loaded from={search}>{(matches) => <Matches key={matches.length} matches={matches} />}</Loaded>;
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  match: { gap: 2, marginBottom: space.sm },
});
