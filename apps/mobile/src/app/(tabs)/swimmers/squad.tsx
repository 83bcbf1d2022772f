import { memo } from 'react';
import { SquadScreen } from '@/features/team/squad/squad-screen';

export default memo(SquadScreen);
