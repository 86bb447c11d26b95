import type { AppContext } from '@application/app-context';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useMutation } from '@tanstack/react-query';

interface StoreRequest<Outcome> {
  isWaiting: boolean;
  /** Undefined until the latest request is answered. */
  result: Outcome | undefined;
  sendRequest: () => void;
  /** Ends the wait and clears `result`. The stores cannot abort a request, so `operation` runs to its end. */
  dismissRequest: () => void;
}

export function useStoreRequest<Outcome>(
  operation: (context: AppContext) => Promise<Outcome>,
): StoreRequest<Outcome> {
  const context = useAppContext();
  const { isPending, data, mutate, reset } = useMutation({
    mutationFn: () => operation(context),
    // The default would hold the request while offline, and the user would see no failure.
    networkMode: 'always',
    throwOnError: true,
  });
  return { isWaiting: isPending, result: data, sendRequest: mutate, dismissRequest: reset };
}
