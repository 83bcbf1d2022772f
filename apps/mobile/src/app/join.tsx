export { JoinScreen as default } from '@/features/account/sharing/join-screen';
