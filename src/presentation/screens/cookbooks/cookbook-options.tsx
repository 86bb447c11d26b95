import type { CookbookSummary } from '@domain/cookbooks/cookbook';
import { Button } from '@presentation/components/buttons/button';
import { OptionRow } from '@presentation/components/lists/option-row';
import { RowGroup } from '@presentation/components/lists/row-group';
import { AppText } from '@presentation/components/text/app-text';
import { cookbookStrings } from '@presentation/strings/cookbooks';
import type { ReactNode } from 'react';
import { CookbookRowCover } from './cookbook-cover';

interface CookbookOptionsProps {
  role: 'radio' | 'checkbox';
  options: readonly { cookbook: CookbookSummary; isSelected: boolean; note?: string }[];
  onPress: (cookbookId: string) => void;
  onCreate: () => void;
}

/**
 * The content of a sheet that chooses among the cookbooks or starts a new one. It shows `options` in
 * reverse, newest first, so that a new cookbook appears below the button and not outside the viewport.
 */
export function CookbookOptions({ role, options, onPress, onCreate }: CookbookOptionsProps): ReactNode {
  return (
    <>
      {options.length === 0 && (
        <AppText variant="callout" color="textSecondary" isCentered>
          {cookbookStrings.noCookbooks}
        </AppText>
      )}
      <Button variant="dashed" icon="add" label={cookbookStrings.newCookbook} onPress={onCreate} />
      {options.length > 0 && (
        <RowGroup>
          {[...options].reverse().map(({ cookbook, isSelected, note }) => (
            <OptionRow
              key={cookbook.id}
              role={role}
              leading={<CookbookRowCover cookbook={cookbook} />}
              title={cookbook.name}
              subtitle={[cookbookStrings.formatRecipeCount(cookbook.recipeCount), note]
                .filter(Boolean)
                .join(' · ')}
              isSelected={isSelected}
              onPress={() => onPress(cookbook.id)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
