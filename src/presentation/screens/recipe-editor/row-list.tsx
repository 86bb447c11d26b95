import { updateDraft } from '@application/drafts/update-draft';
import { createRows } from '@domain/drafts/create-draft';
import { countFilledRows, listRowNumbers } from '@domain/drafts/draft-rows';
import type { RowField } from '@domain/drafts/recipe-draft';
import { Button } from '@presentation/components/buttons/button';
import { TextField } from '@presentation/components/inputs/text-field';
import { Card } from '@presentation/components/layout/card';
import { Section } from '@presentation/components/layout/section';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { editorStrings } from '@presentation/strings/editor';
import { SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useDraftState } from './editor-context';
import { EditorRow } from './editor-row';
import { ReorderGrid } from './reorder-grid';
import { useRowActions } from './use-row-actions';

/** Draggable rows are not virtualized, so the thousands of lines of a large paste would freeze the app. */
const MAX_DRAGGABLE_ROW_COUNT = 150;

/** Selects no row text; each row selects its own. */
function DraggableRows({ field }: { field: RowField }): ReactNode {
  const actions = useRowActions(field);
  const rowKeys = useDraftState(useShallow(({ draft }) => draft[field].map((row) => row.key)));
  const rowNumbers = useDraftState(useShallow(({ draft }) => listRowNumbers(draft[field])));
  const filledRowCount = useDraftState(({ draft }) => countFilledRows(draft[field]));
  const strings = editorStrings[field];
  // The ingredients share one card; each step is a card of its own.
  const isOneCard = field === 'ingredients';
  const Frame = isOneCard ? Card : View;

  return (
    <Section label={strings.label} count={filledRowCount > 0 ? filledRowCount : undefined}>
      <Frame onLayout={actions.handleListLayout}>
        <ReorderGrid
          layout="list"
          data={rowKeys}
          itemCount={rowKeys.length}
          rowGap={isOneCard ? 0 : SPACING.sm}
          activeItemScale={isOneCard ? 1 : 1.02}
          overDrag={isOneCard ? 'none' : 'vertical'}
          reorderTriggerOrigin="touch"
          onMove={actions.moveRow}
          renderItem={({ item: rowKey, index }) => (
            <EditorRow
              field={field}
              rowKey={rowKey}
              index={index}
              isOnlyRow={rowKeys.length === 1}
              rowNumber={rowNumbers[index] ?? null}
              actions={actions}
            />
          )}
        />
      </Frame>
      <Button variant="dashed" icon="add" label={strings.add} onPress={actions.appendRow} />
    </Section>
  );
}

function PlainTextRows({ field }: { field: RowField }): ReactNode {
  const context = useAppContext();
  const rows = useDraftState(({ draft }) => draft[field]);
  return (
    <TextField
      label={editorStrings.formatPlainTextLabel(editorStrings[field].label)}
      value={rows.map((row) => row.text).join('\n')}
      onChangeText={(text) => updateDraft(context, { [field]: createRows(text.split('\n')) })}
      multiline
      style={styles.plainText}
    />
  );
}

/** The ingredients or the steps. */
export function RowList({ field }: { field: RowField }): ReactNode {
  const isDraggable = useDraftState(({ draft }) => draft[field].length <= MAX_DRAGGABLE_ROW_COUNT);
  return isDraggable ? <DraggableRows field={field} /> : <PlainTextRows field={field} />;
}

const styles = StyleSheet.create({
  plainText: { maxHeight: 280 },
});
