import { formatDate } from '@swimtrack/core/calendar';
import { tallyOf } from '@swimtrack/core/club/meet-report';
import type { ClubMeet } from '@swimtrack/core/club/meets';
import { countOf } from '@swimtrack/core/numbers';
import { router, useLocalSearchParams } from 'expo-router';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Users from 'lucide-react-native/icons/users';
import { useMemo, type ReactNode } from 'react';
import { Lanes } from '@/parts/meet-day/lanes';
import { OpenFileButton, pickAndOpen } from '@/parts/files/open-file-button';
import { profileLink } from '@/parts/swimmers/links';
import { TrainingGroupChip, useChosenGroup } from '@/parts/swimmers/training-group';
import { useYardsticks, type Yardsticks } from '@/resources/yardsticks';
import { PremiumOnly } from '@/shell/gates';
import { Loaded } from '@/shell/loaded';
import { Screen } from '@/shell/screen';
import { allOf } from '@/sync/loadable';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { SelectChip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Grid } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { joinFacts } from '@/ui/wording';
import { useClubSources, type ClubSources } from '../club/board-sources';
import { meetsToReport } from '../club/club-swimmers';
import { ShortList } from '../club/short-list';
import { Toolbar } from '../club/toolbar';
import {
  byGroup,
  headlineOf,
  HOW_IT_COUNTS,
  percentText,
  reportOf,
  tallyLine,
  thinHistoryNote,
} from './report';
import { recordsBrokenAt, swimmerReportAt } from './findings';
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

function MeetReport({ meet, chips, sources, yardsticks }: Sources & { meet: ClubMeet; chips: ReactNode }) {
  const group = useChosenGroup();
  const all = useMemo(
    () => sources.swimmers.flatMap((swimmer) => swimmerReportAt(meet)(yardsticks)(swimmer) ?? []),
    [sources.swimmers, meet, yardsticks],
  );
  const broken = recordsBrokenAt(meet)(sources);
  const reports = useMemo(() => all.filter(({ swimmer }) => group.includes(swimmer.id)), [all, group]);
  const { tally, sections } = useMemo(() => reportOf(reports, broken), [reports, broken]);
  const groups = byGroup(reports);
  const thinHistory = thinHistoryNote(tally);

  if (reports.length === 0) {
    return (
      <>
        <Toolbar>{chips}</Toolbar>
        <EmptyState
          icon={Users}
          title={`Nobody from ${group.name} swam here`}
          message="Choose another group or meet."
        />
      </>
    );
  }
  const pdf = {
    label: 'Print or share',
    title: [meet.name, group.name, 'report'].filter(Boolean).join(' - '),
    pages: () => reportPages(meet, joinFacts(group.name, sources.clubName), reports, broken),
  };
  return (
    <>
      <Toolbar pdf={pdf}>{chips}</Toolbar>
      <Card tone="accent">
        <Lanes />
        <Text variant="small" tone="onAccent">
          {joinFacts(formatDate(meet.startDate), countOf(tally.swimmers, 'swimmer'))}
        </Text>
        <Text variant="title" tone="onAccent">
          {headlineOf(tally)}
        </Text>
        <Text tone="onAccent">{tallyLine(tally)}</Text>
      </Card>
      {thinHistory !== '' && (
        <Notice action={<Button kind="quiet" label="Add meets" onPress={() => pickAndOpen()} />}>
          {thinHistory}
        </Notice>
      )}
      <Grid key={meet.key}>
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
  const chips = (
    <>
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
    </>
  );
  return <MeetReport meet={meet} chips={chips} {...props} />;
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
