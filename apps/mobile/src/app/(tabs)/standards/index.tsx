export { StandardsScreen as default } from '@/features/standards/standards-screen';
