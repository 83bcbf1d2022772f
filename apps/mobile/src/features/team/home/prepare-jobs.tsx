import { recordBoard } from '@swimtrack/core/club/record-board';
import { useIsFocused } from 'expo-router';
import { memo, useDeferredValue, useMemo } from 'react';
import { useSavedProfiles } from '@/resources/swimmers';
import { useTargetMeets, type PlannedMeet } from '@/resources/target-meets';
import { useYardsticks } from '@/resources/yardsticks';
import { useWorkAhead } from '@/sync/work-ahead';
import { boardOf, useClubSources } from '../club/board-sources';
import { meetsToReport } from '../club/club-swimmers';
import { recordsBrokenAt, swimmerReportAt } from '../report/findings';
import { useEntered } from '../squad/data';
import { useChosenMeet } from '../squad/meet-choice';
import { memberAt } from '../squad/members';

function PrepareEntries({ meet }: { meet: PlannedMeet }) {
  const profiles = useSavedProfiles().data;
  const terms = useEntered(meet).data?.terms;
  useWorkAhead(
    useMemo(
      () => terms && profiles?.map((profile) => () => memberAt(meet, terms, profile)),
      [meet, terms, profiles],
    ),
  );
  return null;
}

function PrepareReportAndBoard() {
  const sources = useClubSources().data;
  const yardsticks = useYardsticks().data;
  useWorkAhead(
    useMemo(() => {
      const [latest] = sources ? meetsToReport(sources.swimmers) : [];
      if (!sources || !yardsticks || !latest) return undefined;
      return [
        ...sources.swimmers.flatMap((swimmer) => [
          () => swimmerReportAt(latest)(yardsticks)(swimmer),
          // Indexes the swimmer's times, which shortens the last two steps.
          () => recordBoard({ ...sources, swimmers: [swimmer] }),
        ]),
        () => recordsBrokenAt(latest)(sources),
        () => boardOf(sources),
      ];
    }, [sources, yardsticks]),
  );
  return null;
}

function Prepare() {
  const meet = useChosenMeet(useTargetMeets().data);
  return (
    <>
      {meet && <PrepareEntries meet={meet} />}
      <PrepareReportAndBoard />
    </>
  );
}

/** Judges the squad while the coach chooses a job. It stops once a job is open, so that edits there stay quick. */
export const PrepareJobs = memo(function PrepareJobs() {
  const isInFront = useDeferredValue(useIsFocused(), false);
  return isInFront && <Prepare />;
});
