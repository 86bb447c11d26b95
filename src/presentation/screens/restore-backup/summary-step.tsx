import type { RestoreMode } from '@application/backup/restore-backup';
import type { StagedBackup } from '@application/backup/stage-backup';
import { countCollection, isCollectionEmpty, type CollectionCounts } from '@domain/backup/collection';
import { Button } from '@presentation/components/buttons/button';
import { Banner } from '@presentation/components/feedback/banner';
import { ScreenBody } from '@presentation/components/layout/screen-body';
import { Section } from '@presentation/components/layout/section';
import { OptionRow } from '@presentation/components/lists/option-row';
import { RowGroup } from '@presentation/components/lists/row-group';
import { ConfirmSheet } from '@presentation/components/sheets/confirm-sheet';
import { describeFailure } from '@presentation/strings/failures';
import { restoreStrings } from '@presentation/strings/restore';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { BackupProgressCard } from '../export-backup/backup-progress-card';
import { BackupContents } from './backup-contents';
import type { Restore } from './use-restore';

/** In a shorter window, the photos would push the restore modes outside the viewport. */
const PHOTOS_MIN_WINDOW_HEIGHT = 720;

const MODE_OPTIONS = [
  { mode: 'merge', icon: 'add-circle-outline' },
  { mode: 'replace', icon: 'swap-horizontal-outline' },
] as const;

interface SummaryStepProps {
  restore: Restore;
  backup: StagedBackup;
  localCounts: CollectionCounts;
}

export function SummaryStep({ restore, backup, localCounts }: SummaryStepProps): ReactNode {
  const { failure, operation } = restore;
  const { height, fontScale } = useWindowDimensions();
  const [selectedMode, setSelectedMode] = useState<RestoreMode>('merge');
  const [isConfirming, setIsConfirming] = useState(false);
  const isLocalEmpty = isCollectionEmpty(localCounts);

  function applyBackup(mode: RestoreMode): void {
    setIsConfirming(false);
    void restore.applyBackup(backup, mode);
  }

  function submitMode(): void {
    // With nothing to remove, Replace needs no confirmation, and it also restores the unit system.
    if (isLocalEmpty) applyBackup('replace');
    else if (selectedMode === 'merge') applyBackup('merge');
    else setIsConfirming(true);
  }

  const footer = operation.isRunning ? (
    <BackupProgressCard icon="time-outline" strings={restoreStrings.restoring} operation={operation} />
  ) : (
    <>
      {failure !== null && <Banner tone="error" message={describeFailure(failure)} />}
      <Button
        label={isLocalEmpty ? restoreStrings.submitToEmptyLibrary : restoreStrings.modes[selectedMode].submit}
        onPress={submitMode}
      />
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <Section label={restoreStrings.contentsSection}>
        <BackupContents
          backup={backup}
          showsPhotos={isLocalEmpty || height / fontScale >= PHOTOS_MIN_WINDOW_HEIGHT}
        />
      </Section>
      {!isLocalEmpty && !operation.isRunning && (
        <Section label={restoreStrings.modeSection}>
          <RowGroup>
            {MODE_OPTIONS.map(({ mode, icon }) => (
              <OptionRow
                key={mode}
                role="radio"
                icon={icon}
                title={restoreStrings.modes[mode].title}
                subtitle={restoreStrings.modes[mode].detail}
                isSelected={mode === selectedMode}
                onPress={() => setSelectedMode(mode)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {isConfirming && (
        <ConfirmSheet
          title={restoreStrings.formatReplaceTitle(localCounts)}
          message={restoreStrings.formatReplaceMessage(localCounts, countCollection(backup.collection))}
          confirmLabel={restoreStrings.confirmReplace}
          onConfirm={() => applyBackup('replace')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScreenBody>
  );
}
