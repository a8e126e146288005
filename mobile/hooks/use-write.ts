import { useMutation, useQueryClient, type UseMutationOptions } from '@tanstack/react-query';

/**
 * A change on the server. Afterwards everything on screen is read again, also after a failure: a call
 * that timed out may have been saved, and one that was refused shows that something else has changed.
 */
export function useWrite<Result, Input = void>(
  write: (input: Input) => Promise<Result>,
  options?: Pick<UseMutationOptions<Result, Error, Input>, 'onSuccess' | 'onError'>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    mutationFn: write,
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
