import { EMPTY_FILTER } from '@domain/recipes/recipe-query';
import { Screen } from '@presentation/components/layout/screen';
import { ScreenBody } from '@presentation/components/layout/screen-body';
import { Section } from '@presentation/components/layout/section';
import { TabHeader } from '@presentation/components/layout/tab-header';
import { ListRow } from '@presentation/components/lists/list-row';
import { RowGroup } from '@presentation/components/lists/row-group';
import { useSettings } from '@presentation/hooks/use-settings';
import { useTags } from '@presentation/hooks/use-tags';
import type { TabScreenProps } from '@presentation/navigation/routes';
import { DeleteAllDataSheet } from './delete-all-data-sheet';
import { aboutStrings } from '@presentation/strings/about';
import { formatInteger } from '@presentation/strings/common';
import { manageTagsStrings } from '@presentation/strings/manage-tags';
import { tabLabels } from '@presentation/strings/navigation';
import { formatLastBackup, settingsStrings } from '@presentation/strings/settings';
import { SPACING } from '@presentation/theme/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppearanceRow } from './appearance-row';
import { DefaultUnitsRow } from './default-units-row';
import { PurchaseCard } from './purchase-card';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactNode {
  const { lastBackupAt } = useSettings();
  const tags = useTags(EMPTY_FILTER);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  return (
    <Screen>
      <TabHeader title={tabLabels.Settings} />
      <ScreenBody>
        <View style={styles.groups}>
          <PurchaseCard />
          <Section label={settingsStrings.preferences}>
            <RowGroup>
              <DefaultUnitsRow />
              <AppearanceRow />
              <ListRow
                icon="pricetags-outline"
                title={manageTagsStrings.title}
                value={tags && formatInteger(tags.length)}
                onPress={() => navigation.navigate('ManageTags')}
              />
            </RowGroup>
          </Section>
          <Section label={settingsStrings.yourData}>
            <RowGroup>
              <ListRow
                icon="shield-checkmark-outline"
                title={settingsStrings.exportBackup}
                value={formatLastBackup(lastBackupAt)}
                onPress={() => navigation.navigate('ExportBackup')}
              />
              <ListRow
                icon="download-outline"
                title={settingsStrings.importCollection}
                onPress={() => navigation.navigate('CollectionImport')}
              />
              <ListRow
                icon="information-circle-outline"
                title={aboutStrings.title}
                onPress={() => navigation.navigate('About')}
              />
            </RowGroup>
          </Section>
          <RowGroup>
            <ListRow
              icon="trash-outline"
              title={settingsStrings.deleteAllData}
              isDestructive
              onPress={() => setIsDeleteSheetOpen(true)}
            />
          </RowGroup>
        </View>
      </ScreenBody>
      {isDeleteSheetOpen && <DeleteAllDataSheet onClose={() => setIsDeleteSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Tighter than ScreenBody's gap, so that every row fits on a typical phone.
  groups: { gap: SPACING.lg },
});
