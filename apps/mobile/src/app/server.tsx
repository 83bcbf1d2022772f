export { ServerScreen as default } from '@/features/account/server/server-screen';
