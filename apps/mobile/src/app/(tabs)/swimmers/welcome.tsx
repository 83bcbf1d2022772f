export { FirstRunScreen as default } from '@/features/swimmer/first-run/first-run-screen';
