import { countOf } from '@swimtrack/core/numbers';
import { cutsCsv } from '@swimtrack/core/own-cuts/csv';
import { cutRowsOf } from '@swimtrack/core/own-cuts/rows';
import type { Publication } from '@swimtrack/core/standards/publication';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { addCutsLink } from '@/parts/meets/links';
import { shareFile } from '@/platform/share-file';
import { deleteOwnCuts } from '@/resources/own-standards';
import { unsaveSet, useSavedStandards } from '@/resources/standards';
import { useMeetPlans } from '@/resources/target-meets';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { ListRow } from '@/ui/list-row';
import { toast } from '@/ui/toast';

const share = (publication: Publication) =>
  shareFile({
    name: `${publication.name.slice(0, 60)}.csv`,
    mimeType: 'text/csv',
    content: cutsCsv(publication, cutRowsOf(publication)),
  }).catch((error: Error) => toast(`Couldn't share the sheet. ${error.message}`));

function OwnActions({ publication }: { publication: Publication }) {
  const { id, name } = publication;
  const saved = useSavedStandards().data ?? [];
  const meets = useMeetPlans().data?.filter(({ publicationId }) => publicationId === id).length ?? 0;

  async function remove() {
    const message = [
      `${name} goes from every device.`,
      meets > 0 && `The season plan loses ${countOf(meets, 'meet')} with these cuts, and any entries.`,
      'A goal made from one of them keeps its time.',
    ];
    const question = {
      title: 'Delete these cuts?',
      message: message.filter(Boolean).join(' '),
      action: 'Delete',
    };
    if (!(await confirm(question))) return;
    for (const { setId, publicationId } of saved) if (publicationId === id) await unsaveSet(setId);
    await deleteOwnCuts(publication);
  }

  return (
    <Card flush>
      <ListRow
        first
        icon={Pencil}
        title="Change these cuts"
        subtitle="Times, name and dates"
        onPress={() => router.push({ pathname: '/standards/own', params: { id } })}
      />
      <ListRow
        icon={Share}
        title="Share as a sheet"
        subtitle="Another family can open it in this app"
        onPress={() => share(publication)}
      />
      <ListRow icon={Trash} title="Delete these cuts" onPress={remove} />
    </Card>
  );
}

/** What can be done with the table on show. */
export function TableActions({ publication }: { publication: Publication }) {
  if (publication.isOwn) return <OwnActions publication={publication} />;
  return (
    <Card flush>
      <ListRow
        first
        icon={Plus}
        title="Your meet is not here?"
        subtitle="Bring its cuts from a PDF or sheet, or type them"
        onPress={() => router.push(addCutsLink())}
      />
      <ListRow
        icon={Copy}
        title="Copy this table and change it"
        onPress={() => router.push({ pathname: '/standards/own', params: { copy: publication.id } })}
      />
    </Card>
  );
}
