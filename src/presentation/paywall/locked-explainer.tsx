import { Button } from '@presentation/components/buttons/button';
import { ScreenBody } from '@presentation/components/layout/screen-body';
import { Icon } from '@presentation/components/media/icon';
import { AppText } from '@presentation/components/text/app-text';
import { useEntitlementGate } from '@presentation/hooks/use-entitlement-gate';
import { lockedFeatureStrings, purchaseStrings } from '@presentation/strings/purchases';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CookbooksIllustration } from './cookbooks-illustration';
import { MealPlanIllustration } from './meal-plan-illustration';
import { PendingBanner } from './pending-banner';

const DISC_DIAMETER = 212;

/** What a paid tab shows below its header to a user without the entitlement. */
export function LockedExplainer({ feature }: { feature: keyof typeof lockedFeatureStrings }): ReactNode {
  const styles = useStyles();
  const { openPaywall, startRestore } = useEntitlementGate();
  const { title, message } = lockedFeatureStrings[feature];

  return (
    <ScreenBody
      footer={
        <View style={styles.column}>
          <PendingBanner />
          <Button label={purchaseStrings.unlock} onPress={openPaywall} />
          <Button variant="text" isCompact label={purchaseStrings.restore} onPress={startRestore} />
        </View>
      }
    >
      <View style={[styles.column, styles.introduction]}>
        <View aria-hidden style={styles.disc}>
          {feature === 'cookbooks' ? <CookbooksIllustration /> : <MealPlanIllustration />}
        </View>
        <View style={styles.badge}>
          <Icon name="lock-closed" size={13} color="primary" />
          <AppText variant="captionStrong" color="primary">
            {purchaseStrings.packName}
          </AppText>
        </View>
        <AppText role="heading" variant="stateTitle" isCentered>
          {title}
        </AppText>
        <AppText variant="callout" color="textSecondary" isCentered>
          {message}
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
  disc: {
    width: DISC_DIAMETER,
    height: DISC_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.lg,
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
