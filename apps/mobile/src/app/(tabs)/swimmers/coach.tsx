import { memo } from 'react';
import { CoachScreen } from '@/features/team/home/coach-screen';

export default memo(CoachScreen);
