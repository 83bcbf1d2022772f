import { memo } from 'react';
import { ResultsScreen } from '@/features/files/results/results-screen';

export default memo(ResultsScreen);
