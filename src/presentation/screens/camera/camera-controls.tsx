import { Button } from '@presentation/components/buttons/button';
import { Touchable } from '@presentation/components/buttons/touchable';
import { Thumbnail } from '@presentation/components/media/thumbnail';
import { AppText } from '@presentation/components/text/app-text';
import { useAnnouncement } from '@presentation/hooks/use-announcement';
import { commonStrings } from '@presentation/strings/common';
import { cameraStrings } from '@presentation/strings/photos';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface CameraControlsProps {
  takenCount: number;
  /** Null until the first photo is stored. */
  lastFileUri: string | null;
  isReady: boolean;
  /** Closing the camera during a capture would lose that photo. */
  isCapturing: boolean;
  onShutter: () => void;
}

export function CameraControls({
  takenCount,
  lastFileUri,
  isReady,
  isCapturing,
  onShutter,
}: CameraControlsProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const countLabel = takenCount > 0 ? cameraStrings.formatTakenCount(takenCount) : null;
  useAnnouncement(countLabel);

  return (
    <View style={styles.controls}>
      <View style={styles.leading}>
        {countLabel !== null && (
          <View accessible role="img" aria-label={countLabel}>
            <Thumbnail fileUri={lastFileUri} logoSize={24} style={styles.thumbnail} />
            <View style={styles.badge}>
              <AppText variant="smallStrong" color="onPrimary">
                {takenCount}
              </AppText>
            </View>
          </View>
        )}
      </View>
      <Touchable
        aria-label={cameraStrings.takePhoto}
        disabled={!isReady || isCapturing}
        onPress={onShutter}
        style={styles.shutter}
      >
        <View style={styles.shutterDisc} />
      </Touchable>
      <View style={styles.trailing}>
        {takenCount > 0 && (
          <Button
            isCompact
            isDisabled={isCapturing}
            label={commonStrings.done}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: {
    width: '100%',
    maxWidth: SIZES.sheetMaxWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xl,
  },
  leading: { flex: 1, alignItems: 'flex-start' },
  trailing: { flex: 1, alignItems: 'flex-end' },
  thumbnail: { width: SIZES.row, height: SIZES.row, borderRadius: RADII.control },
  badge: {
    position: 'absolute',
    top: -SPACING.sm,
    end: -SPACING.sm,
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  shutter: {
    width: 76,
    height: 76,
    padding: SPACING.xs,
    borderWidth: 4,
    borderColor: colors.onPhoto,
    borderRadius: RADII.pill,
  },
  shutterDisc: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.onPhoto },
}));
