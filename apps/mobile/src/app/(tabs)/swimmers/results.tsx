export { ResultsScreen as default } from '@/features/files/results/results-screen';
