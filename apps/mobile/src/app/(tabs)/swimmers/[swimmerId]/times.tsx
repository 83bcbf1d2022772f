export { TimesScreen as default } from '@/features/swimmer/own-times/times-screen';
