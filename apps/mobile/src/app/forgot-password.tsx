import { memo } from 'react';
import { ForgotPasswordScreen } from '@/features/account/forgot-password-screen';

export default memo(ForgotPasswordScreen);
