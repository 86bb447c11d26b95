import type { Repositories } from '@domain/repositories';
import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import { useAppContext } from './use-app-context';

/**
 * Reads from the database, and reads again after every change to the collection. `queryKey` lists
 * every value that `load` depends on. The result is undefined until the first load ends; when the key
 * changes, the previous result stays until the new one arrives. An error goes to the error boundary.
 */
export function useCollectionQuery<Value>(
  queryKey: QueryKey,
  load: (repositories: Repositories) => Promise<Value>,
): Value | undefined {
  const { repositories } = useAppContext();
  return useQuery({ queryKey, queryFn: () => load(repositories), placeholderData: keepPreviousData }).data;
}
