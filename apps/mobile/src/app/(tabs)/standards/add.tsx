export { AddCutsScreen as default } from '@/features/standards/own-cuts/add-cuts-screen';
