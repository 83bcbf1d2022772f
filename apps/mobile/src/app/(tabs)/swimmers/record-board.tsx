import { memo } from 'react';
import { RecordBoardScreen } from '@/features/team/record-board/record-board-screen';

export default memo(RecordBoardScreen);
