import type { CollectionCounts } from '@domain/backup/collection';
import { useCollectionQuery } from './use-collection-query';

export function useCollectionCounts(): CollectionCounts | undefined {
  return useCollectionQuery(['collectionCounts'], ({ collection }) => collection.getCounts());
}
