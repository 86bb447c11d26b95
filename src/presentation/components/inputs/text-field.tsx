import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Section } from '../layout/section';
import { AppTextInput, type AppTextInputProps } from './app-text-input';
import { FieldError } from './field-error';

type TextFieldProps = AppTextInputProps & {
  label: string;
  errorMessage?: string | null;
  /** A button inside the frame. */
  trailing?: ReactNode;
  /** Takes the free height of the screen, and scrolls text that does not fit. */
  isFullHeight?: boolean;
};

export function TextField({
  label,
  errorMessage,
  trailing,
  isFullHeight = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Section label={label} style={isFullHeight && styles.fullHeight}>
      <View
        style={[
          styles.frame,
          isFullHeight && styles.fullHeight,
          isFocused && styles.focused,
          Boolean(errorMessage) && styles.invalid,
        ]}
      >
        <AppTextInput
          aria-label={label}
          style={[styles.input, isFullHeight && StyleSheet.absoluteFill, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      <FieldError message={errorMessage} />
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  fullHeight: { flexGrow: 1, minHeight: 140 },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  input: { flex: 1, minHeight: SIZES.row, paddingHorizontal: 14, paddingVertical: SPACING.md },
  trailing: { paddingEnd: SPACING.xs },
}));
