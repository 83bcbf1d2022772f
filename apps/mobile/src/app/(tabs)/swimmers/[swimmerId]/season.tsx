import { memo } from 'react';
import { SeasonScreen } from '@/features/season/season-screen';

export default memo(SeasonScreen);
