import { memo } from 'react';
import { EventFileScreen } from '@/features/team/squad/setup/event-file-screen';

export default memo(EventFileScreen);
