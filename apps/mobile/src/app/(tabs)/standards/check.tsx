import { memo } from 'react';
import { StandardsCheckScreen } from '@/features/standards/check-screen';

export default memo(StandardsCheckScreen);
