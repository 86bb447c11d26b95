import { Button } from '@presentation/components/buttons/button';
import { IconButton } from '@presentation/components/buttons/icon-button';
import { EmptyState } from '@presentation/components/feedback/empty-state';
import { Screen } from '@presentation/components/layout/screen';
import { ScreenBody } from '@presentation/components/layout/screen-body';
import { TabHeader } from '@presentation/components/layout/tab-header';
import { useCookbooks } from '@presentation/hooks/use-cookbooks';
import { useEntitlementGate } from '@presentation/hooks/use-entitlement-gate';
import { LockedExplainer } from '@presentation/paywall/locked-explainer';
import { commonStrings } from '@presentation/strings/common';
import { cookbookStrings } from '@presentation/strings/cookbooks';
import { tabLabels } from '@presentation/strings/navigation';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { CookbookGrid } from './cookbook-grid';
import { NewCookbookSheet } from './new-cookbook-sheet';

/** With this many cookbooks, the tile that creates one is outside the viewport of a phone. */
const HEADER_BUTTON_MIN_COUNT = 6;

function UnlockedCookbooksScreen(): ReactNode {
  const navigation = useNavigation();
  const cookbooks = useCookbooks();
  const [isCreating, setIsCreating] = useState(false);
  const subtitle =
    cookbooks === undefined ? commonStrings.loading : cookbookStrings.formatCookbookCount(cookbooks.length);

  function openCookbook(cookbookId: string): void {
    navigation.navigate('CookbookDetail', { cookbookId });
  }

  function startCreating(): void {
    setIsCreating(true);
  }

  return (
    <Screen isWide>
      <TabHeader title={tabLabels.Cookbooks} subtitle={subtitle}>
        {(cookbooks?.length ?? 0) >= HEADER_BUTTON_MIN_COUNT && (
          <IconButton icon="add" label={cookbookStrings.newCookbook} onPress={startCreating} />
        )}
      </TabHeader>
      {cookbooks?.length === 0 ? (
        <ScreenBody>
          <EmptyState
            icon="book-outline"
            title={cookbookStrings.emptyTitle}
            message={cookbookStrings.emptyMessage}
          >
            <Button icon="add" label={cookbookStrings.newCookbook} onPress={startCreating} />
          </EmptyState>
        </ScreenBody>
      ) : (
        <CookbookGrid cookbooks={cookbooks} onOpen={openCookbook} onCreate={startCreating} />
      )}
      {isCreating && <NewCookbookSheet onCreated={openCookbook} onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}

export function CookbooksScreen(): ReactNode {
  const { isUnlocked } = useEntitlementGate();
  if (isUnlocked) return <UnlockedCookbooksScreen />;
  return (
    <Screen isWide>
      <TabHeader title={tabLabels.Cookbooks} />
      <LockedExplainer feature="cookbooks" />
    </Screen>
  );
}
