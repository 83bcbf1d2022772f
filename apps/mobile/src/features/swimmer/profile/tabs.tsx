import type { ComponentType } from 'react';
import type { SwimmerProfile } from '@/resources/swimmers';
import { BestsTab } from '../bests/bests-tab';
import { ImxTab } from '../imx/imx-tab';
import { MeetsTab } from '../meets/meets-tab';
import { RankingsTab } from '../rankings/rankings-tab';
import { Scroller } from '@/shell/scroller';
import { Segmented } from '@/ui/segmented';
import { BirthdayNotice } from './birthday-notice';

interface ProfileTab {
  value: string;
  label: string;
  Content: ComponentType<{ profile: SwimmerProfile }>;
  scrollsItself?: boolean;
}

const TABS: [ProfileTab, ...ProfileTab[]] = [
  { value: 'bests', label: 'Bests', Content: BestsTab },
  { value: 'meets', label: 'Meets', Content: MeetsTab, scrollsItself: true },
  { value: 'rankings', label: 'Rankings', Content: RankingsTab },
  { value: 'imx', label: 'IMX', Content: ImxTab },
];

function TabContent({ tab, profile }: { tab: ProfileTab; profile: SwimmerProfile }) {
  if (tab.scrollsItself) return <tab.Content profile={profile} />;
  return (
    <Scroller>
      <BirthdayNotice profile={profile} />
      <tab.Content profile={profile} />
    </Scroller>
  );
}

interface ProfileTabsProps {
  profile: SwimmerProfile;
  tab: string | undefined;
  onTab: (tab: string) => void;
}

export function ProfileTabs({ profile, tab, onTab }: ProfileTabsProps) {
  const chosen = TABS.find((known) => known.value === tab) ?? TABS[0];
  return (
    <>
      <Segmented label="Profile" value={chosen.value} options={TABS} onChange={onTab} />
      <TabContent key={chosen.value + profile.swimmer.id} tab={chosen} profile={profile} />
    </>
  );
}
