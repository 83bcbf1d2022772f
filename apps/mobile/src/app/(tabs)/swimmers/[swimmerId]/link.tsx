export { LinkScreen as default } from '@/features/swimmer/own-times/link-screen';
