export { MeetDaysScreen as default } from '@/features/meet-day/meet-days-screen';
