import type { CancellableResult } from '@domain/result';
import { describeFailure } from '@presentation/strings/failures';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SHADOWS, SIZES, SPACING } from '@presentation/theme/tokens';
import { createContext, use, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import FlashMessage, { showMessage, type MessageComponentProps } from 'react-native-flash-message';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../media/icon';
import { AppText } from '../text/app-text';
import { useToastAnchorHeight } from './toast-anchor';

const TOAST_DURATIONS_MS = { success: 2800, info: 5000, danger: 5000 };

/** The padding below a floating button or footer, and the gap above it. */
const FOOTER_MARGIN = SPACING.lg + SPACING.md;

const TabBarHeightContext = createContext(0);

export function showToast(message: string, type: keyof typeof TOAST_DURATIONS_MS = 'success'): void {
  showMessage({ message, type, duration: TOAST_DURATIONS_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows the failure of `result`, or `successMessage` if there is one and `result` succeeded. */
export function showResultToast(result: CancellableResult<unknown>, successMessage?: string): void {
  if (result.status === 'failed') showToast(describeFailure(result.failure), 'danger');
  if (result.status === 'ok' && successMessage !== undefined) showToast(successMessage);
}

function Toast({ message }: MessageComponentProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const footerHeight = Math.max(SIZES.row, useToastAnchorHeight()) + FOOTER_MARGIN;
  const marginBottom = Math.max(
    insets.bottom + use(TabBarHeightContext) + footerHeight,
    keyboardHeight + SPACING.lg,
  );
  const isFailure = message.type === 'danger';
  const color = isFailure ? 'onError' : 'background';
  return (
    <View role="alert" style={[styles.toast, isFailure && styles.failure, { marginBottom }]}>
      <Icon name={message.type === 'success' ? 'checkmark-circle' : 'alert-circle'} size={20} color={color} />
      <AppText variant="calloutStrong" color={color} numberOfLines={4} style={styles.message}>
        {message.message}
      </AppText>
    </View>
  );
}

export function ToastHost({ hasTabBar }: { hasTabBar: boolean }): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <View style={[StyleSheet.absoluteFill, styles.host]}>
      <TabBarHeightContext value={hasTabBar ? SIZES.tabBar : 0}>
        <FlashMessage position="bottom" animated={!isMotionReduced} MessageComponent={Toast} />
      </TabBarHeightContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: { pointerEvents: 'none', overflow: 'hidden' },
  toast: {
    maxWidth: '90%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    pointerEvents: 'none',
    borderRadius: RADII.card,
    backgroundColor: colors.textPrimary,
    boxShadow: SHADOWS.floating,
  },
  failure: { backgroundColor: colors.error },
  message: { flexShrink: 1 },
}));
