export { ResultScreen as default } from '@/features/meet-day/result/result-screen';
