import { commonStrings } from '@presentation/strings/common';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SIZES, SPACING } from '@presentation/theme/tokens';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '../buttons/icon-button';
import { Icon } from '../media/icon';
import { AppTextInput } from './app-text-input';

const SEARCH_TEXT_MAX_LENGTH = 200;
const FULL_PLACEHOLDER_MIN_WIDTH = 310;

interface SearchFieldProps {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.frame, isFocused && styles.focused]}>
      <Icon name="search" size={20} color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={width / fontScale >= FULL_PLACEHOLDER_MIN_WIDTH ? placeholder : commonStrings.search}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={SEARCH_TEXT_MAX_LENGTH}
        numberOfLines={1}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={commonStrings.clearSearch}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 14,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  input: { flex: 1, minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.sm },
}));
