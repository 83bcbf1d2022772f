export { TimesScreen as default } from '@/features/own-times/times-screen';
