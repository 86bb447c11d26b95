import { getThumbnailFileUri } from '@domain/photos/photo';
import { createThemedStyles } from '@presentation/theme/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Logo } from './logo';
import { StoredImage } from './stored-image';

interface ThumbnailProps {
  /** The fileUri of the full photo. Null shows the logo. */
  fileUri: string | null;
  logoSize?: number;
  /** Gives the size and the corner radius. */
  style: StyleProp<ViewStyle>;
}

export function Thumbnail({ fileUri, logoSize = 40, style }: ThumbnailProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, style]}>
      {fileUri === null ? (
        <Logo size={logoSize} />
      ) : (
        <StoredImage fileUri={getThumbnailFileUri(fileUri)} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colors.primaryContainer,
  },
}));
