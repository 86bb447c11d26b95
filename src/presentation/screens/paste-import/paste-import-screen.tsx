import { findPageUrl } from '@domain/import/find-page-url';
import { getHostName } from '@domain/import/web-url';
import { ImportIntroduction } from '@presentation/capture/import-introduction';
import { Button } from '@presentation/components/buttons/button';
import { Banner } from '@presentation/components/feedback/banner';
import { TextField } from '@presentation/components/inputs/text-field';
import { BarHeader } from '@presentation/components/layout/bar-header';
import { Screen } from '@presentation/components/layout/screen';
import { ScreenBody } from '@presentation/components/layout/screen-body';
import { LeaveGuard } from '@presentation/components/sheets/leave-guard';
import type { RootScreenProps } from '@presentation/navigation/routes';
import { describeFailure } from '@presentation/strings/failures';
import { pasteImportStrings } from '@presentation/strings/import';
import { SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { usePasteImport } from './use-paste-import';

function formatIntroduction(sourceUrl: string | undefined): string {
  return sourceUrl === undefined
    ? pasteImportStrings.introduction
    : pasteImportStrings.formatSourceIntroduction(getHostName(sourceUrl));
}

export function PasteImportScreen({ navigation, route }: RootScreenProps<'PasteImport'>): ReactNode {
  const pasteImport = usePasteImport({ navigation, route });
  const { text, failure } = pasteImport;
  const pageUrl = findPageUrl(text);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  const footer = (
    <>
      {pageUrl !== null && (
        <Button
          label={pasteImportStrings.importFromWebPage}
          onPress={() => navigation.replace('WebImport', { url: pageUrl })}
        />
      )}
      {pageUrl === null && !isKeyboardVisible && (
        <Button
          variant="tonal"
          icon="clipboard-outline"
          label={pasteImportStrings.pasteFromClipboard}
          onPress={pasteImport.appendClipboardText}
        />
      )}
      <Button
        variant={pageUrl === null ? 'primary' : 'neutral'}
        label={pasteImportStrings.parse}
        onPress={pasteImport.parseText}
      />
    </>
  );

  return (
    <Screen>
      <BarHeader title={pasteImportStrings.title} leadingAction="close" />
      <ScreenBody footer={footer}>
        {text === '' && failure === null && (
          <ImportIntroduction
            icon="clipboard-outline"
            message={formatIntroduction(route.params?.sourceUrl)}
          />
        )}
        <View style={styles.form}>
          <TextField
            isFullHeight
            multiline
            label={pasteImportStrings.textLabel}
            placeholder={pasteImportStrings.textPlaceholder}
            value={text}
            errorMessage={failure && describeFailure(failure)}
            textAlignVertical="top"
            onChangeText={pasteImport.changeText}
          />
          {pageUrl !== null && (
            <Banner tone="primary" icon="globe-outline" message={pasteImportStrings.pageUrlFound} />
          )}
        </View>
      </ScreenBody>
      {text.trim() !== '' && (
        <LeaveGuard
          title={pasteImportStrings.discardTitle}
          message={pasteImportStrings.discardMessage}
          confirmLabel={pasteImportStrings.discard}
          cancelLabel={pasteImportStrings.keepEditing}
          // Only the editor or the web import replaces this screen, and each receives its text.
          allowsReplace
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, gap: SPACING.md },
});
