import { memo } from 'react';
import { RecordsScreen } from '@/features/records/records-screen';

export default memo(RecordsScreen);
