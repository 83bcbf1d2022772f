import { memo } from 'react';
import { JoinScreen } from '@/features/account/sharing/join-screen';

export default memo(JoinScreen);
