import { useState } from 'react';

export interface IdSelection {
  /** In the order of selection. */
  selectedIds: ReadonlySet<string>;
  toggleId: (id: string) => void;
  replaceIds: (ids: Iterable<string>) => void;
}

export function useIdSelection(): IdSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());

  function toggleId(id: string): void {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (previousIds.has(id)) nextIds.delete(id);
      else nextIds.add(id);
      return nextIds;
    });
  }

  return { selectedIds, toggleId, replaceIds: (ids) => setSelectedIds(new Set(ids)) };
}
