import { memo } from 'react';
import { ProfileScreen } from '@/features/swimmer/profile/profile-screen';

export default memo(ProfileScreen);
