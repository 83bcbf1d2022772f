import { memo } from 'react';
import { FirstRunScreen } from '@/features/swimmer/first-run/first-run-screen';

export default memo(FirstRunScreen);
