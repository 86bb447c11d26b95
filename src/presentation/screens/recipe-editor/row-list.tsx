import { countFilledRows, listRowNumbers } from '@domain/drafts/draft-rows';
import type { RowField } from '@domain/drafts/recipe-draft';
import { Button } from '@presentation/components/buttons/button';
import { Card } from '@presentation/components/layout/card';
import { Section } from '@presentation/components/layout/section';
import { editorStrings } from '@presentation/strings/editor';
import { SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useDraftState } from './editor-context';
import { EditorRow } from './editor-row';
import { ReorderGrid } from './reorder-grid';
import { useRowActions } from './use-row-actions';

/** The ingredients or the steps. It selects no row text; each row selects its own. */
export function RowList({ field }: { field: RowField }): ReactNode {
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
          data={rowKeys}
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
              isLast={index === rowKeys.length - 1}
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
