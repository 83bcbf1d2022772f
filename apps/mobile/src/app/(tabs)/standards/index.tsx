import { memo } from 'react';
import { StandardsScreen } from '@/features/standards/standards-screen';

export default memo(StandardsScreen);
