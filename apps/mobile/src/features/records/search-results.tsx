import type { RecordMatch } from '@swimtrack/api/records';
import { scopeKey } from '@swimtrack/core/records/record';
import SearchX from 'lucide-react-native/icons/search-x';
import { Loaded } from '@/shell/loaded';
import { LongList } from '@/shell/long-list';
import { Tag } from '@/ui/badge';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { RuledRow } from '@/ui/ruled-row';
import { Time } from '@/parts/time';
import { Text } from '@/ui/text';
import { raceName } from '@/parts/race-name';
import { joinFacts } from '@/ui/wording';
import { useRecordSearch } from '@/resources/records';
import { Holders } from './holders';
import { openRecord } from './links';
import { groupName } from './wording';

function Standing({ current, listOutOfDate }: RecordMatch) {
  if (!current) return <Tag label="Former" />;
  return listOutOfDate ? (
    <Tag label="May be out of date" tone="warning" />
  ) : (
    <Tag label="Current" tone="accent" />
  );
}

function Match({ match, first }: { match: RecordMatch; first: boolean }) {
  return (
    <RuledRow first={first} onPress={() => openRecord(match)}>
      <Row>
        <Text variant="heading" grow>
          {raceName(match)}
        </Text>
        <Standing {...match} />
        <Time cs={match.timeCs} variant="heading" />
      </Row>
      <Text variant="small" tone="accent" bold>
        {joinFacts(match.listName, groupName(match))}
      </Text>
      <Holders marks={[match]} event={match.event} />
    </RuledRow>
  );
}

function tally(matches: RecordMatch[], hasMore: boolean): string {
  const current = matches.filter((match) => match.current).length;
  return hasMore
    ? `More than ${matches.length} records`
    : `${current} current and ${matches.length - current} former`;
}

const keyOf = (match: RecordMatch) => [scopeKey(match), match.timeCs, match.date, match.holder].join();
const renderRow = (match: RecordMatch, index: number) => <Match match={match} first={index === 0} />;

export function SearchResults({ text }: { text: string }) {
  const { hasMore, loadMore, ...search } = useRecordSearch(text);
  return (
    <Loaded from={search}>
      {(matches) =>
        matches[0] ? (
          <>
            <Text variant="small" tone="muted" role="status">
              {tally(matches, hasMore)}
            </Text>
            <LongList
              // A different answer starts at the top.
              key={keyOf(matches[0])}
              items={matches}
              keyOf={keyOf}
              renderRow={renderRow}
              onEndReached={hasMore ? loadMore : undefined}
              footer={hasMore ? <Button kind="quiet" label="Show more" onPress={loadMore} /> : undefined}
            />
          </>
        ) : (
          <EmptyState
            icon={SearchX}
            title="No records found"
            message='Try a surname, or words such as "100 free world record".'
          />
        )
      }
    </Loaded>
  );
}
