import { memo } from 'react';
import { ImxPlanScreen } from '@/features/goals/imx/imx-plan-screen';

export default memo(ImxPlanScreen);
