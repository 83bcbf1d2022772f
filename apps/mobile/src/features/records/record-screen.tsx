import { standingMarks, type SwimRecord } from '@swimtrack/core/records/record';
import { router, useLocalSearchParams } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { Loaded } from '@/shell/loaded';
import { Screen } from '@/shell/screen';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Column, Grid } from '@/ui/layout';
import { Time } from '@/parts/time';
import { Text } from '@/ui/text';
import { raceName } from '@/parts/race-name';
import { joinFacts } from '@/ui/wording';
import { ChaseCard } from './chase-card';
import { useChaser } from './chaser';
import { useRecordList, type FullRecordList } from '@/resources/records';
import { useRecordFilters } from './filters';
import { recordParams } from './links';
import { ListWarning, SourceNote } from './list-status';
import { Progression } from './progression';
import { asOfText, groupName, holderLines } from './wording';

function Headline({ record }: { record: SwimRecord }) {
  return (
    <Card tone="accent">
      <Time cs={record.timeCs} variant="hero" tone="onAccent" style={{ textAlign: 'left' }} />
      {holderLines(standingMarks(record), record.event).map(({ key, holder, origin, meet }) => (
        <Column key={key} gap="none">
          {holder && (
            <Text variant="heading" tone="onAccent">
              {holder}
            </Text>
          )}
          <Text variant="small" tone="onAccent">
            {joinFacts(origin, meet)}
          </Text>
        </Column>
      ))}
    </Card>
  );
}

function RecordDetail({ record, list }: { record: SwimRecord; list: FullRecordList }) {
  const best = useChaser()?.bestAgainst(record, list);
  const [, choose] = useRecordFilters();
  const { event, course, sex } = record;
  const compare = () => {
    choose({ event, course, sex: sex ?? undefined, comparedIds: undefined, firstComparedId: list.id });
    router.push({ pathname: '/records', params: { view: 'compare' } });
  };
  return (
    <>
      <ListWarning list={list} />
      <Grid>
        <Column>
          <Headline record={record} />
          {best && <ChaseCard record={record} best={best} />}
          {sex && <Button kind="secondary" label="Compare with other lists" onPress={compare} />}
        </Column>
        <Column>
          <Progression record={record} asOf={list.asOf} />
        </Column>
      </Grid>
      <SourceNote
        publisher={list.publisher}
        note={[`${asOfText(list)}.`, list.note].filter(Boolean).join(' ')}
      />
    </>
  );
}

export function RecordScreen() {
  const link = useLocalSearchParams<ReturnType<typeof recordParams>>();
  const list = useRecordList(link.listId);
  // A link may leave out whatever the list has only one of.
  const record = list.data?.records.find((candidate) => {
    const own = recordParams(candidate);
    return (['event', 'course', 'sex', 'ages'] as const).every(
      (name) => (link[name] ?? own[name]) === own[name],
    );
  });
  return (
    <Screen
      title={record ? raceName(record) : 'Record'}
      subtitle={joinFacts(record && groupName(record), list.data?.name)}
      back={{ pathname: '/records/[listId]', params: { listId: link.listId } }}
    >
      <Loaded from={list}>
        {(loaded) =>
          record ? (
            <RecordDetail record={record} list={loaded} />
          ) : (
            <EmptyState icon={Trophy} title="No such record" message="Go back to see what this list holds." />
          )
        }
      </Loaded>
    </Screen>
  );
}
