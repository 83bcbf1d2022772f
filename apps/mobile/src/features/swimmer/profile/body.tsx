import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { OpenFileButton } from '@/parts/files/open-file-button';
import { addTimesLink } from '@/parts/swimmers/links';
import { Box } from '@/platform/elements';
import { useSeason, type Season } from '@/resources/season';
import { isPrivate, isSaved, type SwimmerProfile } from '@/resources/swimmers';
import { Loaded } from '@/shell/loaded';
import { Scroller } from '@/shell/scroller';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Segmented } from '@/ui/segmented';
import { space, themedStyles } from '@/ui/theme';
import { BestsTab } from '../bests/bests-tab';
import { SeasonGlance } from '../glance/season-glance';
import { ImxTab } from '../imx/imx-tab';
import { MeetsTab } from '../meets/meets-tab';
import { SameSwimQuestion } from '../own-times/same-swim-question';
import { RankingsTab } from '../rankings/rankings-tab';
import { BirthdayNotice } from './birthday-notice';
import { LinkNotice } from './link-notice';

const TABS = [
  { value: 'bests', label: 'Bests', Content: BestsTab },
  { value: 'meets', label: 'Meets', Content: MeetsTab },
  { value: 'rankings', label: 'Rankings', Content: RankingsTab },
  { value: 'imx', label: 'IMX', Content: ImxTab },
] as const;

function NoResults({ profile: { swimmer } }: { profile: SwimmerProfile }) {
  return (
    <EmptyState
      icon={Timer}
      title="No results yet"
      message={`${isSaved(swimmer) ? 'Open' : 'Save this swimmer, then open'} a meet’s results, or type a few times, to see which cuts they reach.`}
    >
      {isSaved(swimmer) && <OpenFileButton />}
      {isSaved(swimmer) && (
        <Button kind="secondary" label="Add times" onPress={() => router.push(addTimesLink(swimmer.id))} />
      )}
    </EmptyState>
  );
}

/** All that stands above the tabs, which a change of tab leaves alone. */
const Overview = memo(function Overview({ profile, season }: { profile: SwimmerProfile; season: Season }) {
  const { swimmer } = profile;
  return (
    <>
      {isPrivate(swimmer) && <LinkNotice key={swimmer.id} swimmer={swimmer} />}
      <SameSwimQuestion profile={profile} />
      {profile.swims.length > 0 && <BirthdayNotice profile={profile} />}
      <SeasonGlance profile={profile} season={season} />
    </>
  );
});

interface ProfileBodyProps {
  profile: SwimmerProfile;
  tab: string | undefined;
  onTab: (tab: string) => void;
  /** Shown under the season. */
  children?: ReactNode;
}

/** The season at a glance, above four tabs that stay in view as the page scrolls. */
export function ProfileBody({ profile, tab, onTab, children }: ProfileBodyProps) {
  const styles = useStyles();
  const loadable = useSeason(profile);
  const { value, Content } = TABS.find((known) => known.value === tab) ?? TABS[0];
  // The season fills a phone's first screen, so the tab under it follows a moment later.
  const hasAnswered = useDeferredValue(true, false);
  const hasSwims = profile.swims.length > 0;
  return (
    <Loaded from={loadable}>
      {(season) => (
        <Scroller stickyHeaderIndices={hasSwims ? [1] : []} contentContainerStyle={styles.page}>
          <Column>
            {loadable.error && (
              <Notice action={<Button kind="quiet" label="Try again" onPress={loadable.refetch} />}>
                Some cuts are missing: their standards are not on this device yet.
              </Notice>
            )}
            <Overview profile={profile} season={season} />
            {children}
          </Column>
          {hasSwims && (
            <Box style={styles.tabs}>
              <Segmented label="Profile" value={value} options={TABS} onChange={onTab} />
            </Box>
          )}
          <Column key={value + profile.swimmer.id}>
            {!hasSwims && <NoResults profile={profile} />}
            {hasSwims && hasAnswered && <Content profile={profile} season={season} />}
          </Column>
        </Scroller>
      )}
    </Loaded>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { gap: 0 },
  tabs: { paddingVertical: space.md, backgroundColor: colors.background },
}));
