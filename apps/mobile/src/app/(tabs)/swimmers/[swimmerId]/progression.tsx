export { ProgressionScreen as default } from '@/features/swimmer/progression/progression-screen';
