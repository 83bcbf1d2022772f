export { ProfileScreen as default } from '@/features/swimmer/profile/profile-screen';
