export { ProfileScreen as default } from '@/features/swimmers/profile/profile-screen';
