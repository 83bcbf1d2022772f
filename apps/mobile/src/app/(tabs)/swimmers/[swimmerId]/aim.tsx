export { TargetMeetScreen as default } from '@/features/season/target-meet-screen';
