export { MeetDayScreen as default } from '@/features/meet-day/day/day-screen';
