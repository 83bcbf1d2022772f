import { memo } from 'react';
import { NewSwimmerScreen } from '@/features/swimmer/own-times/new-swimmer-screen';

export default memo(NewSwimmerScreen);
