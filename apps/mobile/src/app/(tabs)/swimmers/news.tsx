import { memo } from 'react';
import { NewsScreen } from '@/features/swimmer/news/news-screen';

export default memo(NewsScreen);
