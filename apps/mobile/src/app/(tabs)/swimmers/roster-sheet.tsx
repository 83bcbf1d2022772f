import { memo } from 'react';
import { RosterSheetScreen } from '@/features/team/roster/roster-sheet-screen';

export default memo(RosterSheetScreen);
