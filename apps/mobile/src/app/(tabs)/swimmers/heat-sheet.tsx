import { memo } from 'react';
import { SheetScreen } from '@/features/meet-day/sheet/sheet-screen';

export default memo(SheetScreen);
