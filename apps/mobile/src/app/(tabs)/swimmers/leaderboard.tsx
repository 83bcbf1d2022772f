export { LeaderboardScreen as default } from '@/features/swimmer/rankings/leaderboard-screen';
