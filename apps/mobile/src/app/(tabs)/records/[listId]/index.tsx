import { memo } from 'react';
import { RecordListScreen } from '@/features/records/record-list-screen';

export default memo(RecordListScreen);
