export { LeaderboardScreen as default } from '@/features/rankings/leaderboard-screen';
