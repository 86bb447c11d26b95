import { BOOK_COLORS, getCoverTitleFontSize } from '@domain/export/pdf/book-styles';
import { getPrintableSize, PAGE_LAYOUTS } from '@domain/export/pdf/page-layout';
import { LOGO } from '@domain/logo';
import { getThumbnailFileUri } from '@domain/photos/photo';
import { StoredImage } from '@presentation/components/media/stored-image';
import { bookLabels, pdfStrings } from '@presentation/strings/pdf';
import { SHADOWS } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

export const COVER_PREVIEW_SIZE = { width: 208, height: 288 };

const SCALE = COVER_PREVIEW_SIZE.width / getPrintableSize(PAGE_LAYOUTS.letter).width;
const ARCH_WIDTH = 128;
const LOGO_SIZE = 80;

/** In a shorter window the preview shrinks, so that the options below it stay in view. */
const FULL_SIZE_MIN_WINDOW_HEIGHT = 740;
const COMPACT_SCALE = 0.6;

interface CoverPreviewProps {
  title: string;
  recipeCount: number;
  coverFileUri: string | null;
}

/** A miniature of the printed cover. It is a picture, so it ignores the theme and the text size. */
export function CoverPreview({ title, recipeCount, coverFileUri }: CoverPreviewProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < FULL_SIZE_MIN_WINDOW_HEIGHT;
  return (
    <View
      accessible
      role="img"
      aria-label={pdfStrings.formatCoverLabel(title)}
      style={[styles.cover, isCompact && styles.compact]}
    >
      <View style={styles.frame}>
        <View style={[styles.arch, styles.archOutline]}>
          {coverFileUri === null ? (
            <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox={LOGO.viewBox}>
              <Path
                d={LOGO.path}
                transform={LOGO.transform}
                fillRule="evenodd"
                fill={BOOK_COLORS.coverAccent}
              />
            </Svg>
          ) : (
            <View style={[styles.arch, styles.photo]}>
              <StoredImage fileUri={getThumbnailFileUri(coverFileUri)} style={StyleSheet.absoluteFill} />
            </View>
          )}
        </View>
        <View style={styles.texts}>
          <Text
            allowFontScaling={false}
            numberOfLines={4}
            style={[styles.title, { fontSize: getCoverTitleFontSize(title) * SCALE }]}
          >
            {title}
          </Text>
          <Text allowFontScaling={false} style={styles.count}>
            {bookLabels.formatRecipeCount(recipeCount)}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...COVER_PREVIEW_SIZE,
    alignSelf: 'center',
    padding: 7,
    borderRadius: 4,
    backgroundColor: BOOK_COLORS.cover,
    boxShadow: SHADOWS.floating,
  },
  compact: {
    transform: [{ scale: COMPACT_SCALE }],
    marginVertical: (COVER_PREVIEW_SIZE.height * (COMPACT_SCALE - 1)) / 2,
  },
  frame: { flex: 1, paddingTop: 20, borderWidth: 1, borderColor: BOOK_COLORS.coverAccent },
  arch: { borderTopLeftRadius: ARCH_WIDTH / 2, borderTopRightRadius: ARCH_WIDTH / 2 },
  archOutline: {
    width: ARCH_WIDTH,
    height: 164,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    padding: 3,
    borderWidth: 0.5,
    borderColor: BOOK_COLORS.coverAccent,
  },
  photo: { flex: 1, alignSelf: 'stretch', overflow: 'hidden' },
  texts: { flex: 1, justifyContent: 'center', gap: 5, paddingHorizontal: 14 },
  title: {
    fontFamily: Platform.select({ ios: 'Iowan Old Style', default: 'serif' }),
    textAlign: 'center',
    color: BOOK_COLORS.onCover,
  },
  count: {
    fontSize: 6,
    fontWeight: '600',
    letterSpacing: 1,
    textAlign: 'center',
    textTransform: 'uppercase',
    color: BOOK_COLORS.coverAccent,
  },
});
