import { memo } from 'react';
import { GoalsScreen } from '@/features/goals/goals-screen';

export default memo(GoalsScreen);
