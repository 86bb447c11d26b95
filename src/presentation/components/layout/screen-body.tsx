import { useScrollOverflow } from '@presentation/hooks/use-scroll-overflow';
import { SPACING } from '@presentation/theme/tokens';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Footer } from './footer';

interface ScreenBodyProps {
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The scrolling content of a Screen, below its header. */
export function ScreenBody({ footer, children }: ScreenBodyProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { isOverflowing, scrollViewProps } = useScrollOverflow();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const bottomPadding = { paddingBottom: bottomInset + SPACING.lg };

  return (
    // The view's layout is relative to Screen's column, which starts below the top inset, and the keyboard
    // covers the bottom inset. `automaticOffset` can measure before a pushed screen is in the window.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={insets.top - bottomInset}
      style={styles.container}
    >
      <ScrollView
        {...scrollViewProps}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && bottomPadding]}
      >
        {children}
      </ScrollView>
      {footer ? (
        <Footer hasDivider={isOverflowing} bottomInset={bottomInset}>
          {footer}
        </Footer>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.xl,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
