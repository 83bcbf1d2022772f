import { memo } from 'react';
import { EditSwimmerScreen } from '@/features/swimmer/own-times/edit-swimmer-screen';

export default memo(EditSwimmerScreen);
