export { StandardsCheckScreen as default } from '@/features/standards/check-screen';
