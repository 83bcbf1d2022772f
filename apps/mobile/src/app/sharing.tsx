import { memo } from 'react';
import { SharingScreen } from '@/features/account/sharing/sharing-screen';

export default memo(SharingScreen);
