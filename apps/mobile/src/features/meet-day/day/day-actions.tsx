import { weekdayOf } from '@swimtrack/core/calendar';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileUp from 'lucide-react-native/icons/file-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import { pickAndOpen } from '@/parts/files/open-file-button';
import { shareCalendar } from '@/parts/meet-day/calendar-button';
import { namesIn, placeLine, swimTitle, whenLine } from '@/parts/meet-day/wording';
import { sharePdf } from '@/platform/pdf/share-pdf';
import { meetDayWrites } from '@/resources/meet-days';
import type { Program } from '@/resources/meet-program';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { toast } from '@/ui/toast';
import { joinFacts } from '@/ui/wording';
import type { Meaning } from '../meaning';
import { printPages } from './print-pages';

function addToCalendar(program: Program) {
  const { id, name, firstDay, lastDay } = program.meet;
  const nameOf = namesIn(program);
  const lines = program.swims.map((item) =>
    joinFacts(
      item.date && firstDay !== lastDay && weekdayOf(item.date),
      nameOf(item),
      swimTitle(item, program),
      item.swim.eventNumber && `Event ${item.swim.eventNumber}`,
      placeLine(item),
      whenLine(item),
    ),
  );
  return shareCalendar(name, [{ uid: id, title: name, firstDay, lastDay, notes: lines.join('\n') }]);
}

async function deleteMeetDay({ meet }: Program) {
  const message =
    'Its heats, lanes and relay times go, also for anyone you share with. The swimmers keep their own times.';
  if (!(await confirm({ title: `Delete ${meet.name}?`, message, action: 'Delete' }))) return;
  router.dismissTo('/swimmers');
  await meetDayWrites.remove(meet);
}

export const printDay = (program: Program, meaning: Meaning) =>
  sharePdf(program.meet.name, ...printPages(program, meaning)).catch(() =>
    toast('Couldn’t make the PDF. Try again.'),
  );

interface DayActionsProps {
  program: Program;
  meaning: Meaning;
  onAdd: () => void;
  onEdit: () => void;
}

export function DayActions({ program, meaning, onAdd, onEdit }: DayActionsProps) {
  const { meet, swims } = program;
  return (
    <Section title="This meet">
      <Card flush>
        <ListRow first icon={Plus} title="Add a swim" onPress={onAdd} />
        <ListRow
          icon={FileUp}
          title="Open another sheet"
          subtitle="Finals, the next day or the timeline"
          onPress={() => pickAndOpen({ params: { meetDayId: meet.id } })}
        />
        {swims.length > 0 && (
          <ListRow
            icon={Printer}
            title="Print by event and heat"
            onPress={() => printDay(program, meaning)}
          />
        )}
        <ListRow icon={CalendarPlus} title="Add to calendar" onPress={() => addToCalendar(program)} />
        <ListRow icon={Pencil} title="Meet details" onPress={onEdit} />
      </Card>
      <Button kind="quiet" label="Delete this meet day" onPress={() => deleteMeetDay(program)} />
    </Section>
  );
}
