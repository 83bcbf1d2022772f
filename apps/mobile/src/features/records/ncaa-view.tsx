import type { RecordList } from '@swimtrack/api/records';
import { compareEvents, pairedEvent } from '@swimtrack/core/event';
import { SEXES } from '@swimtrack/core/sex';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { allOf } from '@/sync/loadable';
import { Loaded } from '@/shell/loaded';
import { SelectChip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Column, Grid, Row } from '@/ui/layout';
import { EventChip, SexChip } from '@/parts/race-chips';
import { useChaser } from './chaser';
import { usePerformerLists, useRecordList } from '@/resources/records';
import { distinct, pick, useRecordFilters } from './filters';
import { Progression } from './progression';
import { RecordCard } from './record-card';
import { TopPerformers } from './top-performers';
import { asOfText } from './wording';

function NcaaEvent({ listId }: { listId: string }) {
  const [filters, choose] = useRecordFilters();
  const chaser = useChaser();
  return (
    <Loaded from={allOf({ list: useRecordList(listId), seasons: usePerformerLists() })}>
      {({ list, seasons }) => {
        const sex = filters.sex === 'M' ? 'M' : 'F';
        const records = list.records.filter((record) => record.sex === sex);
        const events = distinct(records.map((record) => record.event)).sort(compareEvents);
        const event = pick(events, filters.event && pairedEvent(filters.event, 'SCY'), '100 FR');
        const record = records.find((candidate) => candidate.event === event);
        const season = seasons.find(({ id }) => id === filters.performerListId) ?? seasons[0];
        return (
          <>
            <Row wrap>
              <EventChip value={event} among={events} onChange={(value) => choose({ event: value })} />
              <SexChip value={sex} among={SEXES} onChange={(value) => choose({ sex: value })} />
              <SelectChip
                label="Season"
                value={season?.id}
                options={seasons.map(({ id, name, season: label }) => ({ value: id, label, detail: name }))}
                onChange={(value) => choose({ performerListId: value })}
              />
            </Row>
            {record && (
              <RecordCard
                title={list.shortName ? `${list.shortName} record` : list.name}
                footnote={asOfText(list)}
                record={record}
                best={chaser?.bestAgainst(record, list)}
              />
            )}
            <Grid>
              {season && event && <TopPerformers list={season} sex={sex} event={event} />}
              <Column>{record && <Progression record={record} asOf={list.asOf} />}</Column>
            </Grid>
          </>
        );
      }}
    </Loaded>
  );
}

/** Top performers are Division I's, so its records go with them. */
const DIVISION_ONE = 'ncaa-d1-scy';

export function NcaaView({ lists }: { lists: RecordList[] }) {
  if (lists.some(({ id }) => id === DIVISION_ONE)) return <NcaaEvent listId={DIVISION_ONE} />;
  return <EmptyState icon={GraduationCap} title="No NCAA records on this server" />;
}
