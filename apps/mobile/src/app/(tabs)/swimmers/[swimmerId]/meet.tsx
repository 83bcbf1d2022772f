export { MeetScreen as default } from '@/features/swimmer/meets/meet-screen';
