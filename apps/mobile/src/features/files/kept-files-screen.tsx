import type { KeptFile } from '@swimtrack/api/kept-swims';
import { dateOf, formatDate } from '@swimtrack/core/calendar';
import { countOf } from '@swimtrack/core/numbers';
import FileUp from 'lucide-react-native/icons/file-up';
import { OpenFileButton } from '@/parts/files/open-file-button';
import { UndoFileButton } from '@/parts/files/undo-file-button';
import { useKeptFiles } from '@/resources/kept-swims';
import { SignedInOnly } from '@/shell/gates';
import { Loaded } from '@/shell/loaded';
import { LongList } from '@/shell/long-list';
import { Screen } from '@/shell/screen';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { joinFacts } from '@/ui/wording';

const renderRow = (file: KeptFile, at: number) => (
  <ListRow
    key={file.id}
    first={at === 0}
    title={file.name}
    subtitle={joinFacts(
      countOf(file.swimCount, 'swim'),
      file.addedCount > 0 && `added ${countOf(file.addedCount, 'swimmer')}`,
      formatDate(dateOf(new Date(file.keptAt))),
    )}
    trailing={<UndoFileButton file={file} label="Undo" />}
  />
);

function Files({ files }: { files: KeptFile[] }) {
  if (files.length === 0) {
    return (
      <EmptyState
        icon={FileUp}
        title="No files yet"
        message="Open the results that a meet posted: a PDF, a saved page, a zip or a spreadsheet."
      >
        <OpenFileButton />
      </EmptyState>
    );
  }
  const footer = (
    <Text variant="small" tone="muted">
      Undo removes a file’s swims, and the swimmers it added who have nothing else. Times that it replaced
      come back.
    </Text>
  );
  return (
    <LongList
      items={files}
      keyOf={({ id }) => id}
      renderRow={renderRow}
      header={<OpenFileButton />}
      footer={footer}
    />
  );
}

export function KeptFilesScreen() {
  const files = useKeptFiles();
  return (
    <Screen title="Opened files" back="/swimmers" scroll={false} narrow>
      <SignedInOnly reason="Open a meet’s results to see what they earned.">
        <Loaded from={files}>{(kept) => <Files files={kept} />}</Loaded>
      </SignedInOnly>
    </Screen>
  );
}
