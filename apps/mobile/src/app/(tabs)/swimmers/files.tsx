import { memo } from 'react';
import { KeptFilesScreen } from '@/features/files/kept-files-screen';

export default memo(KeptFilesScreen);
