import { formatDate } from '@swimtrack/core/calendar';
import { countOf } from '@swimtrack/core/numbers';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { WithOpenedFiles } from '@/parts/files/with-opened-files';
import { useOpenedFiles, type OpenedFile } from '@/resources/files';
import { Loaded } from '@/shell/loaded';
import { Screen } from '@/shell/screen';
import { joinFacts } from '@/ui/wording';
import { Kept, type KeptSummary } from './kept';
import { ResultsReview } from './review';
import { useReview } from './use-review';

function Reviewing({ files, onKept }: { files: OpenedFile[]; onKept: (kept: KeptSummary) => void }) {
  return (
    <Loaded from={useReview(files)}>
      {(review) => <ResultsReview files={files} review={review} onKept={onKept} />}
    </Loaded>
  );
}

function Results({ files }: { files: OpenedFile[] }) {
  const [kept, setKept] = useState<KeptSummary>();
  return kept ? (
    <Kept kept={kept} onUndone={() => setKept(undefined)} />
  ) : (
    <Reviewing files={files} onKept={setKept} />
  );
}

function headingOf(files: OpenedFile[]) {
  const [meet, ...more] = files.flatMap(({ contents }) => contents.meets);
  const source = files.length > 1 ? countOf(files.length, 'file') : files[0]?.name;
  if (!meet || more.length > 0)
    return { title: meet ? `${more.length + 1} meets` : 'Results', subtitle: source };
  return {
    title: meet.name,
    subtitle: joinFacts(meet.startDate && formatDate(meet.startDate), meet.course, source),
  };
}

export function ResultsScreen() {
  const opened = useOpenedFiles(useLocalSearchParams<{ files?: string }>().files);
  return (
    <Screen {...headingOf(opened)} back="/swimmers" scroll={false} narrow>
      <WithOpenedFiles>{(files) => <Results files={files} />}</WithOpenedFiles>
    </Screen>
  );
}
