import { memo } from 'react';
import { BlankScreen } from '@/shell/blank-screen';

export default memo(BlankScreen);
