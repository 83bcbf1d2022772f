import { memo } from 'react';
import { NewTimeGoalScreen } from '@/features/goals/time/new-time-goal-screen';

export default memo(NewTimeGoalScreen);
