export { LinkScreen as default } from '@/features/own-times/link-screen';
