import { updateSettings } from '@application/settings/update-settings';
import { APPEARANCES, type Appearance } from '@domain/settings/settings';
import { showResultToast } from '@presentation/components/feedback/toast';
import { ListRow } from '@presentation/components/lists/list-row';
import type { IconName } from '@presentation/components/media/icon';
import { OptionSheet } from '@presentation/components/sheets/option-sheet';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useSettings } from '@presentation/hooks/use-settings';
import { appearanceLabels, settingsStrings } from '@presentation/strings/settings';
import { useState, type ReactNode } from 'react';

const ICONS: Record<Appearance, IconName> = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
};

const OPTIONS = APPEARANCES.map((value) => ({ value, title: appearanceLabels[value], icon: ICONS[value] }));

export function AppearanceRow(): ReactNode {
  const context = useAppContext();
  const { appearance } = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="contrast-outline"
        title={settingsStrings.appearance}
        value={appearanceLabels[appearance]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={settingsStrings.appearance}
          options={OPTIONS}
          selectedValue={appearance}
          onSelect={(value) => void updateSettings(context, { appearance: value }).then(showResultToast)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
