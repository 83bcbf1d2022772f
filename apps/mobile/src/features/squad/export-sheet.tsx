import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { Unreachable } from '@/data/client';
import { shareFile } from '@/platform/share-file';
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

const failureOf = (error: unknown) =>
  error instanceof Unreachable
    ? 'The file needs a connection. Your entries are safe on this device.'
    : (error as Error).message;

function Export({ planId, team }: ExportProps) {
  const [outcome, setOutcome] = useState<{ isBusy?: true; failure?: string; notes?: string[] }>({});

  async function run() {
    setOutcome({ isBusy: true });
    try {
      const { base64, notes, ...file } = await fetchEntriesFile(planId, team?.id);
      await shareFile({ ...file, content: base64, encoding: 'base64' });
      setOutcome({ notes });
    } catch (error) {
      setOutcome({ failure: failureOf(error) });
    }
  }

  return (
    <Column gap="sm">
      <Button
        kind={team ? 'secondary' : 'primary'}
        icon={team ? FileText : FileSpreadsheet}
        label={team ? `SDIF file for ${team.name}` : 'Spreadsheet'}
        busy={outcome.isBusy}
        onPress={run}
      />
      <Text variant="small" tone="muted">
        {team
          ? "For the meet's host only: it holds birth dates and member ids. Official times only, and no event numbers. It has not been tried in Meet Manager, so ask the host to check it."
          : 'Each entry with its time, where and when it was swum, and the cut.'}
      </Text>
      {outcome.failure && <Notice tone="danger">{outcome.failure}</Notice>}
      {outcome.notes?.map((note) => (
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
