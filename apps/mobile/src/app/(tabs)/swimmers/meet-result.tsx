import { memo } from 'react';
import { ResultScreen } from '@/features/meet-day/result/result-screen';

export default memo(ResultScreen);
