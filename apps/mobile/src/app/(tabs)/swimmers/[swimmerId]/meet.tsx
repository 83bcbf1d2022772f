import { memo } from 'react';
import { MeetScreen } from '@/features/swimmer/meets/meet-screen';

export default memo(MeetScreen);
