import { memo } from 'react';
import { EventStandardScreen } from '@/features/standards/event-standard-screen';

export default memo(EventStandardScreen);
