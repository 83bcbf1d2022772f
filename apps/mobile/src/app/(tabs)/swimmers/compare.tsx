import { memo } from 'react';
import { CompareScreen } from '@/features/swimmer/compare/compare-screen';

export default memo(CompareScreen);
