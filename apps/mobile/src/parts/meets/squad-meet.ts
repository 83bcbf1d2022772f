import { useSetAtom } from 'jotai';
import { preferenceAtom } from '@/sync/preference';

/** The id of the meet that the squad's grid shows. */
export const squadMeetAtom = preferenceAtom<string | null>('squad-meet', null);

export const useChooseMeet = () => useSetAtom(squadMeetAtom);
