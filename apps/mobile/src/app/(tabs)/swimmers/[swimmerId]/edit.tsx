export { EditSwimmerScreen as default } from '@/features/swimmer/own-times/edit-swimmer-screen';
