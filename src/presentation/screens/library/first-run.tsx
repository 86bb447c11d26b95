import { AddRecipeOptions } from '@presentation/capture/add-recipe-options';
import { DraftBanner } from '@presentation/capture/draft-banner';
import { Button } from '@presentation/components/buttons/button';
import { Screen } from '@presentation/components/layout/screen';
import { ScreenBody } from '@presentation/components/layout/screen-body';
import { TabHeader } from '@presentation/components/layout/tab-header';
import { ListRow } from '@presentation/components/lists/list-row';
import { RowGroup } from '@presentation/components/lists/row-group';
import { Logo } from '@presentation/components/media/logo';
import { Sheet } from '@presentation/components/sheets/sheet';
import { AppText } from '@presentation/components/text/app-text';
import { libraryStrings } from '@presentation/strings/library';
import { tabLabels } from '@presentation/strings/navigation';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Breaks the title after its dash. */
const TITLE_MAX_WIDTH = 210;
/** In a shorter window the logo would push the add options out of view. */
const LOGO_MIN_WINDOW_HEIGHT = 720;

export function FirstRun(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { height, fontScale } = useWindowDimensions();
  const [isImportSheetOpen, setIsImportSheetOpen] = useState(false);

  function openScreen(screenName: 'RestoreBackup' | 'CollectionImport'): void {
    setIsImportSheetOpen(false);
    navigation.navigate(screenName);
  }

  return (
    <Screen>
      <TabHeader title={tabLabels.Library} />
      <DraftBanner />
      <ScreenBody>
        <View style={styles.introduction}>
          {height / fontScale >= LOGO_MIN_WINDOW_HEIGHT && (
            <View style={styles.outerDisc}>
              <View style={styles.innerDisc}>
                <Logo size={64} color="onPrimary" />
              </View>
            </View>
          )}
          <AppText
            role="heading"
            variant="stateTitle"
            isCentered
            style={{ maxWidth: TITLE_MAX_WIDTH * fontScale }}
          >
            {libraryStrings.firstRunTitle}
          </AppText>
          <AppText variant="callout" color="textSecondary" isCentered>
            {libraryStrings.firstRunMessage}
          </AppText>
        </View>
        <View style={styles.options}>
          <AddRecipeOptions />
          <Button
            variant="text"
            isCompact
            label={libraryStrings.restoreOrImport}
            onPress={() => setIsImportSheetOpen(true)}
          />
        </View>
      </ScreenBody>
      {isImportSheetOpen && (
        <Sheet title={libraryStrings.restoreOrImportTitle} onClose={() => setIsImportSheetOpen(false)}>
          <RowGroup>
            <ListRow
              icon="time-outline"
              title={libraryStrings.restoreBackup}
              subtitle={libraryStrings.restoreBackupDetail}
              onPress={() => openScreen('RestoreBackup')}
            />
            <ListRow
              icon="download-outline"
              title={libraryStrings.importCollection}
              subtitle={libraryStrings.importCollectionDetail}
              onPress={() => openScreen('CollectionImport')}
            />
          </RowGroup>
        </Sheet>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.xs },
  outerDisc: {
    marginBottom: SPACING.md,
    padding: 20,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryContainer,
  },
  innerDisc: { padding: 20, borderRadius: RADII.pill, backgroundColor: colors.primary },
  options: { flexGrow: 1, gap: SPACING.sm },
}));
