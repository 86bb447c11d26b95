import { Button } from '@presentation/components/buttons/button';
import { Sheet } from '@presentation/components/sheets/sheet';
import { SheetActions } from '@presentation/components/sheets/sheet-actions';
import { AppText } from '@presentation/components/text/app-text';
import { moveToCookbookStrings } from '@presentation/strings/cookbooks';
import type { ReactNode } from 'react';

interface OtherCookbooksSheetProps {
  recipeCount: number;
  cookbookNames: readonly string[];
  onKeep: () => unknown;
  onRemove: () => unknown;
  onClose: () => void;
}

/** Asks whether the recipes of a move stay in the cookbooks that already contain them. */
export function OtherCookbooksSheet({
  recipeCount,
  cookbookNames,
  onKeep,
  onRemove,
  onClose,
}: OtherCookbooksSheetProps): ReactNode {
  return (
    <Sheet title={moveToCookbookStrings.formatChoiceTitle(cookbookNames)} onClose={onClose}>
      <AppText variant="callout" color="textSecondary" isCentered>
        {moveToCookbookStrings.formatChoiceMessage(recipeCount)}
      </AppText>
      <SheetActions onCancel={onClose}>
        <Button label={moveToCookbookStrings.keepInOthers} onPress={onKeep} />
        <Button variant="tonal" label={moveToCookbookStrings.removeFromOthers} onPress={onRemove} />
      </SheetActions>
    </Sheet>
  );
}
