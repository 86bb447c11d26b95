import type { ItemLayout } from '@presentation/components/lists/item-moves';
import { playImpactHaptic, playSelectionHaptic } from '@presentation/haptics';
import { createContext, use, type ReactNode } from 'react';
import Sortable, { type SortableGridProps } from 'react-native-sortables';
import { useEditor } from './editor-context';

export type MoveHandler = (fromIndex: number, toIndex: number) => void;

export const DRAG_ACTIVATION_DELAY_MS = 200;

interface ReorderOptions {
  layout: ItemLayout;
  /** The number of movable items, which come first in `data`. */
  itemCount: number;
  onMove: MoveHandler;
}

const ReorderGridContext = createContext<ReorderOptions | null>(null);

export function useReorderGrid(): ReorderOptions {
  const options = use(ReorderGridContext);
  if (options === null) throw new Error('useReorderGrid was called outside ReorderGrid');
  return options;
}

/** A list or grid whose items drag by their ReorderHandle. The editor scrolls along with a drag. */
export function ReorderGrid<Item>({
  layout,
  itemCount,
  onMove,
  ...gridProps
}: SortableGridProps<Item> & ReorderOptions): ReactNode {
  const { scrollRef } = useEditor();
  return (
    <ReorderGridContext value={{ layout, itemCount, onMove }}>
      <Sortable.Grid
        customHandle
        dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
        scrollableRef={scrollRef}
        enableActiveItemSnap={false}
        inactiveItemOpacity={0.7}
        // The keyboard avoidance measures a row as soon as it is inserted or moved down.
        itemsLayoutTransitionMode="reorder"
        itemEntering={null}
        itemExiting={null}
        onDragStart={playImpactHaptic}
        onOrderChange={playSelectionHaptic}
        onDragEnd={({ fromIndex, toIndex }) => onMove(fromIndex, toIndex)}
        {...gridProps}
      />
    </ReorderGridContext>
  );
}
