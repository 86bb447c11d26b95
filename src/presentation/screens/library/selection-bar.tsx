import { Touchable } from '@presentation/components/buttons/touchable';
import { Icon } from '@presentation/components/media/icon';
import { AppText } from '@presentation/components/text/app-text';
import { MoveToCookbookSheet } from '@presentation/screens/cookbooks/move-to-cookbook-sheet';
import { selectionStrings } from '@presentation/strings/selection';
import { createThemedStyles } from '@presentation/theme/theme';
import { SIZES } from '@presentation/theme/tokens';
import { BAR_LABEL_MAX_FONT_SCALE } from '@presentation/theme/typography';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AddTagsSheet } from './add-tags-sheet';
import { DeleteRecipesSheet } from './delete-recipes-sheet';
import { RemoveTagsSheet } from './remove-tags-sheet';
import type { LibrarySelection } from './use-library-selection';

const BULK_ACTIONS = [
  { name: 'addTags', icon: 'pricetag-outline', color: 'primary' },
  { name: 'removeTags', icon: 'remove-circle-outline', color: 'primary' },
  { name: 'moveToCookbook', icon: 'book-outline', color: 'primary' },
  { name: 'delete', icon: 'trash-outline', color: 'error' },
] as const;

type BulkActionName = (typeof BULK_ACTIONS)[number]['name'];

interface SelectionBarProps {
  selection: LibrarySelection;
  resultIds: readonly string[];
}

/** Takes the tab bar's position during selection. */
export function SelectionBar({ selection, resultIds }: SelectionBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [openAction, setOpenAction] = useState<BulkActionName | null>(null);
  const { selectedIds, endSelection } = selection;
  const hiddenCount = selectedIds.size - resultIds.filter((recipeId) => selectedIds.has(recipeId)).length;
  const sheetProps = {
    recipeIds: [...selectedIds],
    onDone: endSelection,
    onClose: (): void => setOpenAction(null),
  };

  return (
    <View role="toolbar" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {BULK_ACTIONS.map(({ name, icon, color }) => (
        <Touchable
          key={name}
          aria-label={selectionStrings.actions[name]}
          disabled={selectedIds.size === 0}
          onPress={() => setOpenAction(name)}
          style={styles.action}
        >
          <Icon name={icon} size={25} color={color} />
          <AppText variant="small" color={color} maxFontSizeMultiplier={BAR_LABEL_MAX_FONT_SCALE} isCentered>
            {selectionStrings.actions[name]}
          </AppText>
        </Touchable>
      ))}
      {openAction === 'addTags' && <AddTagsSheet {...sheetProps} />}
      {openAction === 'removeTags' && <RemoveTagsSheet {...sheetProps} />}
      {openAction === 'moveToCookbook' && <MoveToCookbookSheet {...sheetProps} />}
      {openAction === 'delete' && <DeleteRecipesSheet {...sheetProps} hiddenCount={hiddenCount} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  action: { flex: 1, minHeight: SIZES.tabBar - 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
}));
