import { setDefaultUnitSystem } from '@application/settings/set-default-unit-system';
import { UNIT_SYSTEMS } from '@domain/ingredients/unit-system';
import { showResultToast } from '@presentation/components/feedback/toast';
import { ListRow } from '@presentation/components/lists/list-row';
import { OptionSheet } from '@presentation/components/sheets/option-sheet';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useEntitlementGate } from '@presentation/hooks/use-entitlement-gate';
import { useSettings } from '@presentation/hooks/use-settings';
import { settingsStrings, unitSystemDetails } from '@presentation/strings/settings';
import { unitSystemLabels } from '@presentation/strings/units';
import { useState, type ReactNode } from 'react';

const OPTIONS = UNIT_SYSTEMS.map((value) => ({
  value,
  title: unitSystemLabels[value],
  subtitle: unitSystemDetails[value],
}));

export function DefaultUnitsRow(): ReactNode {
  const context = useAppContext();
  const { isUnlocked, runWhenUnlocked } = useEntitlementGate();
  const { unitSystem } = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="swap-horizontal-outline"
        title={settingsStrings.defaultUnits}
        // A refund keeps the stored choice, which has no effect until the next unlock.
        value={unitSystemLabels[isUnlocked ? unitSystem : 'original']}
        isLocked={!isUnlocked}
        onPress={() => runWhenUnlocked(() => setIsSheetOpen(true))}
      />
      {isSheetOpen && (
        <OptionSheet
          title={settingsStrings.defaultUnits}
          options={OPTIONS}
          selectedValue={unitSystem}
          onSelect={(value) => void setDefaultUnitSystem(context, value).then(showResultToast)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
