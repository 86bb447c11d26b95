import { Icon, type IconName } from '@presentation/components/media/icon';
import { IconTile } from '@presentation/components/media/icon-tile';
import { LogoTile } from '@presentation/components/media/logo-tile';
import { AppText } from '@presentation/components/text/app-text';
import { useAnnouncement } from '@presentation/hooks/use-announcement';
import { packFeatureStrings, purchaseStrings } from '@presentation/strings/purchases';
import { SPACING } from '@presentation/theme/tokens';
import { SCREEN_TITLE_MAX_FONT_SCALE } from '@presentation/theme/typography';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

/** In a shorter window, the logo would push the features out of view. */
const LOGO_MIN_WINDOW_HEIGHT = 700;

const FEATURES: { icon: IconName; title: string; detail: string }[] = [
  { icon: 'book-outline', ...packFeatureStrings.cookbooks },
  { icon: 'calendar-outline', ...packFeatureStrings.mealPlan },
  { icon: 'swap-horizontal-outline', ...packFeatureStrings.units },
  { icon: 'albums-outline', ...packFeatureStrings.bulkActions },
  { icon: 'print-outline', ...packFeatureStrings.pdf },
];

const HEADINGS = {
  locked: { title: purchaseStrings.packName, message: purchaseStrings.payOnce },
  purchased: { title: purchaseStrings.unlockedTitle, message: purchaseStrings.unlockedMessage },
  restored: { title: purchaseStrings.restoredTitle, message: purchaseStrings.restoredMessage },
};

/** The name and features of the Cookbook Pack, as an offer or as the confirmation of an unlock. */
export function PackSummary({ status }: { status: keyof typeof HEADINGS }): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const { title, message } = HEADINGS[status];
  const isUnlocked = status !== 'locked';
  useAnnouncement(isUnlocked ? title : null);

  return (
    <>
      <View style={styles.heading}>
        {height / fontScale >= LOGO_MIN_WINDOW_HEIGHT && (
          <View style={styles.logo}>
            <LogoTile />
          </View>
        )}
        <AppText
          role="heading"
          variant="recipeTitle"
          isCentered
          maxFontSizeMultiplier={SCREEN_TITLE_MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText variant="callout" color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      <View style={styles.features}>
        {FEATURES.map((feature) => (
          <View key={feature.title} accessible style={styles.feature}>
            <IconTile name={feature.icon} />
            <View style={styles.featureTexts}>
              <AppText variant="bodyStrong">{feature.title}</AppText>
              <AppText variant="caption" color="textSecondary">
                {feature.detail}
              </AppText>
            </View>
            {isUnlocked && <Icon name="checkmark-circle" size={24} color="primary" />}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 2 },
  logo: { marginBottom: SPACING.sm },
  features: { gap: SPACING.md, paddingHorizontal: SPACING.xs },
  feature: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  featureTexts: { flex: 1, gap: 1 },
});
