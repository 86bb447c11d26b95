import { useColors } from '@presentation/theme/theme';
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@presentation/theme/typography';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

export type AppTextInputProps = ComponentProps<typeof TextInput> & { variant?: TextVariant };

/** A TextInput with the theme's type and colors, and no frame of its own. */
export function AppTextInput({ variant = 'body', style, ...inputProps }: AppTextInputProps): ReactNode {
  const colors = useColors();
  // On iOS a lineHeight moves the text of a single-line input off center.
  const { lineHeight, ...fontStyle } = TEXT_STYLES[variant];
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      style={[
        styles.input,
        fontStyle,
        inputProps.multiline && { lineHeight },
        { color: colors.textPrimary },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // The frame around the input shows the focus.
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
