import { memo } from 'react';
import { PasteCutsScreen } from '@/features/standards/own-cuts/paste-cuts-screen';

export default memo(PasteCutsScreen);
