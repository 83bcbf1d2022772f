import { formatDate } from '@swimtrack/core/calendar';
import { recordsBroken, swimmerReport, tallyOf } from '@swimtrack/core/club/meet-report';
import type { ClubMeet } from '@swimtrack/core/club/meets';
import { countOf } from '@swimtrack/core/numbers';
import { router, useLocalSearchParams } from 'expo-router';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Users from 'lucide-react-native/icons/users';
import { useMemo } from 'react';
import { OpenFileButton } from '@/parts/files/open-file-button';
import { profileLink } from '@/parts/swimmers/links';
import { TrainingGroupChip, useChosenGroup } from '@/parts/swimmers/training-group';
import { useYardsticks, yardsticksOf, type Yardsticks } from '@/resources/yardsticks';
import { PremiumOnly } from '@/shell/gates';
import { Loaded } from '@/shell/loaded';
import { Screen } from '@/shell/screen';
import { allOf } from '@/sync/loadable';
import { Card } from '@/ui/card';
import { SelectChip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Grid, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { joinFacts } from '@/ui/wording';
import { useClubSources, type ClubSources } from '../club/board-sources';
import { meetsToReport } from '../club/club-swimmers';
import { PdfButton } from '../club/pdf-button';
import { ShortList } from '../club/short-list';
import { byGroup, headlineOf, HOW_IT_COUNTS, percentText, reportOf, tallyLine } from './report';
import { reportPages } from './report-pages';

const Figure = ({ text }: { text: string }) => (
  <Text variant="heading" style={{ fontVariant: ['tabular-nums'] }}>
    {text}
  </Text>
);

interface Sources {
  sources: ClubSources;
  yardsticks: Yardsticks;
}

function MeetReport({ meet, sources, yardsticks }: Sources & { meet: ClubMeet }) {
  const group = useChosenGroup();
  const all = useMemo(
    () =>
      sources.swimmers.flatMap(
        (swimmer) => swimmerReport(swimmer, meet, yardsticksOf(yardsticks, swimmer.id)) ?? [],
      ),
    [sources.swimmers, meet, yardsticks],
  );
  const broken = useMemo(() => recordsBroken(sources, meet), [sources, meet]);
  const reports = useMemo(() => all.filter(({ swimmer }) => group.includes(swimmer.id)), [all, group]);
  const { tally, sections } = useMemo(() => reportOf(reports, broken), [reports, broken]);
  const groups = byGroup(reports);

  if (reports.length === 0)
    return (
      <EmptyState
        icon={Users}
        title={`Nobody from ${group.name} swam here`}
        message="Choose another group or meet."
      />
    );
  return (
    <>
      <Card tone="accent">
        <Text variant="figure" tone="onAccent">
          {headlineOf(tally)}
        </Text>
        <Text tone="onAccent">{joinFacts(countOf(tally.swimmers, 'swimmer'), tallyLine(tally))}</Text>
      </Card>
      {tally.firstTimes > tally.compared && (
        <Card>
          <Text tone="muted">
            Most of these swims are the first that the app has in their event, so a cut or record here may not
            be new. Open earlier meets’ results to see the drops.
          </Text>
          <OpenFileButton kind="secondary" label="Open earlier results" />
        </Card>
      )}
      <PdfButton
        label="Print or share"
        title={joinFacts(meet.name, group.name, 'report').replaceAll(' · ', ' - ')}
        pages={() => reportPages(meet, joinFacts(group.name, sources.clubName), reports, broken)}
      />
      <Grid>
        {groups.length > 0 && (
          <ShortList title="By group" items={groups}>
            {({ name, reports: own }, first) => (
              <ListRow
                first={first}
                title={name}
                subtitle={tallyLine(tallyOf(own))}
                trailing={<Figure text={percentText(tallyOf(own))} />}
              />
            )}
          </ShortList>
        )}
        {sections.map(({ title, note, rows }) => (
          <ShortList key={title} title={title} note={note} items={rows} first={5}>
            {({ swimmerId, name, what, figure }, first) => (
              <ListRow
                testID="report-row"
                first={first}
                title={name}
                subtitle={what}
                trailing={<Figure text={figure} />}
                onPress={() => router.push(profileLink(swimmerId, 'meets'))}
              />
            )}
          </ShortList>
        ))}
      </Grid>
      <Text variant="small" tone="muted">
        {HOW_IT_COUNTS}
      </Text>
    </>
  );
}

function Reports(props: Sources) {
  const key = useLocalSearchParams<{ meet?: string }>().meet;
  const meets = meetsToReport(props.sources.swimmers);
  const meet = meets.find((each) => each.key === key) ?? meets[0];
  if (!meet) {
    return (
      <EmptyState
        icon={TrendingDown}
        title="No meet to report on yet"
        message="Open a meet’s results and keep your club’s swims."
      >
        <OpenFileButton label="Open results" />
      </EmptyState>
    );
  }
  return (
    <>
      <Row wrap>
        <SelectChip
          label="Meet"
          value={meet.key}
          options={meets.map((each) => ({
            value: each.key,
            label: each.name,
            detail: joinFacts(formatDate(each.startDate), countOf(each.swimmerCount, 'swimmer')),
          }))}
          onChange={(chosen) => router.setParams({ meet: chosen })}
        />
        <TrainingGroupChip />
        <Text variant="small" tone="muted">
          {formatDate(meet.startDate)}
        </Text>
      </Row>
      <MeetReport key={meet.key} meet={meet} {...props} />
    </>
  );
}

function LoadedReports() {
  const all = allOf({ sources: useClubSources(), yardsticks: useYardsticks() });
  return <Loaded from={all}>{(loaded) => <Reports {...loaded} />}</Loaded>;
}

export const ReportScreen = () => (
  <Screen title="Meet report" back="/swimmers/coach">
    <PremiumOnly reason="Premium sums up a meet for your squad: best times, drops, new cuts and records, ready to print.">
      <LoadedReports />
    </PremiumOnly>
  </Screen>
);
