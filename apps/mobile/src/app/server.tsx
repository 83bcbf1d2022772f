import { memo } from 'react';
import { ServerScreen } from '@/features/account/server/server-screen';

export default memo(ServerScreen);
