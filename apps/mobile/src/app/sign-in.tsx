import { memo } from 'react';
import { SignInScreen } from '@/features/account/sign-in-screen';

export default memo(SignInScreen);
