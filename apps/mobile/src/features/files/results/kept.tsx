import type { Swimmer } from '@swimtrack/api/swimmers';
import { countOf } from '@swimtrack/core/numbers';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { profileLink } from '@/parts/swimmers/links';
import { undoFiles } from '@/resources/kept-swims';
import { useAction } from '@/sync/use-action';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { toast } from '@/ui/toast';

export interface KeptSummary {
  swimCount: number;
  swimmers: Swimmer[];
  fileIds: string[];
  /** The meet, where the swims are a squad's. */
  reportOn?: string;
}

export function seeCuts([only, ...more]: Swimmer[]) {
  router.dismissTo('/swimmers');
  if (only && more.length === 0) router.push(profileLink(only.id));
}

function seeReport(meet: string) {
  router.dismissTo('/swimmers/coach');
  router.push({ pathname: '/swimmers/report', params: { meet } });
}

export function Kept({
  kept: { swimCount, swimmers, fileIds, reportOn },
  onUndone,
}: {
  kept: KeptSummary;
  onUndone: () => void;
}) {
  const undo = useAction(
    () => undoFiles(fileIds).then(onUndone),
    ({ message }) => toast(`Couldn't undo it. ${message}`),
  );
  const whose = swimmers.length === 1 ? swimmers[0]?.name : countOf(swimmers.length, 'swimmer');
  return (
    <EmptyState
      icon={CircleCheck}
      title={`Kept ${countOf(swimCount, 'swim')} for ${whose}`}
      message="They now count for cuts, goals and IMX."
    >
      {reportOn && <Button label="See the meet report" onPress={() => seeReport(reportOn)} />}
      <Button
        kind={reportOn ? 'secondary' : 'primary'}
        label="See the cuts"
        onPress={() => seeCuts(swimmers)}
      />
      <Button kind="quiet" label="Undo" busy={undo.isPending} onPress={undo.mutate} />
    </EmptyState>
  );
}
