import { memo } from 'react';
import { SignUpScreen } from '@/features/account/sign-in-screen';

export default memo(SignUpScreen);
