import { lscName } from '@swimtrack/core/lsc';
import { router, useLocalSearchParams } from 'expo-router';
import { PremiumOnly } from '@/shell/gates';
import { Screen } from '@/shell/screen';
import { Segmented } from '@/ui/segmented';
import { useTeam } from '@/resources/teams';
import { Roster } from './roster';
import { TeamRecords } from './team-records';

const VIEWS = [
  { value: 'roster', label: 'Roster' },
  { value: 'records', label: 'Team records' },
];

export function TeamScreen() {
  const { teamId, view } = useLocalSearchParams<{ teamId: string; view?: string }>();
  const team = useTeam(teamId).data;
  const showsRecords = view === 'records';
  return (
    <Screen
      narrow
      scroll={false}
      back="/swimmers"
      title={team?.name ?? 'Team'}
      subtitle={team?.lsc && lscName(team.lsc)}
    >
      <PremiumOnly reason="Premium opens every team’s full roster and its records.">
        <Segmented
          label="Team"
          value={showsRecords ? 'records' : 'roster'}
          options={VIEWS}
          onChange={(chosen) => router.setParams({ view: chosen })}
        />
        {showsRecords ? <TeamRecords teamId={teamId} /> : <Roster teamId={teamId} />}
      </PremiumOnly>
    </Screen>
  );
}
