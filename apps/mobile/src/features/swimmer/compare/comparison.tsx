import { compareBests } from '@swimtrack/core/comparison';
import { COURSES, type Course } from '@swimtrack/core/event';
import { seasonDates, seasonOf } from '@swimtrack/core/season';
import { useAtom } from 'jotai';
import Timer from 'lucide-react-native/icons/timer';
import { useMemo } from 'react';
import { preferenceAtom } from '@/sync/preference';
import type { SwimmerProfile } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { SelectChip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { CourseChip } from '@/parts/race-chips';
import { ComparisonTable } from './comparison-table';
import { EVENT_SETS } from './event-sets';

const PERIODS = [
  { value: 'ever', label: 'All time' },
  { value: 'season', label: 'This season' },
];

const filtersAtom = preferenceAtom<{ eventSet: string; period: string; course?: Course }>('compare-filters', {
  eventSet: EVENT_SETS[0].value,
  period: 'ever',
});

export function Comparison({ profiles }: { profiles: SwimmerProfile[] }) {
  const [filters, setFilters] = useAtom(filtersAtom);
  const today = useToday();
  const since = filters.period === 'season' ? seasonDates(seasonOf(today)).from : '';
  const allRows = useMemo(
    () => compareBests(profiles.map(({ swims }) => swims.filter(({ date }) => date >= since))),
    [profiles, since],
  );
  const course = filters.course ?? profiles.find(({ swims }) => swims.length > 0)?.swims[0]?.course ?? 'SCY';
  const eventSet = EVENT_SETS.find(({ value }) => value === filters.eventSet) ?? EVENT_SETS[0];
  const rows = allRows.filter((row) => row.course === course && eventSet.includes(row));
  return (
    <>
      <Row wrap>
        <SelectChip
          label="Events"
          value={eventSet.value}
          options={EVENT_SETS}
          onChange={(value) => setFilters({ ...filters, eventSet: value })}
        />
        <CourseChip
          value={course}
          among={COURSES}
          onChange={(value) => setFilters({ ...filters, course: value })}
        />
        <SelectChip
          label="Period"
          value={filters.period}
          options={PERIODS}
          onChange={(period) => setFilters({ ...filters, period })}
        />
      </Row>
      {rows.length > 0 ? (
        <ComparisonTable profiles={profiles} rows={rows} />
      ) : (
        <EmptyState
          icon={Timer}
          title="No times to compare"
          message="Try other events, another course or all time."
        />
      )}
    </>
  );
}
