import { ImageFailures } from '@presentation/capture/image-failures';
import { PhotoSourceOptions } from '@presentation/capture/photo-source-options';
import { ProgressCard } from '@presentation/components/feedback/progress-card';
import { BarHeader } from '@presentation/components/layout/bar-header';
import { Screen } from '@presentation/components/layout/screen';
import { ScreenBody } from '@presentation/components/layout/screen-body';
import { AppText } from '@presentation/components/text/app-text';
import type { RootScreenProps } from '@presentation/navigation/routes';
import { photoImportStrings } from '@presentation/strings/photos';
import { SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardIllustration } from './card-illustration';
import { usePhotoImport } from './use-photo-import';

export function PhotoImportScreen(screenProps: RootScreenProps<'PhotoImport'>): ReactNode {
  const { progress, queuedImages } = usePhotoImport(screenProps);
  return (
    <Screen>
      <BarHeader title={photoImportStrings.title} leadingAction="close" />
      <ScreenBody>
        <View style={styles.introduction}>
          <View style={styles.illustration}>
            <View style={StyleSheet.absoluteFill}>
              <CardIllustration />
            </View>
          </View>
          <AppText role="heading" variant="stateTitle" isCentered>
            {photoImportStrings.heading}
          </AppText>
          <AppText variant="callout" color="textSecondary" isCentered>
            {photoImportStrings.message}
          </AppText>
        </View>
        {progress === null ? (
          <View style={styles.options}>
            <ImageFailures queuedImages={queuedImages} />
            <PhotoSourceOptions isSource />
          </View>
        ) : (
          <ProgressCard
            icon="images-outline"
            title={photoImportStrings.progressTitle}
            detail={photoImportStrings.formatProgress(
              Math.min(progress.completedCount + 1, progress.totalCount),
              progress.totalCount,
            )}
            fraction={progress.completedCount / Math.max(1, progress.totalCount)}
            onCancel={() => screenProps.navigation.goBack()}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 330,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  // It takes only spare height, so the options stay in view on a small phone.
  illustration: { flexGrow: 1, minHeight: 64, maxHeight: 180, marginBottom: SPACING.lg },
  options: { gap: SPACING.md },
});
