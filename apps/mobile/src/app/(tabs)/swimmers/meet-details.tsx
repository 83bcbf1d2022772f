export { MeetDetailsScreen as default } from '@/features/season/meet-details-screen';
