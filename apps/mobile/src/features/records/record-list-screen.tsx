import { bandName, compareBands } from '@swimtrack/core/age-group';
import { eventName } from '@swimtrack/core/event';
import { scopeKey } from '@swimtrack/core/records/record';
import { bandApplies } from '@swimtrack/core/standards/cuts';
import { useLocalSearchParams } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { SwimmerChip } from '@/parts/swimmers/swimmer-chip';
import { Loaded } from '@/shell/loaded';
import { Screen } from '@/shell/screen';
import { plainChoices, SelectChip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Grid, Row } from '@/ui/layout';
import { CourseChip, SexChip } from '@/parts/race-chips';
import { joinFacts } from '@/ui/wording';
import { useChaser } from './chaser';
import { useRecordList, type FullRecordList } from '@/resources/records';
import { distinct, pick, useRecordFilters } from './filters';
import { ListWarning, SourceNote } from './list-status';
import { RecordCard } from './record-card';
import { asOfText } from './wording';

function RecordsByEvent({ list }: { list: FullRecordList }) {
  const [filters, choose] = useRecordFilters();
  const chaser = useChaser();

  const course = pick(list.courses, filters.course);
  const inCourse = list.records.filter((record) => record.course === course);
  const sexes = distinct(inCourse.flatMap((record) => record.sex ?? []));
  const sex = pick(sexes, filters.sex);
  const ofSex = inCourse.filter((record) => (record.sex ?? sex) === sex).sort(compareBands);
  const bands = distinct(ofSex.map(bandName));
  const ownBand = chaser && ofSex.find((record) => bandApplies(record, chaser.age));
  const ages = pick(bands, filters.ages, ownBand && bandName(ownBand));
  const records = ofSex.filter((record) => bandName(record) === ages);

  return (
    <>
      <Row wrap>
        {sex && (
          <SexChip
            value={sex}
            among={sexes}
            age={records[0]?.ageMax}
            onChange={(value) => choose({ sex: value })}
          />
        )}
        {(bands.length > 1 || ages !== 'Open') && (
          <SelectChip
            label="Age group"
            value={ages}
            options={plainChoices(bands)}
            onChange={(value) => choose({ ages: value })}
          />
        )}
        {list.courses.length > 1 && (
          <CourseChip value={course} among={list.courses} onChange={(value) => choose({ course: value })} />
        )}
        <SwimmerChip />
      </Row>
      <ListWarning list={list} />
      <Grid>
        {records.map((record) => (
          <RecordCard
            key={scopeKey(record)}
            title={eventName(record.event)}
            record={record}
            best={chaser?.bestAgainst(record, list)}
          />
        ))}
      </Grid>
      <SourceNote {...list} />
    </>
  );
}

export function RecordListScreen() {
  const list = useRecordList(useLocalSearchParams<{ listId: string }>().listId);
  return (
    <Screen
      title={list.data?.name ?? 'Records'}
      subtitle={list.data && joinFacts(asOfText(list.data), ...list.data.courses)}
      back="/records"
    >
      <Loaded from={list}>
        {(loaded) =>
          loaded.records.length > 0 ? (
            <RecordsByEvent list={loaded} />
          ) : (
            <EmptyState
              icon={Trophy}
              title="No records yet"
              message="They appear here once they are imported."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
