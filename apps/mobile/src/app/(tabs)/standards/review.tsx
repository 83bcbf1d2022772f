export { ReviewScreen as default } from '@/features/standards/own-cuts/review-screen';
