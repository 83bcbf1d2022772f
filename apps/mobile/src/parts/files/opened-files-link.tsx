import type { SavedSwimmer } from '@swimtrack/api/saved-swimmers';
import { router } from 'expo-router';
import { Button } from '@/ui/button';

/** Leads to the files that can be undone, once there are any. */
export const OpenedFilesLink = ({ saved }: { saved: readonly SavedSwimmer[] }) =>
  saved.some(({ keptRevision }) => keptRevision) ? (
    <Button kind="quiet" label="Opened files" onPress={() => router.push('/swimmers/files')} />
  ) : null;
