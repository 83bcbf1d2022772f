import type { EventFile } from '@swimtrack/core/meet-entries/event-file';
import type { CutRow } from '@swimtrack/core/own-cuts/rows';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { targetMeetLink } from '@/parts/meets/links';
import { useChooseMeet } from '@/parts/meets/squad-meet';
import { saveOwnCuts } from '@/resources/own-standards';
import { useSelectedSwimmer } from '@/resources/swimmers';
import { blankMeetPlan, saveMeet } from '@/resources/target-meets';
import { toast } from '@/ui/toast';
import { useOpenTable } from '../table-choice';
import type { Saving } from './cuts-editor';
import type { Facts } from './draft';
import { useOrigin } from './use-origin';

/** What an event file says that a table's facts cannot hold. */
function rulesOf({ ageUpDate, startDate, course, courses }: EventFile, rows: CutRow[]) {
  const accepted = [...new Set([course, ...courses])].filter((each) =>
    rows.some((row) => row.course === each),
  );
  return {
    ageDate: ageUpDate === startDate ? null : ageUpDate,
    courses: accepted.length > 0 ? accepted : null,
  };
}

/** Saves new cuts, puts their meet in the season plan, and ends on the answer: the swimmer's events there, or the squad's. */
export function useFirstSave({ type }: Facts, eventFile?: EventFile | null): Saving {
  const [id] = useState(randomUUID);
  const selected = useSelectedSwimmer();
  const { swimmerId = selected?.id, for: whom } = useOrigin();
  const showInSquad = useChooseMeet();
  const openTable = useOpenTable();
  const isMeet = type !== 'motivational';
  return {
    label: isMeet ? 'Save and aim for this meet' : 'Save these cuts',
    wantsDates: isMeet,
    async save({ facts, rows }) {
      await saveOwnCuts(id, { ...facts, times: rows });
      if (isMeet)
        await saveMeet(facts.name, blankMeetPlan(id), {
          ...blankMeetPlan(id),
          ...(eventFile && rulesOf(eventFile, rows)),
        });
      return () => {
        openTable(id);
        if (isMeet && whom === 'squad') {
          showInSquad(id);
          router.navigate('/swimmers/squad', { withAnchor: true });
        } else if (isMeet && swimmerId) router.push(targetMeetLink(swimmerId, id), { withAnchor: true });
        else toast(isMeet ? 'Saved. Add a swimmer to see which events they have.' : 'Saved');
      };
    },
  };
}
