export { CompareScreen as default } from '@/features/swimmer/compare/compare-screen';
