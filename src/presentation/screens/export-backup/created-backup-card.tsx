import type { CreatedBackup } from '@application/backup/create-backup';
import { saveBackup, shareBackup } from '@application/backup/save-backup';
import { deleteTemporaryDirectory } from '@application/storage/temporary-files';
import type { Failure } from '@domain/failure';
import { Button } from '@presentation/components/buttons/button';
import { Banner } from '@presentation/components/feedback/banner';
import { showToast } from '@presentation/components/feedback/toast';
import { Card } from '@presentation/components/layout/card';
import { RowContent } from '@presentation/components/lists/row-content';
import { LeaveGuard } from '@presentation/components/sheets/leave-guard';
import { AppText } from '@presentation/components/text/app-text';
import { playSuccessHaptic } from '@presentation/haptics';
import { useAnnouncement } from '@presentation/hooks/use-announcement';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { backupStrings } from '@presentation/strings/backup';
import { describeFailure } from '@presentation/strings/failures';
import { SPACING } from '@presentation/theme/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountGrid } from './count-grid';

interface CreatedBackupCardProps {
  backup: CreatedBackup;
  onSaved: () => void;
}

export function CreatedBackupCard({ backup, onSaved }: CreatedBackupCardProps): ReactNode {
  const context = useAppContext();
  const [isSaving, setIsSaving] = useState(false);
  const [isShared, setIsShared] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  useAnnouncement(isShared ? backupStrings.sharedHint : backupStrings.ready);

  function deleteBackup(): void {
    void deleteTemporaryDirectory(context, backup.directoryUri);
  }

  async function handleSave(): Promise<void> {
    setIsSaving(true);
    const result = await saveBackup(context, backup);
    setIsSaving(false);
    setFailure(result.status === 'failed' ? result.failure : null);
    if (result.status !== 'ok') return;
    // The app that received a share may still be reading the file.
    if (!isShared) deleteBackup();
    playSuccessHaptic();
    showToast(backupStrings.saved);
    onSaved();
  }

  async function handleShare(): Promise<void> {
    const result = await shareBackup(context, backup);
    setFailure(result.status === 'failed' ? result.failure : null);
    if (result.status === 'ok') setIsShared(true);
  }

  return (
    <Card isHighlighted>
      <RowContent
        icon="shield-checkmark"
        title={backupStrings.ready}
        subtitle={backupStrings.formatEncryptedSize(backup.byteCount)}
      />
      <View style={styles.body}>
        <CountGrid counts={backup.counts} />
        {backup.missingPhotoCount > 0 && (
          <Banner message={backupStrings.formatMissingPhotos(backup.missingPhotoCount)} />
        )}
        <AppText variant="caption" color="textSecondary">
          {isShared ? backupStrings.sharedHint : backupStrings.readyHint}
        </AppText>
        {failure !== null && <Banner tone="error" message={describeFailure(failure)} />}
        <View style={styles.actions}>
          <Button
            icon="folder-outline"
            label={backupStrings.saveTo}
            onPress={handleSave}
            style={styles.action}
          />
          <Button
            variant="tonal"
            icon="share-outline"
            label={backupStrings.share}
            isDisabled={isSaving}
            onPress={handleShare}
            style={styles.action}
          />
        </View>
      </View>
      {!isShared && (
        <LeaveGuard
          title={backupStrings.discardTitle}
          message={backupStrings.discardMessage}
          confirmLabel={backupStrings.discard}
          onLeave={deleteBackup}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.md, paddingHorizontal: 14, paddingBottom: 14 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
