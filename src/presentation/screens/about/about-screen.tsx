import { BarHeader } from '@presentation/components/layout/bar-header';
import { Screen } from '@presentation/components/layout/screen';
import { ScreenBody } from '@presentation/components/layout/screen-body';
import { Section } from '@presentation/components/layout/section';
import { RowGroup } from '@presentation/components/lists/row-group';
import type { IconName } from '@presentation/components/media/icon';
import { IconTile } from '@presentation/components/media/icon-tile';
import { LogoTile } from '@presentation/components/media/logo-tile';
import { AppText } from '@presentation/components/text/app-text';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { aboutStatements, aboutStrings } from '@presentation/strings/about';
import { SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

function Statement({ icon, title, message }: { icon: IconName; title: string; message: string }): ReactNode {
  return (
    <View accessible style={styles.statement}>
      <IconTile name={icon} />
      <View style={styles.statementTexts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="callout" color="textSecondary">
          {message}
        </AppText>
      </View>
    </View>
  );
}

export function AboutScreen(): ReactNode {
  const { appVersion } = useAppContext();
  return (
    <Screen>
      <BarHeader title={aboutStrings.title} />
      <ScreenBody>
        <View style={styles.identity}>
          <LogoTile />
          <AppText variant="recipeTitle" isCentered style={styles.appName}>
            {aboutStrings.appName}
          </AppText>
          <AppText variant="callout" color="textSecondary" isCentered>
            {aboutStrings.tagline}
          </AppText>
          <AppText variant="captionStrong" color="textSecondary" selectable>
            {aboutStrings.formatVersion(appVersion)}
          </AppText>
        </View>
        <Section label={aboutStrings.privacy}>
          <RowGroup>
            <Statement icon="phone-portrait-outline" {...aboutStatements.storage} />
            <Statement icon="globe-outline" {...aboutStatements.network} />
            <Statement icon="cloud-offline-outline" {...aboutStatements.cloudBackup} />
          </RowGroup>
        </Section>
        <Section label={aboutStrings.goodToKnow}>
          <RowGroup>
            <Statement icon="trash-outline" {...aboutStatements.uninstall} />
            <Statement icon="pricetag-outline" {...aboutStatements.tags} />
          </RowGroup>
        </Section>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs },
  appName: { marginTop: SPACING.xs },
  statement: { flexDirection: 'row', gap: SPACING.md, padding: 14 },
  statementTexts: { flex: 1, gap: 2 },
});
