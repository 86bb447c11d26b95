import { SPACING } from '@presentation/theme/tokens';
import { SCREEN_TITLE_MAX_FONT_SCALE } from '@presentation/theme/typography';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../text/app-text';

export const TAB_HEADER_MIN_HEIGHT = 76;

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, children }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="screenTitle" maxFontSizeMultiplier={SCREEN_TITLE_MAX_FONT_SCALE}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TAB_HEADER_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
});
