import { memo } from 'react';
import { LinkScreen } from '@/features/swimmer/own-times/link-screen';

export default memo(LinkScreen);
