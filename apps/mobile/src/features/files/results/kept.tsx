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
}

export function seeCuts([only, ...more]: Swimmer[]) {
  router.dismissTo('/swimmers');
  if (only && more.length === 0) router.push(profileLink(only.id));
}

export function Kept({
  kept: { swimCount, swimmers, fileIds },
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
      <Button label="See the cuts" onPress={() => seeCuts(swimmers)} />
      <Button kind="quiet" label="Undo" busy={undo.isPending} onPress={undo.mutate} />
    </EmptyState>
  );
}
