import { memo } from 'react';
import { ReportScreen } from '@/features/team/report/report-screen';

export default memo(ReportScreen);
