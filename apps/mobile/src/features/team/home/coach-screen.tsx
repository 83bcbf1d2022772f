import { formatDate } from '@swimtrack/core/calendar';
import { countOf } from '@swimtrack/core/numbers';
import { isOver } from '@swimtrack/core/season-planning/meet';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import type { SavedSwimmer } from '@swimtrack/api/saved-swimmers';
import { NO_GROUP } from '@swimtrack/core/club/training-groups';
import { OpenFileButton } from '@/parts/files/open-file-button';
import { OpenedFilesLink } from '@/parts/files/opened-files-link';
import { useTrainingGroups } from '@/parts/swimmers/training-group';
import { useOlderRecords } from '@/resources/club-records';
import { useSavedSwimmers } from '@/resources/swimmers';
import { useTargetMeets } from '@/resources/target-meets';
import { PremiumOnly } from '@/shell/gates';
import { Loaded } from '@/shell/loaded';
import { Screen } from '@/shell/screen';
import { useToday } from '@/sync/today';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { joinFacts } from '@/ui/wording';
import { birthdayOf, meetsToReport, useClubSwimmers } from '../club/club-swimmers';
import { PrepareJobs } from './prepare-jobs';

function Jobs({ saved }: { saved: SavedSwimmer[] }) {
  const today = useToday();
  const groups = useTrainingGroups().filter(({ name }) => name !== NO_GROUP);
  const next = useTargetMeets().data?.find((meet) => !isOver(meet, today));
  const swimmers = useClubSwimmers().data;
  const [latest] = swimmers ? meetsToReport(swimmers) : [];
  const olderCount = useOlderRecords().data?.length ?? 0;
  const noBirthday = saved.filter((swimmer) => !birthdayOf(swimmer)).length;
  const roster = joinFacts(
    countOf(saved.length, 'swimmer'),
    groups.length > 0 ? countOf(groups.length, 'training group') : 'no training groups yet',
    noBirthday > 0 && `${noBirthday} without a birthday`,
  );
  return (
    <Card flush>
      <ListRow
        first
        icon={Users}
        title="Roster"
        subtitle={saved.length > 0 ? roster : 'Swimmers, training groups, birthdays and member ids'}
        onPress={() => router.push('/swimmers/roster')}
      />
      <ListRow
        icon={ClipboardList}
        title="Entries"
        subtitle={
          next
            ? joinFacts(next.name, next.firstDay && formatDate(next.firstDay, today))
            : 'Who swims what at the next meet, and the file for its host'
        }
        onPress={() => router.push('/swimmers/squad')}
      />
      <ListRow
        icon={TrendingDown}
        title="Meet reports"
        subtitle={
          latest
            ? joinFacts(latest.name, formatDate(latest.startDate, today))
            : 'Best times, drops and new cuts after each meet'
        }
        onPress={() => router.push('/swimmers/report')}
      />
      <ListRow
        icon={Trophy}
        title="Record board"
        subtitle={
          olderCount > 0
            ? `From your swimmers’ times and ${countOf(olderCount, 'older record')}`
            : 'Club records by age group, and who is close'
        }
        onPress={() => router.push('/swimmers/record-board')}
      />
    </Card>
  );
}

function Home({ saved }: { saved: SavedSwimmer[] }) {
  const isNew = saved.length === 0;
  const opener = (
    <Card>
      <Text variant="heading" role="heading" aria-level={2}>
        {isNew ? 'Start with your last meet' : 'Have a new file?'}
      </Text>
      <Text tone="muted">
        {isNew
          ? 'Open its results (the zip, .hy3, .cl2 or PDF from the host) and pick your club, to get your roster and its times. A roster sheet works too.'
          : 'Results give a report, an event file sets up the entries, and a roster sheet adds swimmers and groups.'}
      </Text>
      <OpenFileButton />
    </Card>
  );
  return (
    <>
      {isNew && opener}
      <Jobs saved={saved} />
      <PrepareJobs />
      {!isNew && opener}
      <OpenedFilesLink saved={saved} />
    </>
  );
}

export function CoachScreen() {
  const saved = useSavedSwimmers();
  return (
    <Screen narrow title="Coach" back="/swimmers">
      <PremiumOnly reason="Premium keeps your roster, picks and exports a meet’s entries, reports on the results and draws the record board.">
        <Loaded from={saved}>{(swimmers) => <Home saved={swimmers} />}</Loaded>
      </PremiumOnly>
    </Screen>
  );
}
