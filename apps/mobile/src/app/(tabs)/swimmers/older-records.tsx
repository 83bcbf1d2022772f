import { memo } from 'react';
import { OlderRecordsScreen } from '@/features/team/record-board/older-records-screen';

export default memo(OlderRecordsScreen);
