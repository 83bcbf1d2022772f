export { NewSwimmerScreen as default } from '@/features/own-times/new-swimmer-screen';
