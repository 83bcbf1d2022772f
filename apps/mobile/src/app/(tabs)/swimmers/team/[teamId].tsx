export { TeamScreen as default } from '@/features/team/club/team-screen';
