import type { RecordList } from '@swimtrack/api/records';
import { compareEvents, COURSES, eventName, pairedEvent } from '@swimtrack/core/event';
import { EVENT_SEXES } from '@swimtrack/core/sex';
import Scale from 'lucide-react-native/icons/scale';
import { SwimmerChip } from '@/parts/swimmers/swimmer-chip';
import { Loaded } from '@/shell/loaded';
import { Chip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { CourseChip, EventChip, SexChip } from '@/parts/race-chips';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { Comparison } from './comparison';
import { useSeveralRecordLists } from '@/resources/records';
import { distinct, pick, useRecordFilters } from './filters';

const FEWEST_LISTS = 2;
const MOST_LISTS = 4;

/** Only lists of one course are offered, and only records of one sex drawn, so that like meets like. */
export function CompareView({ lists }: { lists: RecordList[] }) {
  const [filters, choose] = useRecordFilters();
  const course = filters.course ?? 'LCM';
  const sex = filters.sex ?? 'F';

  const offered = lists.filter((list) => list.courses.includes(course));
  const offeredIds = offered.map(({ id }) => id);
  const suggestedIds = distinct([
    ...offeredIds.filter((id) => id === filters.firstComparedId),
    ...[...offered].sort((a, b) => Number(a.outOfDate) - Number(b.outOfDate)).map(({ id }) => id),
  ]).slice(0, MOST_LISTS);
  const chosenIds = filters.comparedIds?.filter((id) => offeredIds.includes(id)) ?? suggestedIds;
  const chosen = useSeveralRecordLists(chosenIds);

  const candidates = (chosen.data ?? []).flatMap((list) =>
    list.records
      .filter((record) => record.course === course && record.sex === sex)
      .map((record) => ({ list, record })),
  );
  const events = distinct(candidates.map(({ record }) => record.event)).sort(compareEvents);
  const event = pick(events, filters.event && pairedEvent(filters.event, course), '100 FR');
  const contenders = candidates.filter(({ record }) => record.event === event);
  const lacking =
    chosen.data?.filter((list) => !contenders.some((contender) => contender.list === list)) ?? [];

  function toggle(id: string) {
    const comparedIds = chosenIds.includes(id)
      ? chosenIds.filter((other) => other !== id)
      : [...chosenIds, id];
    if (comparedIds.length > MOST_LISTS) toast(`Compare up to ${MOST_LISTS} lists. Take one off first.`);
    else choose({ comparedIds, course });
  }

  return (
    <>
      <Row wrap>
        <EventChip value={event} among={events} onChange={(value) => choose({ event: value })} />
        <SexChip value={sex} among={EVENT_SEXES} onChange={(value) => choose({ sex: value })} />
        <CourseChip
          value={course}
          among={COURSES}
          onChange={(value) => choose({ course: value, comparedIds: undefined })}
        />
        <SwimmerChip />
      </Row>
      <Text variant="small" tone="muted">
        {course} lists: pick {FEWEST_LISTS} to {MOST_LISTS}
      </Text>
      <Row wrap>
        {offered.map(({ id, name, shortName }) => (
          <Chip
            key={id}
            label={shortName ?? name}
            selected={chosenIds.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
      </Row>
      {chosenIds.length < FEWEST_LISTS ? (
        <EmptyState icon={Scale} title={`Pick at least ${FEWEST_LISTS} lists`} />
      ) : (
        <Loaded from={chosen}>
          {() => (
            <>
              {lacking.length > 0 && (
                <Notice tone="muted">
                  No such {event ? eventName(event) : ''} record in{' '}
                  {lacking.map(({ name }) => name).join(', ')}.
                </Notice>
              )}
              <Comparison contenders={contenders} />
            </>
          )}
        </Loaded>
      )}
    </>
  );
}
