export { NewSwimmerScreen as default } from '@/features/swimmer/own-times/new-swimmer-screen';
