import { memo } from 'react';
import { MeetDayScreen } from '@/features/meet-day/day/day-screen';

export default memo(MeetDayScreen);
