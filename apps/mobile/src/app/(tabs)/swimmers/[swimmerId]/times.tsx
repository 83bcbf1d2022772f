import { memo } from 'react';
import { TimesScreen } from '@/features/swimmer/own-times/times-screen';

export default memo(TimesScreen);
