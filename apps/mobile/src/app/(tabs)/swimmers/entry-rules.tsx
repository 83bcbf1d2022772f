import { memo } from 'react';
import { EntryRulesScreen } from '@/features/team/squad/setup/entry-rules-screen';

export default memo(EntryRulesScreen);
