import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { confirm } from '@/ui/confirm';

/** Asks before a screen with unsaved changes closes. After saving, call the returned function and then leave. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const [isReleased, setReleased] = useState(false);
  const stopGuarding = usePreventRemove(hasChanges && !isReleased, async ({ repeat }) => {
    const question = {
      title: 'Discard changes?',
      message: 'What you typed has not been saved.',
      action: 'Discard',
    };
    if (!(await confirm(question))) return;
    setReleased(true);
    repeat();
  });
  return () => {
    setReleased(true);
    stopGuarding();
  };
}
