import { memo } from 'react';
import { GoalScreen } from '@/features/goals/goal-screen';

export default memo(GoalScreen);
