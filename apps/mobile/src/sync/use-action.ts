import { useIsMutating, useMutation } from '@tanstack/react-query';

export const useIsAnyActionPending = (): boolean => useIsMutating() > 0;

/**
 * Something a button does. It is tried at once even with no signal, says why it failed, and ignores a second
 * press, or Enter, while it is under way.
 */
export function useAction<Result, Input = void>(
  mutationFn: (input: Input) => Promise<Result>,
  onError?: (error: Error) => void,
) {
  const action = useMutation({ mutationFn, onError, networkMode: 'always', gcTime: 0 });
  const mutate: typeof action.mutate = (...input) => {
    if (!action.isPending) action.mutate(...input);
  };
  return { ...action, mutate };
}
