import { Notice } from '@/ui/notice';
import type { Meaning } from './meaning';

export const NoCutsNotice = ({ meaning }: { meaning: Meaning }) =>
  meaning.lacksCuts && (
    <Notice>The cuts are not on this device yet, so only bests show. Connect once to get them.</Notice>
  );
