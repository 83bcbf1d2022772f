import type { TeamRecord } from '@swimtrack/api/teams';
import { parseBand } from '@swimtrack/core/age-group';
import { formatDate } from '@swimtrack/core/calendar';
import { COURSES, eventName, type Course } from '@swimtrack/core/event';
import { AGE_GROUP_NAMES } from '@swimtrack/core/ranking';
import { SEXES, type Sex } from '@swimtrack/core/sex';
import { router } from 'expo-router';
import { useAtom } from 'jotai';
import Trophy from 'lucide-react-native/icons/trophy';
import { preferenceAtom } from '@/sync/preference';
import { useSelectedSwimmer } from '@/resources/swimmers';
import { profileLink } from '@/parts/swimmers/links';
import { Loaded } from '@/shell/loaded';
import { LongList } from '@/shell/long-list';
import { Tag } from '@/ui/badge';
import { plainChoices, SelectChip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { CourseChip, SexChip } from '@/parts/race-chips';
import { Time } from '@/parts/time';
import { Text } from '@/ui/text';
import { joinFacts } from '@/ui/wording';
import { useTeamRecords } from '@/resources/teams';

const filtersAtom = preferenceAtom<{ sex?: Sex; ageGroup?: string; course?: Course }>(
  'team-record-filters',
  {},
);

/** The first choice that has records, so that the list never opens empty. */
function narrow<Name extends 'sex' | 'ageGroup' | 'course'>(
  records: TeamRecord[],
  name: Name,
  choices: readonly (TeamRecord[Name] | null | undefined)[],
) {
  const isOffered = (value: unknown) => records.some((record) => record[name] === value);
  const value = choices.find(isOffered) ?? undefined;
  return { value, isOffered, records: records.filter((record) => record[name] === value) };
}

function RecordList({ all }: { all: TeamRecord[] }) {
  const [filters, setFilters] = useAtom(filtersAtom);
  const swimmer = useSelectedSwimmer();
  const ageGroups = [...AGE_GROUP_NAMES, 'Open'];
  const sex = narrow(all, 'sex', [filters.sex, swimmer?.sex, ...SEXES]);
  const ageGroup = narrow(sex.records, 'ageGroup', [filters.ageGroup, swimmer?.ageGroup, 'Open']);
  const course = narrow(ageGroup.records, 'course', [filters.course, ...COURSES]);
  const ageMax = parseBand(ageGroup.value ?? '')?.ageMax ?? null;
  const rows = course.records.flatMap(({ event, holders }) =>
    holders.map((holder) => ({ ...holder, event, isTied: holders.length > 1 })),
  );

  return (
    <>
      <Row wrap>
        <SexChip
          value={sex.value}
          among={SEXES.filter(sex.isOffered)}
          age={ageMax}
          onChange={(value) => setFilters({ ...filters, sex: value })}
        />
        <SelectChip
          label="Age group"
          value={ageGroup.value}
          options={plainChoices(ageGroups.filter(ageGroup.isOffered))}
          onChange={(value) => setFilters({ ...filters, ageGroup: value })}
        />
        <CourseChip
          value={course.value}
          among={COURSES.filter(course.isOffered)}
          onChange={(value) => setFilters({ ...filters, course: value })}
        />
      </Row>
      <LongList
        items={rows}
        keyOf={({ event, swimmerId }) => `${event} ${swimmerId}`}
        renderRow={(row, index) => (
          <ListRow
            testID="team-record"
            first={index === 0}
            title={eventName(row.event)}
            subtitle={joinFacts(
              row.age === null ? row.name : `${row.name}, ${row.age}`,
              formatDate(row.date),
            )}
            trailing={
              <Column gap="xs" style={{ alignItems: 'flex-end' }}>
                <Time variant="heading" cs={row.timeCs} />
                {row.isTied && <Tag label="Tied" />}
              </Column>
            }
            onPress={() => router.push(profileLink(row.swimmerId))}
          />
        )}
        footer={
          <Text variant="small" tone="muted">
            The fastest swims for this team among the results on this server. The club’s own record board may
            go back further.
          </Text>
        }
      />
    </>
  );
}

export function TeamRecords({ teamId }: { teamId: string }) {
  return (
    <Loaded from={useTeamRecords(teamId)}>
      {(all) =>
        all.length > 0 ? (
          <RecordList all={all} />
        ) : (
          <EmptyState
            icon={Trophy}
            title="No records yet"
            message="They appear once a meet of this team is imported."
          />
        )
      }
    </Loaded>
  );
}
