export { SwimmersScreen as default } from '@/features/swimmers/swimmers-screen';
