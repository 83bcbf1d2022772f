import { imxAgesAhead } from '@swimtrack/core/goals/imx-goal';
import { IMX_COURSES, IMX_MAX_AGE, imxPeriods, type ImxCourse } from '@swimtrack/core/points/imx';
import type { PointsTables } from '@swimtrack/core/points/tables';
import { seasonOf } from '@swimtrack/core/season';
import { useLocalSearchParams } from 'expo-router';
import Medal from 'lucide-react-native/icons/medal';
import { useState } from 'react';
import { allOf } from '@/sync/loadable';
import { useProfile, useSelectedSwimmer, type SwimmerProfile } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { usePointsTables } from '@/resources/points';
import { SwimmerChip } from '@/parts/swimmers/swimmer-chip';
import { Loaded } from '@/shell/loaded';
import { Screen } from '@/shell/screen';
import { SelectChip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { CourseChip } from '@/parts/race-chips';
import type { TrackedGoal } from '@/resources/tracked-goals';
import { NoSuchGoal } from '../no-such-goal';
import { WithGoals } from '../with-goals';
import { ImxPlanForm } from './imx-plan-form';

interface NewPlanProps {
  profile: SwimmerProfile;
  tables: PointsTables;
  goals: TrackedGoal[];
}

function NewPlan({ profile, tables, goals }: NewPlanProps) {
  const today = useToday();
  const ages = imxAgesAhead(profile.birth, today);
  const [course, setCourse] = useState<ImxCourse>(imxPeriods(profile.swims)[0]?.course ?? 'SCY');
  const [age, setAge] = useState(ages[0]);
  return (
    <>
      <Row wrap>
        <SwimmerChip />
        <CourseChip value={course} among={IMX_COURSES} onChange={setCourse} />
        {age !== undefined && (
          <SelectChip
            label="Age"
            value={age}
            options={ages.map((value) => ({ value, label: `Age ${value}` }))}
            onChange={setAge}
          />
        )}
      </Row>
      {age === undefined ? (
        <EmptyState
          icon={Medal}
          title={`IMX is scored up to the age of ${IMX_MAX_AGE}`}
          message="Set a time goal instead."
        />
      ) : (
        <ImxPlanForm
          key={course + age}
          profile={profile}
          tables={tables}
          goals={goals}
          period={{ season: seasonOf(today), course, age }}
        />
      )}
    </>
  );
}

export function ImxPlanScreen() {
  const { goalId } = useLocalSearchParams<{ goalId?: string }>();
  const selected = useSelectedSwimmer();
  const needed = allOf({ profile: useProfile(selected?.id), tables: usePointsTables() });
  return (
    <Screen
      title={goalId ? 'Edit IMX goal' : 'New IMX goal'}
      subtitle={!goalId && selected?.name}
      back="/goals"
      narrow
    >
      <WithGoals>
        {(goals) => {
          const goal = goals.find(({ id }) => id === goalId);
          if (goalId && goal?.kind !== 'imx') return <NoSuchGoal />;
          return goal?.kind === 'imx' ? (
            <ImxPlanForm
              profile={goal.profile}
              tables={goal.tables}
              goals={goals}
              period={goal}
              earlier={goal}
            />
          ) : (
            <Loaded from={needed}>
              {(loaded) => <NewPlan key={loaded.profile.swimmer.id} {...loaded} goals={goals} />}
            </Loaded>
          );
        }}
      </WithGoals>
    </Screen>
  );
}
