import type { IconName } from '@presentation/components/media/icon';
import { cookbookDetailStrings } from '@presentation/strings/cookbooks';

interface RecipeMove {
  name: string;
  label: string;
  icon: IconName;
  targetIndex: number;
}

/** Returns the alternatives to a drag for the row at `index`. No two have the same target. */
export function listRecipeMoves(index: number, recipeCount: number): RecipeMove[] {
  const lastIndex = recipeCount - 1;
  const moves = [
    { name: 'moveToTop', icon: 'arrow-up-circle-outline', targetIndex: 0, isOffered: index > 1 },
    { name: 'moveUp', icon: 'arrow-up', targetIndex: index - 1, isOffered: index > 0 },
    { name: 'moveDown', icon: 'arrow-down', targetIndex: index + 1, isOffered: index < lastIndex },
    {
      name: 'moveToBottom',
      icon: 'arrow-down-circle-outline',
      targetIndex: lastIndex,
      isOffered: index < lastIndex - 1,
    },
  ] as const;
  return moves
    .filter((move) => move.isOffered)
    .map(({ isOffered, ...move }) => ({ ...move, label: cookbookDetailStrings.moves[move.name] }));
}
