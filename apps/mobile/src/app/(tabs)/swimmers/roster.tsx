import { memo } from 'react';
import { RosterScreen } from '@/features/team/roster/roster-screen';

export default memo(RosterScreen);
