import { memo } from 'react';
import { MeetDaysScreen } from '@/features/meet-day/meet-days-screen';

export default memo(MeetDaysScreen);
