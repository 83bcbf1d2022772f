import { memo } from 'react';
import { AddCutsScreen } from '@/features/standards/own-cuts/add-cuts-screen';

export default memo(AddCutsScreen);
