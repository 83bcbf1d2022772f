export { SeasonScreen as default } from '@/features/season/season-screen';
