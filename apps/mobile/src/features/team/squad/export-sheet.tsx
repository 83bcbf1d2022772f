import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { useAction } from '@/sync/use-action';
import { shareFile } from '@/platform/share-file';
import { Failure } from '@/shell/failure';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { fetchEntriesFile, type Entered } from './data';

interface ExportProps {
  planId: string;
  team?: Entered['grantedTeams'][number];
}

function Export({ planId, team }: ExportProps) {
  const file = useAction(async () => {
    const { base64, notes, ...named } = await fetchEntriesFile(planId, team?.id);
    await shareFile({ ...named, content: base64, encoding: 'base64' });
    return notes;
  });

  return (
    <Column gap="sm">
      <Button
        kind={team ? 'secondary' : 'primary'}
        icon={team ? FileText : FileSpreadsheet}
        label={team ? `SDIF file for ${team.name}` : 'Spreadsheet'}
        busy={file.isPending}
        onPress={file.mutate}
      />
      <Text variant="small" tone="muted">
        {team
          ? "For the meet's host only: it holds birth dates and member ids. Official times only, and no event numbers. It has not been tried in Meet Manager, so ask the host to check it."
          : 'Each entry with its time, where and when it was swum, and the cut.'}
      </Text>
      <Failure
        error={file.error}
        unreachable="The file needs a connection. Your entries are safe on this device."
      />
      {file.data?.map((note) => (
        <Notice key={note}>{note}</Notice>
      ))}
    </Column>
  );
}

export function ExportSheet({ entered, onClose }: { entered: Entered; onClose: () => void }) {
  const { planId, grantedTeams } = entered;
  return (
    <Sheet title="Export entries" onClose={onClose}>
      <Export planId={planId} />
      {grantedTeams.map((team) => (
        <Export key={team.id} planId={planId} team={team} />
      ))}
      {grantedTeams.length === 0 && (
        <Notice tone="muted">
          For exact ages and an SDIF entries file, ask whoever runs this server to grant you your team.
        </Notice>
      )}
    </Sheet>
  );
}
