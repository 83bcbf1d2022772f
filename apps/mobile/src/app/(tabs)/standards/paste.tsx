export { PasteCutsScreen as default } from '@/features/standards/own-cuts/paste-cuts-screen';
