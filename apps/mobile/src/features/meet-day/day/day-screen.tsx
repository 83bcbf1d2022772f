import { router } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import Timer from 'lucide-react-native/icons/timer';
import { useCallback, useMemo, useState } from 'react';
import { resultLink } from '@/parts/meet-day/links';
import { isSquad, meetDates } from '@/parts/meet-day/wording';
import { SharePicture } from '@/parts/share-picture';
import { useChosenGroup } from '@/parts/swimmers/training-group';
import type { Program } from '@/resources/meet-program';
import { Screen } from '@/shell/screen';
import { useToday } from '@/sync/today';
import { Button, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { joinFacts } from '@/ui/wording';
import { useMeaning } from '../meaning';
import { MeetSheet } from '../meet-sheet';
import { NoCutsNotice } from '../no-cuts-notice';
import { TimeSheet } from '../result/time-sheet';
import { WithProgram } from '../with-program';
import { AddSwimSheet } from './add-swim-sheet';
import { DayActions, printDay } from './day-actions';
import { FamilyDay } from './family-day';
import { SquadDay } from './squad-day';
import { SummaryCard, timedSwims } from './summary-card';
import { WrapUp } from './wrap-up';

type Open = { sheet: 'time' | 'swim' | 'meet' | 'summary'; swimId?: string };

function Day({ whole }: { whole: Program }) {
  const today = useToday();
  const group = useChosenGroup();
  const isOfSquad = isSquad(whole);
  const program = useMemo(
    () =>
      isOfSquad
        ? { ...whole, swims: whole.swims.filter(({ swim }) => group.includes(swim.swimmerId)) }
        : whole,
    [whole, isOfSquad, group],
  );
  const meaning = useMeaning(program);
  const [open, setOpen] = useState<Open | null>(null);
  const close = () => setOpen(null);
  const { meet, swims } = program;
  const chosen = swims.find(({ swim }) => swim.id === open?.swimId);
  const hasTimes = timedSwims(swims).length > 0;

  const ahead = swims.filter(({ isOver }) => !isOver);

  const share = () => setOpen({ sheet: 'summary' });
  const meetDayId = meet.id;
  const openSwim = useCallback(
    (id: string, hasTime: boolean) =>
      hasTime ? router.push(resultLink({ id, meetDayId })) : setOpen({ sheet: 'time', swimId: id }),
    [meetDayId],
  );
  // Opening a sheet must not draw a squad's hundreds of rows again.
  const list = useMemo(() => {
    const List = isOfSquad ? SquadDay : FamilyDay;

    return <List program={program} meaning={meaning} onOpen={openSwim} />;
  }, [isOfSquad, program, meaning, openSwim]);

  return (
    <Screen
      title={meet.name}
      subtitle={joinFacts(meetDates(meet, today), meet.course, 'works with no signal')}
      back="/swimmers"
      narrow
      actions={
        <>
          {isOfSquad && swims.length > 0 && (
            <IconButton
              icon={Printer}
              label="Print"
              tone="accent"
              onPress={() => printDay(program, meaning)}
            />
          )}
          {hasTimes && ahead.length > 0 && (
            <IconButton icon={Share} label="Share the meet" tone="accent" onPress={share} />
          )}
        </>
      }
    >
      {whole.swims.length === 0 ? (
        <EmptyState
          icon={Timer}
          title="No swims yet"
          message="Add them by hand, or open the heat sheet when it is out."
        >
          <Button label="Add the first swim" onPress={() => setOpen({ sheet: 'swim' })} />
        </EmptyState>
      ) : (
        <>
          {hasTimes && ahead.length === 0 && <WrapUp swims={swims} meaning={meaning} onShare={share} />}
          <NoCutsNotice meaning={meaning} />
          {list}
        </>
      )}
      <DayActions
        program={program}
        meaning={meaning}
        onAdd={() => setOpen({ sheet: 'swim' })}
        onEdit={() => setOpen({ sheet: 'meet' })}
      />
      {open?.sheet === 'time' && chosen && (
        <TimeSheet
          item={chosen}
          program={whole}
          meaning={meaning}
          onClose={close}
          onSaved={() => isOfSquad || router.push(resultLink(chosen.swim))}
          onChange={() => setOpen({ ...open, sheet: 'swim' })}
        />
      )}
      {open?.sheet === 'swim' && <AddSwimSheet program={program} before={chosen?.swim} onClose={close} />}
      {open?.sheet === 'meet' && <MeetSheet meet={meet} onClose={close} />}

      {open?.sheet === 'summary' && (
        <SharePicture title="Share the meet" name={meet.name} onClose={close}>
          <SummaryCard program={program} swims={swims} meaning={meaning} />
        </SharePicture>
      )}
    </Screen>
  );
}

export const MeetDayScreen = () => <WithProgram>{(program) => <Day whole={program} />}</WithProgram>;
