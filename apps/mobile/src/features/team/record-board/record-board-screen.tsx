import { bandName } from '@swimtrack/core/age-group';
import { formatDate } from '@swimtrack/core/calendar';
import { contendersFor, type BoardRecord } from '@swimtrack/core/club/record-board';
import { COURSES, eventName, type Course } from '@swimtrack/core/event';
import { EVENT_SEXES, sexName, type EventSex } from '@swimtrack/core/sex';
import { router } from 'expo-router';
import { useAtom } from 'jotai';
import Trophy from 'lucide-react-native/icons/trophy';
import { OpenFileButton } from '@/parts/files/open-file-button';
import { CourseChip, SexChip } from '@/parts/race-chips';
import { progressionLink } from '@/parts/swimmers/links';
import { Time } from '@/parts/time';
import { PremiumOnly } from '@/shell/gates';
import { Loaded } from '@/shell/loaded';
import { Screen } from '@/shell/screen';
import { preferenceAtom } from '@/sync/preference';
import { useToday } from '@/sync/today';
import { Tag } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Chip, plainChoices, SelectChip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Grid, Row, Section } from '@/ui/layout';
import { RuledRow } from '@/ui/ruled-row';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { joinFacts } from '@/ui/wording';
import { boardOf, SwumForChip, useClubSources, type ClubSources } from '../club/board-sources';
import { Toolbar } from '../club/toolbar';
import { wallPages } from './wall-pages';
import { closeLine, isTypedMark } from './wording';

const filtersAtom = preferenceAtom<{ course?: Course; band?: string; sex?: EventSex }>(
  'record-board-filters',
  {},
);

const openOlder = () => router.push('/swimmers/older-records');

/** The choices that have records, and of them the remembered one, so that the board never opens empty. */
function narrow<Value>(
  records: BoardRecord[],
  valueOf: (record: BoardRecord) => Value,
  order: readonly Value[],
  wanted?: Value,
) {
  const among = [...new Set(order)].filter((choice) => records.some((record) => valueOf(record) === choice));
  const value = among.find((choice) => choice === wanted) ?? among[0];
  return { among, value, records: records.filter((record) => valueOf(record) === value) };
}

function RecordRow({
  record,
  sources,
  first,
}: {
  record: BoardRecord;
  sources: ClubSources;
  first: boolean;
}) {
  const contenders = contendersFor(record, sources.swimmers, useToday());
  const swum = record.holders.find(({ swim }) => swim);
  return (
    <RuledRow
      first={first}
      onPress={swum ? () => router.push(progressionLink(swum.holderId, record)) : openOlder}
    >
      <Row>
        <Text bold grow>
          {eventName(record.event)}
        </Text>
        {record.holders.length > 1 && <Tag label="Tied" />}
        <Time variant="heading" cs={record.timeCs} />
      </Row>
      {record.holders.map((mark) => (
        <Text key={mark.holderId} variant="small" tone="muted">
          {joinFacts(mark.holder, mark.date && formatDate(mark.date), isTypedMark(mark) && 'typed in')}
        </Text>
      ))}
      {contenders.length > 0 && (
        <Text variant="small" tone="accent">
          {closeLine(contenders)}
        </Text>
      )}
    </RuledRow>
  );
}

function Board({ sources }: { sources: ClubSources }) {
  const today = useToday();
  const isWide = useIsWide();
  const [filters, setFilters] = useAtom(filtersAtom);
  const all = boardOf(sources);
  const bandOf = ({ band }: BoardRecord) => bandName(band);
  const course = narrow(all, (record) => record.course, COURSES, filters.course);
  const band = narrow(course.records, bandOf, course.records.map(bandOf), filters.band);
  const sex = narrow(band.records, (record) => record.sex, EVENT_SEXES, filters.sex);
  const ageMax = band.records[0]?.band.ageMax ?? null;
  const club = sources.clubName ?? 'Club records';

  if (all.length === 0) {
    return (
      <EmptyState
        icon={Trophy}
        title="No records yet"
        message="They come from your swimmers’ times, and from a sheet of the club’s older records."
      >
        <OpenFileButton label="Open results" />
        <Button kind="secondary" label="Add older records" onPress={openOlder} />
      </EmptyState>
    );
  }
  const pdf = {
    label: `Print the ${course.value} board`,
    title: `${club} - ${course.value} records`,
    pages: () => wallPages(club, course.records, today),
  };
  return (
    <>
      <Toolbar pdf={pdf}>
        {!isWide && (
          <SexChip {...sex} age={ageMax} onChange={(value) => setFilters({ ...filters, sex: value })} />
        )}
        <SelectChip
          label="Age group"
          value={band.value}
          options={plainChoices(band.among)}
          onChange={(value) => setFilters({ ...filters, band: value })}
        />
        <CourseChip {...course} onChange={(value) => setFilters({ ...filters, course: value })} />
        {sources.clubName && <SwumForChip clubName={sources.clubName} />}
        <Chip label={sources.older.length > 0 ? 'Older records' : 'Add older records'} onPress={openOlder} />
      </Toolbar>
      <Grid>
        {sex.among
          .filter((each) => isWide || each === sex.value)
          .map((each) => (
            <Section key={each} title={`${sexName(each, ageMax)} ${band.value}`}>
              <Card flush>
                {band.records
                  .filter((record) => record.sex === each)
                  .map((record, at) => (
                    <RecordRow key={record.event} record={record} sources={sources} first={at === 0} />
                  ))}
              </Card>
            </Section>
          ))}
      </Grid>
      <Text variant="small" tone="muted">
        The fastest of your swimmers’ times{sources.older.length > 0 && ' and the older records'}, by age on
        each meet’s first day. Close is within 3%, for those in the age group today.
      </Text>
    </>
  );
}

export function RecordBoardScreen() {
  const sources = useClubSources();
  return (
    <Screen title="Record board" back="/swimmers/coach">
      <PremiumOnly reason="Premium keeps your club’s records by age group, shows who is close, and prints them for the wall.">
        <Loaded from={sources}>{(loaded) => <Board sources={loaded} />}</Loaded>
      </PremiumOnly>
    </Screen>
  );
}
