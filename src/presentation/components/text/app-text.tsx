import type { ColorName } from '@presentation/theme/colors';
import { useColors } from '@presentation/theme/theme';
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@presentation/theme/typography';
import type { ComponentProps, ReactNode } from 'react';
import { PixelRatio, Platform, StyleSheet, Text } from 'react-native';

type AppTextProps = ComponentProps<typeof Text> & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  maxFontSizeMultiplier?: number;
};

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  // Android caps fontSize by maxFontSizeMultiplier but not lineHeight, so past the cap the font's own applies.
  const isLineHeightUncapped = Platform.OS === 'android' && PixelRatio.getFontScale() > maxFontSizeMultiplier;
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        isLineHeightUncapped && styles.naturalLineHeight,
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  naturalLineHeight: { lineHeight: undefined },
  centered: { textAlign: 'center' },
});
