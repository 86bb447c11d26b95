import { addRecipesToCookbook, moveRecipesToCookbook } from '@application/cookbooks/edit-cookbook-recipes';
import { Button } from '@presentation/components/buttons/button';
import { showResultToast } from '@presentation/components/feedback/toast';
import { Sheet } from '@presentation/components/sheets/sheet';
import { SheetActions } from '@presentation/components/sheets/sheet-actions';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useCookbookMemberships, useCookbooks } from '@presentation/hooks/use-cookbooks';
import type { BulkSheetProps } from '@presentation/screens/library/bulk-sheet-props';
import { moveToCookbookStrings as strings } from '@presentation/strings/cookbooks';
import { useState, type ReactNode } from 'react';
import { CookbookOptions } from './cookbook-options';
import { NewCookbookSheet } from './new-cookbook-sheet';
import { OtherCookbooksSheet } from './other-cookbooks-sheet';

const OPERATIONS = {
  add: { write: addRecipesToCookbook, formatMessage: strings.formatAdded },
  move: { write: moveRecipesToCookbook, formatMessage: strings.formatMoved },
};

export function MoveToCookbookSheet({ recipeIds, onDone, onClose }: BulkSheetProps): ReactNode {
  const context = useAppContext();
  const cookbooks = useCookbooks();
  const memberships = useCookbookMemberships(recipeIds);
  const [targetId, setTargetId] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<'newCookbook' | 'otherCookbooks' | null>(null);
  const target = cookbooks?.find((cookbook) => cookbook.id === targetId);

  async function runOperation(operationName: keyof typeof OPERATIONS): Promise<void> {
    if (target === undefined) return;
    const { write, formatMessage } = OPERATIONS[operationName];
    const result = await write(context, target.id, recipeIds);
    showResultToast(result, formatMessage(recipeIds.length, target.name));
    if (result.status === 'ok') onDone();
  }

  if (cookbooks === undefined || memberships === undefined) return null;
  const otherNames = memberships
    .filter((membership) => membership.cookbookId !== targetId)
    .map((membership) => membership.cookbookName);
  const options = cookbooks.map((cookbook) => {
    const membership = memberships.find(({ cookbookId }) => cookbookId === cookbook.id);
    const note = membership && strings.formatMemberCount(membership.memberCount);
    return { cookbook, isSelected: cookbook.id === targetId, note };
  });
  const footer = (
    <SheetActions onCancel={onClose}>
      <Button
        label={strings.move}
        isDisabled={target === undefined}
        onPress={() => (otherNames.length > 0 ? setOpenSheet('otherCookbooks') : runOperation('move'))}
      />
    </SheetActions>
  );

  return (
    <>
      <Sheet title={strings.formatTitle(recipeIds.length)} footer={footer} onClose={onClose}>
        <CookbookOptions
          role="radio"
          options={options}
          onPress={setTargetId}
          onCreate={() => setOpenSheet('newCookbook')}
        />
      </Sheet>
      {openSheet === 'newCookbook' && (
        <NewCookbookSheet onCreated={setTargetId} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'otherCookbooks' && (
        <OtherCookbooksSheet
          recipeCount={recipeIds.length}
          cookbookNames={otherNames}
          onKeep={() => runOperation('add')}
          onRemove={() => runOperation('move')}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
