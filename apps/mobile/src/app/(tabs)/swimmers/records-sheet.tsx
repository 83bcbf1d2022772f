import { memo } from 'react';
import { RecordsSheetScreen } from '@/features/team/record-board/records-sheet-screen';

export default memo(RecordsSheetScreen);
