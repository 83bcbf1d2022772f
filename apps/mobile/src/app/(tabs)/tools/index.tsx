import { memo } from 'react';
import { ToolsScreen } from '@/features/tools/tools-screen';

export default memo(ToolsScreen);
