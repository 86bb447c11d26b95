import { Touchable } from '@presentation/components/buttons/touchable';
import { Card } from '@presentation/components/layout/card';
import { ListRow } from '@presentation/components/lists/list-row';
import { formatRowLabel } from '@presentation/components/lists/row-content';
import { Icon, type IconName } from '@presentation/components/media/icon';
import { Logo } from '@presentation/components/media/logo';
import { AppText } from '@presentation/components/text/app-text';
import { useEntitlementGate } from '@presentation/hooks/use-entitlement-gate';
import { useIsAwaitingApproval } from '@presentation/paywall/use-is-awaiting-approval';
import { purchaseStrings } from '@presentation/strings/purchases';
import { useColors } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const ROW_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'primary', background: 'primaryContainer' },
} as const;

interface PackRowProps {
  variant: keyof typeof ROW_COLORS;
  title: string;
  subtitle: string;
  trailingIcon: IconName;
}

function PackRow({ variant, title, subtitle, trailingIcon }: PackRowProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = ROW_COLORS[variant];
  return (
    <View style={[styles.row, { backgroundColor: colors[background] }]}>
      <View style={styles.logoTile}>
        <View style={[StyleSheet.absoluteFill, styles.logoTint, { backgroundColor: colors[foreground] }]} />
        <Logo size={32} color={foreground} />
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={foreground}>
          {title}
        </AppText>
        <AppText variant="caption" color={foreground}>
          {subtitle}
        </AppText>
      </View>
      <Icon name={trailingIcon} size={20} color={foreground} />
    </View>
  );
}

export function PurchaseCard(): ReactNode {
  const { isUnlocked, openPaywall, startRestore } = useEntitlementGate();
  const offer = {
    title: purchaseStrings.unlockPack,
    subtitle: useIsAwaitingApproval() ? purchaseStrings.pendingTitle : purchaseStrings.payOnce,
  };

  return (
    <Card>
      {isUnlocked ? (
        <PackRow
          variant="tonal"
          title={purchaseStrings.unlockedTitle}
          subtitle={purchaseStrings.unlockedMessage}
          trailingIcon="checkmark-circle"
        />
      ) : (
        <Touchable aria-label={formatRowLabel(offer)} onPress={openPaywall}>
          <PackRow variant="primary" trailingIcon="chevron-forward" {...offer} />
        </Touchable>
      )}
      <ListRow icon="refresh-outline" title={purchaseStrings.restore} onPress={startRestore} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.lg,
  },
  logoTile: { padding: 5 },
  logoTint: { opacity: 0.16, borderRadius: RADII.control },
  texts: { flex: 1, gap: 1 },
});
