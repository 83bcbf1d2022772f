import { memo } from 'react';
import { SwimmersScreen } from '@/features/swimmer/list/swimmers-screen';

export default memo(SwimmersScreen);
