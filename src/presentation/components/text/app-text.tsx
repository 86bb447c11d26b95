import type { ColorName } from '@presentation/theme/colors';
import { useColors } from '@presentation/theme/theme';
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@presentation/theme/typography';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

type AppTextProps = ComponentProps<typeof Text> & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
