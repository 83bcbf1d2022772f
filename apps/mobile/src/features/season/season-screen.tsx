import { router, useLocalSearchParams } from 'expo-router';
import { profileLink } from '@/parts/swimmers/links';
import { WithProfile } from '@/parts/swimmers/with-profile';
import { Screen } from '@/shell/screen';
import { Segmented } from '@/ui/segmented';
import { BirthdayPlanner } from './birthday-planner';
import { ClosestList } from './closest-list';
import { MeetsAhead } from './meets-ahead';

const TABS = [
  { value: 'meets', label: 'Meets ahead', Content: MeetsAhead },
  { value: 'closest', label: 'Closest cuts', Content: ClosestList },
  { value: 'birthday', label: 'Birthday', Content: BirthdayPlanner },
] as const;

export function SeasonScreen() {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const { value, Content } = TABS.find((known) => known.value === tab) ?? TABS[0];
  return (
    <WithProfile title="Season plan">
      {(profile) => (
        <Screen title="Season plan" subtitle={profile.swimmer.name} back={profileLink(profile.swimmer.id)}>
          <Segmented
            label="Season plan"
            value={value}
            options={TABS}
            onChange={(next) => router.setParams({ tab: next })}
          />
          <Content profile={profile} />
        </Screen>
      )}
    </WithProfile>
  );
}
