import { Touchable, type TouchableProps } from '@presentation/components/buttons/touchable';
import { listItemMoves, type ItemMove } from '@presentation/components/lists/item-moves';
import { ListRow } from '@presentation/components/lists/list-row';
import { RowGroup } from '@presentation/components/lists/row-group';
import { Sheet } from '@presentation/components/sheets/sheet';
import { AppText } from '@presentation/components/text/app-text';
import { reorderStrings } from '@presentation/strings/reorder';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, type AccessibilityActionEvent } from 'react-native';
import Sortable from 'react-native-sortables';
import { DRAG_ACTIVATION_DELAY_MS, useReorderGrid } from './reorder-grid';

interface ReorderHandleProps extends Pick<TouchableProps, 'style' | 'children'> {
  itemLabel: string;
  index: number;
}

/** A long press starts a drag. A tap lists the moves, which are also the accessibility actions. */
export function ReorderHandle({ itemLabel, index, ...viewProps }: ReorderHandleProps): ReactNode {
  const { layout, itemCount, onMove } = useReorderGrid();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const moves = listItemMoves(layout, index, itemCount);
  const label = reorderStrings.formatHandleLabel(itemLabel);

  function applyMove({ targetIndex }: ItemMove): void {
    setIsSheetOpen(false);
    onMove(index, targetIndex);
    AccessibilityInfo.announceForAccessibility(reorderStrings.formatMoved(targetIndex + 1));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const move = moves.find(({ name }) => name === nativeEvent.actionName);
    if (move !== undefined) applyMove(move);
  }

  return (
    <Sortable.Handle>
      <Touchable
        aria-label={label}
        aria-disabled={moves.length === 0}
        accessibilityActions={moves.map((move) => ({ name: move.name, label: move.label }))}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => setIsSheetOpen(moves.length > 0)}
        // With onLongPress set, the release that ends a drag does not call onPress.
        onLongPress={() => undefined}
        delayLongPress={DRAG_ACTIVATION_DELAY_MS}
        {...viewProps}
      />
      {isSheetOpen && (
        <Sheet title={label} onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            {moves.map((move) => (
              <ListRow
                key={move.name}
                icon={move.icon}
                title={move.label}
                trailing={null}
                onPress={() => applyMove(move)}
              />
            ))}
          </RowGroup>
          <AppText variant="caption" color="textSecondary" isCentered>
            {reorderStrings.dragTip}
          </AppText>
        </Sheet>
      )}
    </Sortable.Handle>
  );
}
