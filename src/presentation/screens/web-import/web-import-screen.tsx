import { WEB_IMPORT_STAGES } from '@application/import/import-web-recipe';
import type { Failure } from '@domain/failure';
import { getHostName } from '@domain/import/web-url';
import { ImportIntroduction } from '@presentation/capture/import-introduction';
import { RecipeChoiceSheet } from '@presentation/capture/recipe-choice-sheet';
import { Button } from '@presentation/components/buttons/button';
import { Banner } from '@presentation/components/feedback/banner';
import { ProgressCard } from '@presentation/components/feedback/progress-card';
import { TextField } from '@presentation/components/inputs/text-field';
import { BarHeader } from '@presentation/components/layout/bar-header';
import { Screen } from '@presentation/components/layout/screen';
import { ScreenBody } from '@presentation/components/layout/screen-body';
import type { IconName } from '@presentation/components/media/icon';
import { CompactRecipe } from '@presentation/components/recipes/compact-recipe';
import type { RootScreenProps } from '@presentation/navigation/routes';
import { commonStrings } from '@presentation/strings/common';
import { describeFailure } from '@presentation/strings/failures';
import { webImportStrings } from '@presentation/strings/import';
import { SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { UrlInstructions } from './url-instructions';
import { useWebImport } from './use-web-import';

const FAILURE_ICONS: Partial<Record<Failure['kind'], IconName>> = {
  offline: 'cloud-offline-outline',
  hostUnreachable: 'unlink-outline',
  requestRefused: 'hand-left-outline',
  pageNotFound: 'help-circle-outline',
  requestTimeout: 'time-outline',
  notWebPage: 'document-outline',
  noRecipeData: 'search-outline',
};

/** The failures that occur before a request, where the user still needs a URL. */
const MISSING_URL_KINDS: readonly Failure['kind'][] = ['invalidUrl', 'clipboardEmpty', 'clipboardHasNoUrl'];

/** The failures that a retry does not resolve, where pasting the text is the only action. */
const PERMANENT_KINDS: readonly Failure['kind'][] = ['noRecipeData', 'notWebPage', 'responseTooLarge'];

export function WebImportScreen(screenProps: RootScreenProps<'WebImport'>): ReactNode {
  const webImport = useWebImport(screenProps);
  const { urlText, stage, failure, duplicate } = webImport;
  const isDownloading = stage !== null;
  const hasRequestFailed = failure !== null && !MISSING_URL_KINDS.includes(failure.kind);
  const stageNumber = WEB_IMPORT_STAGES.indexOf(stage ?? 'page') + 1;

  const importAction = {
    label: hasRequestFailed ? commonStrings.tryAgain : webImportStrings.importRecipe,
    onPress: webImport.startImport,
  };
  const pasteAction = { label: webImportStrings.pasteTextInstead, onPress: webImport.openPasteImport };
  const isFailurePermanent = failure !== null && PERMANENT_KINDS.includes(failure.kind);

  return (
    <Screen>
      <BarHeader title={webImportStrings.title} leadingAction="close" />
      <ScreenBody
        footer={<Button {...(isFailurePermanent ? pasteAction : importAction)} isDisabled={isDownloading} />}
      >
        <ImportIntroduction icon="globe-outline" message={webImportStrings.introduction} />
        <View style={styles.form}>
          <TextField
            label={webImportStrings.urlLabel}
            placeholder={webImportStrings.urlPlaceholder}
            value={urlText}
            readOnly={isDownloading}
            inputMode="url"
            enterKeyHint="go"
            autoCapitalize="none"
            autoCorrect={false}
            onChangeText={webImport.changeUrlText}
            onSubmitEditing={webImport.startImport}
            trailing={
              <Button
                variant="tonal"
                isCompact
                label={webImportStrings.paste}
                accessibilityLabel={webImportStrings.pasteUrl}
                isDisabled={isDownloading}
                onPress={webImport.pasteUrl}
                style={styles.pasteButton}
              />
            }
          />
          {isDownloading && (
            <ProgressCard
              icon={stage === 'page' ? 'reader-outline' : 'image-outline'}
              title={webImportStrings.stages[stage]}
              detail={webImportStrings.formatStageDetail(
                stageNumber,
                WEB_IMPORT_STAGES.length,
                getHostName(urlText),
              )}
              fraction={stageNumber / (WEB_IMPORT_STAGES.length + 1)}
              onCancel={webImport.cancelImport}
            />
          )}
          {failure !== null && (
            <Banner
              icon={FAILURE_ICONS[failure.kind]}
              message={describeFailure(failure)}
              action={isFailurePermanent ? undefined : pasteAction}
            />
          )}
        </View>
        {!isDownloading && !hasRequestFailed && <UrlInstructions />}
      </ScreenBody>
      {duplicate !== null && (
        <RecipeChoiceSheet
          title={webImportStrings.alreadySavedTitle}
          message={webImportStrings.alreadySavedMessage}
          summary={<CompactRecipe recipe={duplicate} />}
          onClose={webImport.dismissDuplicate}
        >
          <Button
            label={webImportStrings.openRecipe}
            onPress={() => screenProps.navigation.replace('RecipeDetail', { recipeId: duplicate.id })}
          />
          <Button variant="tonal" label={webImportStrings.addAnother} onPress={webImport.importDuplicate} />
        </RecipeChoiceSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
  pasteButton: { paddingHorizontal: 14, borderRadius: 9 },
});
