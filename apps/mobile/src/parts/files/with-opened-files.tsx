import { useLocalSearchParams } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import { Fragment, type ReactNode } from 'react';
import { useOpenedFiles, type OpenedFile } from '@/resources/files';
import { EmptyState } from '@/ui/empty-state';
import { OpenFileButton } from './open-file-button';

/** Gives a screen the files that were opened for it, and asks for them again after a reload. */
export function WithOpenedFiles({
  children,
}: {
  children: (files: [OpenedFile, ...OpenedFile[]]) => ReactNode;
}) {
  const ids = useLocalSearchParams<{ files?: string }>().files;
  const files = useOpenedFiles(ids);
  if (files.length > 0)
    return <Fragment key={ids}>{children(files as [OpenedFile, ...OpenedFile[]])}</Fragment>;
  return (
    <EmptyState
      icon={FileUp}
      title="No file is open"
      message="Files are not stored, so open it again to go on."
    >
      <OpenFileButton />
    </EmptyState>
  );
}
