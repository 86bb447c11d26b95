import { playImpactHaptic, playSelectionHaptic } from '@presentation/haptics';
import { editorStrings } from '@presentation/strings/editor';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View, type AccessibilityActionEvent, type ViewProps } from 'react-native';
import Sortable, { type SortableGridProps } from 'react-native-sortables';
import { useEditor } from './editor-context';

export type MoveHandler = (fromIndex: number, toIndex: number) => void;

/** A list or grid whose items drag by their ReorderHandle. The editor scrolls along with a drag. */
export function ReorderGrid<Item>({
  onMove,
  ...gridProps
}: SortableGridProps<Item> & { onMove: MoveHandler }): ReactNode {
  const { scrollRef } = useEditor();
  return (
    <Sortable.Grid
      customHandle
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
  );
}

interface ReorderHandleProps extends Pick<ViewProps, 'style' | 'children'> {
  itemLabel: string;
  index: number;
  isLast: boolean;
  onMove: MoveHandler;
}

/** Starts a drag. For a screen reader it has actions that move the item by one position. */
export function ReorderHandle({
  itemLabel,
  index,
  isLast,
  onMove,
  ...viewProps
}: ReorderHandleProps): ReactNode {
  const actions = [
    ...(index === 0 ? [] : [{ name: 'moveEarlier', label: editorStrings.moveEarlier }]),
    ...(isLast ? [] : [{ name: 'moveLater', label: editorStrings.moveLater }]),
  ];

  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (!actions.some((action) => action.name === actionName)) return;
    const toIndex = actionName === 'moveEarlier' ? index - 1 : index + 1;
    onMove(index, toIndex);
    AccessibilityInfo.announceForAccessibility(editorStrings.formatMoved(toIndex + 1));
  }

  return (
    <Sortable.Handle>
      <View
        accessible
        role="button"
        aria-label={editorStrings.formatReorderLabel(itemLabel)}
        accessibilityActions={actions}
        onAccessibilityAction={handleAction}
        {...viewProps}
      />
    </Sortable.Handle>
  );
}
