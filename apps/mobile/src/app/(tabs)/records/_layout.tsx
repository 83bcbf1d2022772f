import { memo } from 'react';
import { ScreenStack } from '@/platform/screen-stack';

export default memo(ScreenStack);

export const unstable_settings = { anchor: 'index' };
