export { SharingScreen as default } from '@/features/account/sharing/sharing-screen';
