import { addDraftPhotos } from '@application/drafts/draft-photos';
import { attemptWrite } from '@application/storage/attempt-write';
import { ImageFailures } from '@presentation/capture/image-failures';
import { IconButton } from '@presentation/components/buttons/icon-button';
import { showResultToast } from '@presentation/components/feedback/toast';
import { AppText } from '@presentation/components/text/app-text';
import { playImpactHaptic } from '@presentation/haptics';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { commonStrings } from '@presentation/strings/common';
import { cameraStrings } from '@presentation/strings/photos';
import { createThemedStyles, ThemeNameContext } from '@presentation/theme/theme';
import { SPACING } from '@presentation/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { CameraControls } from './camera-controls';

interface ViewfinderProps {
  isSource: boolean;
  hasPermission: boolean;
  onMountError: () => void;
}

/** Stays open for several photos in a row. Each is stored in the background while the next is taken. */
export function Viewfinder({ isSource, hasPermission, onMountError }: ViewfinderProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const context = useAppContext();
  const navigation = useNavigation();
  const cameraRef = useRef<CameraView>(null);
  const { draft, queuedImages } = useStore(context.stores.draft);
  const [initialPhotoCount] = useState(draft?.photos.length ?? 0);
  const [takenCount, setTakenCount] = useState(0);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const shutter = useExclusiveAction(async () => {
    const camera = cameraRef.current;
    if (camera === null) return;
    playImpactHaptic();
    const capture = await attemptWrite(context, () => camera.takePictureAsync());
    if (capture.status === 'failed') return showResultToast(capture);
    setTakenCount((count) => count + 1);
    void addDraftPhotos(context, [capture.value.uri], { isSource });
  });

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <View style={styles.header}>
        <IconButton
          icon="close"
          variant="overlay"
          label={commonStrings.close}
          onPress={() => navigation.goBack()}
        />
        <AppText role="heading" variant="calloutStrong" color="onPhoto" isCentered style={styles.fill}>
          {isSource ? cameraStrings.sourceHint : cameraStrings.title}
        </AppText>
        <IconButton
          icon={isTorchOn ? 'flash' : 'flash-off-outline'}
          variant="overlay"
          label={isTorchOn ? cameraStrings.turnLightOff : cameraStrings.turnLightOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
      <View style={styles.fill}>
        {hasPermission && (
          <CameraView
            ref={cameraRef}
            enableTorch={isTorchOn}
            // The app is locked to portrait, but a wide card is photographed with the phone on its side.
            responsiveOrientationWhenOrientationLocked
            onCameraReady={() => setIsReady(true)}
            onMountError={onMountError}
            style={styles.fill}
          />
        )}
        <ImageFailures queuedImages={queuedImages} style={styles.failures} />
      </View>
      {/* The screen is black in both themes. */}
      <ThemeNameContext value="dark">
        <CameraControls
          takenCount={takenCount}
          lastFileUri={draft?.photos.slice(initialPhotoCount).at(-1)?.fileUri ?? null}
          isReady={isReady}
          isCapturing={shutter.isRunning}
          onShutter={shutter.runAction}
        />
      </ThemeNameContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.photoBackground },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  failures: { position: 'absolute', top: SPACING.md, start: SPACING.gutter, end: SPACING.gutter },
}));
