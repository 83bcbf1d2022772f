import { memo } from 'react';
import { RecordScreen } from '@/features/records/record-screen';

export default memo(RecordScreen);
