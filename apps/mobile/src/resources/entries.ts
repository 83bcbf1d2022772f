import { listCoachedTeams, listEntryLimits, listMeetEntries, listRelayEntries } from '@swimtrack/api/coach';
import { useCollection } from '@/sync/collection';
import { allOf } from '@/sync/loadable';

/** What the account has entered in every meet, and the teams that it has been granted. */
export const useStoredEntries = () =>
  allOf({
    entries: useCollection(listMeetEntries),
    relays: useCollection(listRelayEntries),
    limits: useCollection(listEntryLimits),
    teams: useCollection(listCoachedTeams),
  });
