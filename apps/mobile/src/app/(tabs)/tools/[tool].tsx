import { memo } from 'react';
import { ToolScreen } from '@/features/tools/tool-screen';

export default memo(ToolScreen);
