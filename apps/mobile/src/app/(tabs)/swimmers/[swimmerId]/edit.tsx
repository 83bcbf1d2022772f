export { EditSwimmerScreen as default } from '@/features/own-times/edit-swimmer-screen';
