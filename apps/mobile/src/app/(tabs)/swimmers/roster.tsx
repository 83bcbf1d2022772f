export { RosterScreen as default } from '@/features/team/roster/roster-screen';
