import { memo } from 'react';
import { ResetPasswordScreen } from '@/features/account/reset-password-screen';

export default memo(ResetPasswordScreen);
