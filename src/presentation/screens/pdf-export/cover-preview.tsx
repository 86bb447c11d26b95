import { BOOK_COLORS, getCoverTitleFontSize } from '@domain/export/pdf/book-styles';
import { getPrintableSize, PAGE_LAYOUTS } from '@domain/export/pdf/page-layout';
import { LOGO } from '@domain/logo';
import { getThumbnailFileUri } from '@domain/photos/photo';
import { StoredImage } from '@presentation/components/media/stored-image';
import { bookLabels, pdfStrings } from '@presentation/strings/pdf';
import { SHADOWS, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useCoverSize } from './use-cover-size';

const PRINTED_WIDTH = getPrintableSize(PAGE_LAYOUTS.letter).width;

/** In points of the printed cover. */
const PRINTED_SIZES = { margin: 18, archWidth: 325, archPadding: 8, logo: 200, countFont: 15 };

interface CoverPreviewProps {
  title: string;
  recipeCount: number;
  coverFileUri: string | null;
}

/** A miniature of the printed cover. It is a picture, so it ignores the theme and the text size. */
export function CoverPreview({ title, recipeCount, coverFileUri }: CoverPreviewProps): ReactNode {
  const size = useCoverSize();
  const scale = size.width / PRINTED_WIDTH;
  const archWidth = PRINTED_SIZES.archWidth * scale;
  const archRadii = { borderTopLeftRadius: archWidth / 2, borderTopRightRadius: archWidth / 2 };
  const logoSize = PRINTED_SIZES.logo * scale;
  return (
    <View
      accessible
      role="img"
      aria-label={pdfStrings.formatCoverLabel(title)}
      style={[styles.cover, size, { padding: PRINTED_SIZES.margin * scale }]}
    >
      <View style={styles.frame}>
        <View
          style={[styles.arch, archRadii, { width: archWidth, padding: PRINTED_SIZES.archPadding * scale }]}
        >
          <View style={[styles.photo, archRadii]}>
            {/* As in print, the logo shows when the photo is absent or unreadable. */}
            <Svg width={logoSize} height={logoSize} viewBox={LOGO.viewBox}>
              <Path
                d={LOGO.path}
                transform={LOGO.transform}
                fillRule="evenodd"
                fill={BOOK_COLORS.coverAccent}
              />
            </Svg>
            {coverFileUri !== null && (
              <StoredImage fileUri={getThumbnailFileUri(coverFileUri)} style={StyleSheet.absoluteFill} />
            )}
          </View>
        </View>
        <View style={styles.texts}>
          <Text
            allowFontScaling={false}
            numberOfLines={4}
            style={[styles.title, { fontSize: getCoverTitleFontSize(title) * scale }]}
          >
            {title}
          </Text>
          <Text
            allowFontScaling={false}
            style={[styles.count, { fontSize: PRINTED_SIZES.countFont * scale }]}
          >
            {bookLabels.formatRecipeCount(recipeCount)}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    alignSelf: 'center',
    borderRadius: 4,
    backgroundColor: BOOK_COLORS.cover,
    boxShadow: SHADOWS.floating,
  },
  frame: { flex: 1, paddingTop: '10%', borderWidth: 1, borderColor: BOOK_COLORS.coverAccent },
  arch: {
    flex: 2,
    alignSelf: 'center',
    borderWidth: 0.5,
    borderColor: BOOK_COLORS.coverAccent,
  },
  photo: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  texts: { flex: 1, justifyContent: 'center', gap: SPACING.xs, paddingHorizontal: '7%' },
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
