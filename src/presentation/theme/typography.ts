// Each font has its own import path: a package's index would bundle all of its weights.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { TextStyle } from 'react-native';

export const FONT_SOURCES = {
  ...Ionicons.font,
  Inter_400Regular,
  Inter_600SemiBold,
  PlusJakartaSans_700Bold,
  PlusJakartaSans_800ExtraBold,
};

const REGULAR = 'Inter_400Regular';
const SEMIBOLD = 'Inter_600SemiBold';
const TITLE_BOLD = 'PlusJakartaSans_700Bold';
const TITLE_EXTRA_BOLD = 'PlusJakartaSans_800ExtraBold';

/** The largest system text size that the layouts support. */
export const MAX_FONT_SCALE = 2;

/** Four labels share the width of a bottom bar, so they grow less, as in the system's own tab bars. */
export const BAR_LABEL_MAX_FONT_SCALE = 1.1;

/** A screen title is already large; past this it would break inside a word on a narrow phone. */
export const SCREEN_TITLE_MAX_FONT_SCALE = 1.2;

/** The largest at which a digit fits the disc of a step. */
export const STEP_NUMBER_MAX_FONT_SCALE = 1.3;

export const TEXT_STYLES = {
  screenTitle: { fontFamily: TITLE_EXTRA_BOLD, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  recipeTitle: { fontFamily: TITLE_EXTRA_BOLD, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  stateTitle: { fontFamily: TITLE_EXTRA_BOLD, fontSize: 22, lineHeight: 30, letterSpacing: -0.2 },
  barTitle: { fontFamily: TITLE_BOLD, fontSize: 18, lineHeight: 24 },
  cardTitle: { fontFamily: TITLE_BOLD, fontSize: 17, lineHeight: 22 },
  tileTitle: { fontFamily: TITLE_BOLD, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 22 },
  step: { fontFamily: REGULAR, fontSize: 16, lineHeight: 25 },
  callout: { fontFamily: REGULAR, fontSize: 15, lineHeight: 21 },
  calloutStrong: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: REGULAR, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: SEMIBOLD,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
