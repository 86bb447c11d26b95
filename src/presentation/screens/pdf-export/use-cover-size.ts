import { useWindowDimensions } from 'react-native';

const ASPECT_RATIO = 0.72;
const HEIGHT_LIMITS = { min: 128, max: 480 };

/** The approximate height of the header, the options and the footer at a fontScale of 1. */
const RESERVED_HEIGHT = 560;

/** Sizes the cover preview to the free height, so that the options below it stay in view. */
export function useCoverSize(): { width: number; height: number } {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const freeHeight = windowHeight - RESERVED_HEIGHT * fontScale;
  const height = Math.min(HEIGHT_LIMITS.max, Math.max(HEIGHT_LIMITS.min, freeHeight));
  return { width: height * ASPECT_RATIO, height };
}
