import { useBackHandler } from '@presentation/hooks/use-back-handler';
import { useScrollOverflow } from '@presentation/hooks/use-scroll-overflow';
import { commonStrings } from '@presentation/strings/common';
import { createThemedStyles } from '@presentation/theme/theme';
import { DURATIONS_MS, RADII, SIZES, SPACING } from '@presentation/theme/tokens';
import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Footer } from '../layout/footer';
import { AppText } from '../text/app-text';
import type { SheetEntry } from './sheet-store';
import { useSheetAnimation } from './use-sheet-animation';

interface SheetViewProps {
  entry: SheetEntry;
  isTopmost: boolean;
  onExited: (id: string) => void;
}

export function SheetView({ entry, isTopmost, onExited }: SheetViewProps): ReactNode {
  const { id, isOpen } = entry;
  const { title, isTitleHidden, isFullHeight, footer, onClose, children } = entry.props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isOverflowing, scrollViewProps } = useScrollOverflow();
  const headerRef = useRef<ComponentRef<typeof View>>(null);
  const { backdropStyle, panelStyle, dragGesture } = useSheetAnimation(isOpen, onClose);

  useBackHandler(isTopmost, onClose);

  useEffect(() => {
    function focusHeader(): void {
      if (headerRef.current !== null) AccessibilityInfo.sendAccessibilityEvent(headerRef.current, 'focus');
    }
    const timer = isOpen
      ? setTimeout(focusHeader, DURATIONS_MS.sheetEnter)
      : setTimeout(() => onExited(id), DURATIONS_MS.sheetExit);
    return () => clearTimeout(timer);
  }, [id, isOpen, onExited]);

  return (
    <View
      collapsable={false}
      role="dialog"
      aria-label={title}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onClose}
      // While the sheet leaves, the second tap of a double tap reaches neither it nor the screen.
      pointerEvents={isOpen ? 'auto' : 'box-only'}
      style={[StyleSheet.absoluteFill, styles.root]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        <Pressable
          role="button"
          aria-label={commonStrings.close}
          onPress={() => onClose()}
          style={styles.fill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Animated.View
          style={[styles.panel, isFullHeight && styles.fill, { paddingBottom: insets.bottom }, panelStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View ref={headerRef} accessible role="heading" aria-label={title} style={styles.header}>
              <View style={styles.handle} />
              {!isTitleHidden && (
                <AppText variant="barTitle" isCentered numberOfLines={3}>
                  {title}
                </AppText>
              )}
            </View>
          </GestureDetector>
          {isFullHeight ? (
            children
          ) : (
            <ScrollView
              {...scrollViewProps}
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer ? <Footer hasDivider={isOverflowing}>{footer}</Footer> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { overflow: 'hidden' },
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.sheetMaxWidth,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.divider}`,
  },
  header: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    opacity: 0.5,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.gutter, paddingTop: 2, paddingBottom: SPACING.lg },
}));
