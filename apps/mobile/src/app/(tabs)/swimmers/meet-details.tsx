import { memo } from 'react';
import { MeetDetailsScreen } from '@/features/season/meet-details-screen';

export default memo(MeetDetailsScreen);
