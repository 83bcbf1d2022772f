import { memo } from 'react';
import { ProgressionScreen } from '@/features/swimmer/progression/progression-screen';

export default memo(ProgressionScreen);
