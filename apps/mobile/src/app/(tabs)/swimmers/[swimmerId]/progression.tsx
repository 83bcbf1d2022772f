export { ProgressionScreen as default } from '@/features/progression/progression-screen';
