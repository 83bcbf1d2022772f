export { SwimmersScreen as default } from '@/features/swimmer/list/swimmers-screen';
