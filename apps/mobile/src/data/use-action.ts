import { useMutation } from '@tanstack/react-query';

/** Something a button does once. It is tried at once even with no signal, and says why it failed. */
export const useAction = <Result, Input = void>(
  mutationFn: (input: Input) => Promise<Result>,
  onError?: (error: Error) => void,
) => useMutation({ mutationFn, onError, networkMode: 'always', gcTime: 0 });
