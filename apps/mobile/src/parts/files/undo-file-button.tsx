import { undoFiles } from '@/resources/kept-swims';
import { useAction } from '@/sync/use-action';
import { Button } from '@/ui/button';
import { toast } from '@/ui/toast';

export function UndoFileButton({
  file: { id, name },
  label,
}: {
  file: { id: string; name: string };
  label: string;
}) {
  const undo = useAction(
    () => undoFiles([id]).then(() => toast(`Undid ${name}. Open it again to get its swims back.`)),
    ({ message }) => toast(`Couldn't undo ${name}. ${message}`),
  );
  return (
    <Button
      kind="quiet"
      label={label}
      spokenLabel={`Undo ${name}`}
      busy={undo.isPending}
      onPress={undo.mutate}
    />
  );
}
