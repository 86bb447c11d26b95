import type { ReactNode } from 'react';

export function MoveToCookbookSheet(_props: {
  recipeIds: string[];
  onDone: () => void;
  onClose: () => void;
}): ReactNode {
  return null;
}
