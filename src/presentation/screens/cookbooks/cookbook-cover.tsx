import type { CookbookSummary } from '@domain/cookbooks/cookbook';
import { Icon } from '@presentation/components/media/icon';
import { StoredImage } from '@presentation/components/media/stored-image';
import { Thumbnail } from '@presentation/components/media/thumbnail';
import { createThemedStyles } from '@presentation/theme/theme';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

const MOSAIC_GAP = 2;

type CoverPhotos = Pick<CookbookSummary, 'coverPhotoUri' | 'mosaicFileUris'>;

interface CookbookCoverProps {
  cookbook: CoverPhotos;
  /** The size of the icon that a cookbook without photos shows. */
  iconSize: number;
  /** Shows a single photo from its full file, because a thumbnail would blur at this size. */
  isLarge?: boolean;
  /** Gives the size and the corner radius. */
  style: StyleProp<ViewStyle>;
}

/** With an odd count the first column has fewer photos, so the first recipe is the largest. */
function splitIntoColumns(fileUris: readonly string[]): string[][] {
  const splitIndex = Math.floor(fileUris.length / 2);
  return [fileUris.slice(0, splitIndex), fileUris.slice(splitIndex)].filter((column) => column.length > 0);
}

/** The chosen cover or, without one, a mosaic of the recipes' photos. */
export function CookbookCover({ cookbook, iconSize, isLarge = false, style }: CookbookCoverProps): ReactNode {
  const styles = useStyles();
  const fileUris = cookbook.coverPhotoUri === null ? cookbook.mosaicFileUris : [cookbook.coverPhotoUri];
  const Photo = isLarge && fileUris.length === 1 ? StoredImage : Thumbnail;

  if (fileUris.length === 0) {
    return (
      <View style={[styles.placeholder, style]}>
        <Icon name="book-outline" size={iconSize} color="primary" />
      </View>
    );
  }
  return (
    <View style={[styles.mosaic, style]}>
      {splitIntoColumns(fileUris).map((column, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {column.map((fileUri) => (
            <Photo key={fileUri} fileUri={fileUri} style={styles.photo} />
          ))}
        </View>
      ))}
    </View>
  );
}

/** The cover at the size of a row's leading picture. */
export function CookbookRowCover({ cookbook }: { cookbook: CoverPhotos }): ReactNode {
  const styles = useStyles();
  return <CookbookCover cookbook={cookbook} iconSize={22} style={styles.rowCover} />;
}

const useStyles = createThemedStyles((colors) => ({
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.primaryContainer },
  mosaic: { flexDirection: 'row', gap: MOSAIC_GAP, overflow: 'hidden' },
  column: { flex: 1, gap: MOSAIC_GAP },
  photo: { flex: 1 },
  rowCover: { width: 48, height: 48, borderRadius: 10 },
}));
