import { Button } from '@presentation/components/buttons/button';
import { ToastAnchor } from '@presentation/components/feedback/toast-anchor';
import { ScreenBody } from '@presentation/components/layout/screen-body';
import { Icon } from '@presentation/components/media/icon';
import { AppText } from '@presentation/components/text/app-text';
import { useEntitlementGate } from '@presentation/hooks/use-entitlement-gate';
import { lockedFeatureStrings, purchaseStrings } from '@presentation/strings/purchases';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CookbooksIllustration } from './cookbooks-illustration';
import { MealPlanIllustration } from './meal-plan-illustration';
import { useIsAwaitingApproval } from './use-is-awaiting-approval';

const DISC_DIAMETER = 212;
const MIN_ILLUSTRATION_SCALE = 0.45;

/** The approximate height of the bars, texts and buttons at a fontScale of 1. */
const RESERVED_HEIGHT = 545;

/** Shrinks the illustration to the free height. Returns 0 when the texts alone fill the window. */
function useIllustrationScale(): number {
  const { height, fontScale } = useWindowDimensions();
  const freeHeight = height - RESERVED_HEIGHT * fontScale;
  if (freeHeight <= 0) return 0;
  return Math.min(1, Math.max(MIN_ILLUSTRATION_SCALE, freeHeight / DISC_DIAMETER));
}

/** What a paid tab shows below its header to a user without the entitlement. */
export function LockedExplainer({ feature }: { feature: keyof typeof lockedFeatureStrings }): ReactNode {
  const styles = useStyles();
  const { openPaywall, startRestore } = useEntitlementGate();
  const isAwaitingApproval = useIsAwaitingApproval();
  const scale = useIllustrationScale();
  const { title, message } = lockedFeatureStrings[feature];

  return (
    <ScreenBody
      footer={
        <ToastAnchor style={styles.column}>
          <Button label={purchaseStrings.unlock} onPress={openPaywall} />
          <Button variant="text" isCompact label={purchaseStrings.restore} onPress={startRestore} />
        </ToastAnchor>
      }
    >
      <View style={[styles.column, styles.introduction]}>
        {scale > 0 && (
          <View aria-hidden style={[styles.illustration, { height: DISC_DIAMETER * scale }]}>
            <View collapsable={false} style={[styles.disc, { transform: [{ scale }] }]}>
              {feature === 'cookbooks' ? <CookbooksIllustration /> : <MealPlanIllustration />}
            </View>
          </View>
        )}
        <View style={styles.badge}>
          <Icon name={isAwaitingApproval ? 'hourglass' : 'lock-closed'} size={13} color="primary" />
          <AppText variant="captionStrong" color="primary">
            {isAwaitingApproval ? purchaseStrings.pendingTitle : purchaseStrings.packName}
          </AppText>
        </View>
        <AppText role="heading" variant="stateTitle" isCentered>
          {title}
        </AppText>
        <AppText variant="callout" color="textSecondary" isCentered>
          {isAwaitingApproval ? purchaseStrings.pendingMessage : message}
        </AppText>
        <AppText variant="calloutStrong" isCentered>
          {purchaseStrings.payOnce}
        </AppText>
      </View>
    </ScreenBody>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { width: '100%', maxWidth: 400, alignSelf: 'center', gap: SPACING.sm },
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  illustration: { justifyContent: 'center', marginBottom: SPACING.sm },
  disc: {
    width: DISC_DIAMETER,
    height: DISC_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryContainer,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
