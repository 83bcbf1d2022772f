import { memo } from 'react';
import { NotFoundScreen } from '@/shell/not-found-screen';

export default memo(NotFoundScreen);
