export { OwnCutsScreen as default } from '@/features/standards/own-cuts/own-cuts-screen';
