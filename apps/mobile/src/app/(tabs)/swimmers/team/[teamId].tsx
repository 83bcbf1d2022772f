import { memo } from 'react';
import { TeamScreen } from '@/features/team/club/team-screen';

export default memo(TeamScreen);
