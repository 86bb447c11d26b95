import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** How far the rounded top of the content covers the hero. */
export const HERO_OVERLAP = RADII.sheet;

const BAR_HEIGHT = SIZES.touchTarget + 2 * SPACING.sm;
const PHOTO_ASPECT_RATIO = 1.22;
const PHOTO_MAX_WINDOW_FRACTION = 0.38;
const PATTERN_HEIGHT_BELOW_BAR = 44;
const TWO_COLUMN_MIN_WIDTH = 800;

interface RecipeLayout {
  /** Includes the status bar. */
  headerHeight: number;
  heroSize: { width: number; height: number };
  /** The scroll offset at which the content reaches the header. */
  collapseOffset: number;
  canFitTwoColumns: boolean;
}

export function useRecipeLayout({ hasPhoto }: { hasPhoto: boolean }): RecipeLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const headerHeight = useSafeAreaInsets().top + BAR_HEIGHT;
  const photoHeight = Math.round(Math.min(width / PHOTO_ASPECT_RATIO, height * PHOTO_MAX_WINDOW_FRACTION));
  const patternHeight = headerHeight + PATTERN_HEIGHT_BELOW_BAR + HERO_OVERLAP;
  const heroHeight = hasPhoto ? Math.max(photoHeight, patternHeight) : patternHeight;
  return {
    headerHeight,
    heroSize: { width, height: heroHeight },
    collapseOffset: heroHeight - HERO_OVERLAP - headerHeight,
    canFitTwoColumns: width / Math.max(1, fontScale) >= TWO_COLUMN_MIN_WIDTH,
  };
}
