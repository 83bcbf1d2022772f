import { memo } from 'react';
import { OwnCutsScreen } from '@/features/standards/own-cuts/own-cuts-screen';

export default memo(OwnCutsScreen);
