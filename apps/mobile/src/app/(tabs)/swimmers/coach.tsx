export { CoachScreen as default } from '@/features/team/home/coach-screen';
