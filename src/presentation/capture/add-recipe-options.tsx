import type { ReactNode } from 'react';

export function AddRecipeOptions(_props: { onChosen?: () => void }): ReactNode {
  return null;
}
