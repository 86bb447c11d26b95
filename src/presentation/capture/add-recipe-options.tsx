import { startNewDraft } from '@application/drafts/start-draft';
import { SOURCE_KINDS, type SourceKind } from '@domain/recipes/recipe';
import { ListRow } from '@presentation/components/lists/list-row';
import { RowGroup } from '@presentation/components/lists/row-group';
import type { IconName } from '@presentation/components/media/icon';
import { useAppContext } from '@presentation/hooks/use-app-context';
import type { RootStackParamList } from '@presentation/navigation/routes';
import { addOptionStrings } from '@presentation/strings/capture';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useDraftGuard } from './use-draft-guard';

const OPTIONS = {
  manual: { icon: 'create-outline', routeName: 'RecipeEditor' },
  paste: { icon: 'clipboard-outline', routeName: 'PasteImport' },
  url: { icon: 'globe-outline', routeName: 'WebImport' },
  photo: { icon: 'camera-outline', routeName: 'PhotoImport' },
} as const satisfies Record<SourceKind, { icon: IconName; routeName: keyof RootStackParamList }>;

export function AddRecipeOptions({ onChosen }: { onChosen?: () => void }): ReactNode {
  const context = useAppContext();
  const navigation = useNavigation();
  const { runWithoutDraft } = useDraftGuard();

  function chooseOption(sourceKind: SourceKind): void {
    onChosen?.();
    runWithoutDraft(() => {
      if (sourceKind === 'manual') void startNewDraft(context, { sourceKind });
      navigation.navigate(OPTIONS[sourceKind].routeName);
    });
  }

  return (
    <RowGroup>
      {SOURCE_KINDS.map((sourceKind) => (
        <ListRow
          key={sourceKind}
          icon={OPTIONS[sourceKind].icon}
          {...addOptionStrings[sourceKind]}
          onPress={() => chooseOption(sourceKind)}
        />
      ))}
    </RowGroup>
  );
}
