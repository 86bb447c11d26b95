import { reorderStrings } from '@presentation/strings/reorder';
import type { IconName } from '../media/icon';

const ICONS = {
  list: {
    moveToStart: 'arrow-up-circle-outline',
    moveEarlier: 'arrow-up',
    moveLater: 'arrow-down',
    moveToEnd: 'arrow-down-circle-outline',
  },
  photoGrid: {
    moveToStart: 'image-outline',
    moveEarlier: 'arrow-back',
    moveLater: 'arrow-forward',
    moveToEnd: 'arrow-forward-circle-outline',
  },
} as const;

export type ItemLayout = keyof typeof ICONS;

export interface ItemMove {
  name: string;
  label: string;
  icon: IconName;
  targetIndex: number;
}

/** Returns the alternatives to a drag for the item at `index`. No two have the same targetIndex. */
export function listItemMoves(layout: ItemLayout, index: number, itemCount: number): ItemMove[] {
  const lastIndex = itemCount - 1;
  // Index 0 of a photoGrid is the cover, so the move to it is named for that from index 1 as well.
  const isGrid = layout === 'photoGrid';
  const moves = [
    { name: 'moveToStart', targetIndex: 0, isAvailable: index > (isGrid ? 0 : 1) },
    { name: 'moveEarlier', targetIndex: index - 1, isAvailable: index > (isGrid ? 1 : 0) },
    { name: 'moveLater', targetIndex: index + 1, isAvailable: index < lastIndex },
    { name: 'moveToEnd', targetIndex: lastIndex, isAvailable: index < lastIndex - 1 },
  ] as const;
  return moves
    .filter((move) => move.isAvailable)
    .map(({ name, targetIndex }) => ({
      name,
      targetIndex,
      label: reorderStrings[layout][name],
      icon: ICONS[layout][name],
    }));
}
