import { doubtLine } from '@swimtrack/core/season-planning/reason';
import { doubtsOfCuts } from '@swimtrack/core/season-planning/verdict';
import { useCallback, useMemo, useState } from 'react';
import type { SwimmerProfile } from '@/resources/swimmers';
import type { PlannedMeet } from '@/resources/target-meets';
import { editMeet } from '@/parts/meets/meet-rules';
import { useChosenGroup } from '@/parts/swimmers/training-group';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { toast } from '@/ui/toast';
import { columnsOf } from './columns';
import type { Entered } from './data';
import { EntryBar } from './entry-bar';
import { FilterChips, filtered, NO_FILTERS } from './filters';
import { MemberSheet } from './member-sheet';
import { memberAt, type Member } from './members';
import { SquadGrid } from './squad-grid';
import { toggleEntry } from './toggle-entry';

export interface SquadProps {
  meet: PlannedMeet;
  profiles: SwimmerProfile[];
  entered: Entered;
}

export function SquadEntries({ meet, profiles, entered }: SquadProps) {
  const { terms } = entered;
  const { eventFile } = terms.rules;
  const [filters, setFilters] = useState(NO_FILTERS);
  const [openId, setOpenId] = useState<string>();
  const members = useMemo(
    () => profiles.map((profile) => memberAt(meet, terms, profile)),
    [meet, terms, profiles],
  );
  const group = useChosenGroup();
  const passing = filtered(members, filters, entered).filter(({ id }) => group.includes(id));
  // The same swimmers stay the same list, so that an entry sorts nothing again.
  const [shown, setShown] = useState(passing);
  if (shown.length !== passing.length || shown.some((member, at) => member !== passing[at]))
    setShown(passing);
  // An event file's age groups swim on different days, so its columns follow the filters.
  const inColumns = eventFile ? shown : members;
  const allColumns = useMemo(() => columnsOf(inColumns, eventFile), [inColumns, eventFile]);
  const doubts = doubtLine({ doubts: doubtsOfCuts(meet) });
  const open = members.find(({ id }) => id === openId);

  // The rows keep the same handlers, so that an entry redraws only its own row.
  const onOpen = useCallback(({ id }: Member) => setOpenId(id), []);
  const onToggle = useCallback(
    async (member: Member, event: string) => {
      const refusal = await toggleEntry(terms, member, event);
      if (refusal) toast(refusal);
    },
    [terms],
  );

  return (
    <>
      {!meet.firstDay && (
        <Notice action={<Button kind="quiet" label="Set it" onPress={() => editMeet(meet)} />}>
          Ages go by the meet’s first day, which is not set.
        </Notice>
      )}
      {doubts ? <Notice>{`Check before entering: ${doubts}.`}</Notice> : null}
      <Row wrap>
        <FilterChips filters={filters} onChange={setFilters} planId={terms.planId} />
      </Row>
      <SquadGrid members={shown} {...{ allColumns, entered, onOpen, onToggle }} />
      <EntryBar {...{ entered, members, shown }} />
      {open && <MemberSheet member={open} entered={entered} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
