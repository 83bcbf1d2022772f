export { ServerScreen as default } from '@/features/server/server-screen';
