import { memo } from 'react';
import { LeaderboardScreen } from '@/features/swimmer/rankings/leaderboard-screen';

export default memo(LeaderboardScreen);
