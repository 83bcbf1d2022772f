export { NewsScreen as default } from '@/features/swimmer/news/news-screen';
