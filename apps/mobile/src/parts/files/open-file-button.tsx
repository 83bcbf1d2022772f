import FileUp from 'lucide-react-native/icons/file-up';
import type { ComponentProps } from 'react';
import { pickFiles } from '@/platform/pick-file';
import { openFiles, type OpenChoices } from '@/resources/opening';
import { Button } from '@/ui/button';
import { toast } from '@/ui/toast';

/** Shows the system's picker, and opens what is picked. */
export const pickAndOpen = (choices?: OpenChoices): Promise<void> =>
  pickFiles().then(
    (files) => openFiles(files, choices),
    (error: Error) => toast(`Couldn't open that file. ${error.message}`),
  );

type OpenFileButtonProps = OpenChoices &
  Partial<Pick<ComponentProps<typeof Button>, 'label' | 'kind' | 'grow'>>;

export function OpenFileButton({ answers, params, ...button }: OpenFileButtonProps) {
  return (
    <Button label="Open a file" icon={FileUp} {...button} onPress={() => pickAndOpen({ answers, params })} />
  );
}
