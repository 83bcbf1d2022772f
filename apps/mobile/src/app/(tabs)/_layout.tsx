import { memo } from 'react';
import { AppTabs } from '@/shell/tabs';

export default memo(AppTabs);
