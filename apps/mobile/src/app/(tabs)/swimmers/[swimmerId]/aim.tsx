import { memo } from 'react';
import { TargetMeetScreen } from '@/features/season/target-meet-screen';

export default memo(TargetMeetScreen);
