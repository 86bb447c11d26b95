import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useAppContext } from './hooks/use-app-context';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The database is local and reports its own changes. Only open screens keep a result.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false, throwOnError: true },
    },
  });
}

async function reloadQueries(queryClient: QueryClient): Promise<void> {
  // A load that is under way may have read some of its rows before the change.
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}

/** The one mechanism that reloads open screens after a write. */
export function CollectionQueryProvider({ children }: { children: ReactNode }): ReactNode {
  const { onCollectionChanged } = useAppContext();
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () => onCollectionChanged(() => void reloadQueries(queryClient)),
    [onCollectionChanged, queryClient],
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
