import { memo } from 'react';
import { AccountScreen } from '@/features/account/account-screen';

export default memo(AccountScreen);
