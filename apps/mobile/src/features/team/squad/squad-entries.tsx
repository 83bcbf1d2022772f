import { doubtLine } from '@swimtrack/core/season-planning/reason';
import { doubtsOfCuts } from '@swimtrack/core/season-planning/verdict';
import { useCallback, useMemo, useState } from 'react';
import type { SwimmerProfile } from '@/resources/swimmers';
import type { PlannedMeet } from '@/resources/target-meets';
import { editMeet } from '@/parts/meets/meet-rules';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { toast } from '@/ui/toast';
import { eventsOf } from './columns';
import type { Entered } from './data';
import { EntryBar } from './entry-bar';
import { FilterChips, NO_FILTERS, passes } from './filters';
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
  const [filters, setFilters] = useState(NO_FILTERS);
  const [openId, setOpenId] = useState<string>();
  const members = useMemo(() => profiles.map(memberAt(meet)), [meet, profiles]);
  const shown = useMemo(() => members.filter((member) => passes(filters, member)), [members, filters]);
  const eventList = useMemo(() => eventsOf(members).join(), [members]);
  const events = useMemo(() => eventList.split(',').filter(Boolean), [eventList]);
  const doubts = doubtLine({ doubts: doubtsOfCuts(meet) });
  const open = members.find(({ id }) => id === openId);

  // The rows keep the same handlers, so that an entry redraws only its own row.
  const { planId, limit } = entered;
  const onOpen = useCallback(({ id }: Member) => setOpenId(id), []);
  const onToggle = useCallback(
    async (member: Member, event: string) => {
      const refusal = await toggleEntry({ planId, limit }, member, event);
      if (refusal) toast(refusal);
    },
    [planId, limit],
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
        <FilterChips filters={filters} onChange={setFilters} entered={entered} />
      </Row>
      <SquadGrid members={shown} {...{ events, entered, onOpen, onToggle }} />
      <EntryBar entered={entered} shown={shown} />
      {open && <MemberSheet member={open} entered={entered} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
