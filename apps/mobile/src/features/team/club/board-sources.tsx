import type { ClubRecord } from '@swimtrack/api/club-records';
import { clubOf } from '@swimtrack/core/club/club';
import { recordBoard, type BoardSources } from '@swimtrack/core/club/record-board';
import { useAtom, useAtomValue } from 'jotai';
import { remember } from '@swimtrack/core/standards/remember';
import { useOlderRecords } from '@/resources/club-records';
import { withData, type Loadable } from '@/sync/loadable';
import { preferenceAtom } from '@/sync/preference';
import { SelectChip } from '@/ui/chip';
import { useClubSwimmers, type RosterSwimmer } from './club-swimmers';

export interface ClubSources extends BoardSources {
  swimmers: RosterSwimmer[];
  older: ClubRecord[];
  clubName: string | null;
}

const swumForAtom = preferenceAtom<'club' | 'any'>('records-swum-for', 'club');

const sourcesOf = remember((swimmers: RosterSwimmer[]) =>
  remember((older: ClubRecord[]) => {
    const club = clubOf(swimmers);
    const any: ClubSources = { swimmers, older, club: null, clubName: club?.name ?? null };
    return { any, club: { ...any, club } };
  }),
);

export const boardOf = remember((sources: ClubSources) => recordBoard(sources));

/** What the record board and a meet's report are made from. */
export function useClubSources(): Loadable<ClubSources> {
  const saved = useClubSwimmers();
  const olderRecords = useOlderRecords();
  const swimmers = saved.data;
  const older = olderRecords.data;
  const swumFor = useAtomValue(swumForAtom);
  const sources = swimmers && older && sourcesOf(swimmers)(older)[swumFor];
  return withData([saved, olderRecords], sources);
}

/** For a club that has changed its name, or whose files spell it in several ways. */
export function SwumForChip({ clubName }: { clubName: string }) {
  const [swumFor, setSwumFor] = useAtom(swumForAtom);
  return (
    <SelectChip<typeof swumFor>
      label="Count times swum for"
      value={swumFor}
      options={[
        { value: 'club', label: clubName, detail: 'Leaves out times swum for another team or unattached' },
        { value: 'any', label: 'Any team', detail: 'Every time of everyone on the roster' },
      ]}
      onChange={setSwumFor}
    />
  );
}
