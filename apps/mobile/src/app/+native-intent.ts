export { redirectSystemPath } from '@/features/files/opening/open-with';
