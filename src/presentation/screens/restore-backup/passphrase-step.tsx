import type { PickedBackup } from '@application/backup/pick-backup';
import { Button } from '@presentation/components/buttons/button';
import { Banner } from '@presentation/components/feedback/banner';
import { ScreenBody } from '@presentation/components/layout/screen-body';
import { Section } from '@presentation/components/layout/section';
import { RowContent } from '@presentation/components/lists/row-content';
import { RowGroup } from '@presentation/components/lists/row-group';
import { AppText } from '@presentation/components/text/app-text';
import { backupStrings, formatByteCount } from '@presentation/strings/backup';
import { describeFailure } from '@presentation/strings/failures';
import { restoreStrings } from '@presentation/strings/restore';
import { SPACING } from '@presentation/theme/tokens';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { BackupProgressCard } from '../export-backup/backup-progress-card';
import { PassphraseField } from '../export-backup/passphrase-field';
import type { Restore } from './use-restore';

export function PassphraseStep({ restore, backup }: { restore: Restore; backup: PickedBackup }): ReactNode {
  const { failure, operation } = restore;
  const [passphrase, setPassphrase] = useState('');
  const [isVisible, setIsVisible] = useState(false);
  const isDecryptionFailure = failure?.kind === 'decryptionFailed';

  function changePassphrase(text: string): void {
    setPassphrase(text);
    restore.clearFailure();
  }

  function submitPassphrase(): void {
    Keyboard.dismiss();
    if (passphrase !== '') void restore.openBackup(backup, passphrase);
  }

  const footer = operation.isRunning ? (
    <BackupProgressCard icon="key-outline" strings={restoreStrings.opening} operation={operation} />
  ) : (
    <Button label={restoreStrings.open} isDisabled={passphrase === ''} onPress={submitPassphrase} />
  );

  return (
    <ScreenBody footer={footer}>
      <Section label={restoreStrings.fileSection}>
        <RowGroup>
          <RowContent
            icon="document-lock-outline"
            title={backup.document.name}
            subtitle={formatByteCount(backup.byteCount)}
          />
          <Button
            variant="text"
            isCompact
            label={restoreStrings.changeFile}
            isDisabled={operation.isRunning}
            onPress={restore.pickFile}
          />
        </RowGroup>
      </Section>
      <View style={styles.form}>
        <PassphraseField
          label={backupStrings.passphrase}
          value={passphrase}
          errorMessage={isDecryptionFailure ? describeFailure(failure) : null}
          isVisible={isVisible}
          readOnly={operation.isRunning}
          onToggleVisibility={() => setIsVisible(!isVisible)}
          onChangeText={changePassphrase}
          onSubmitEditing={submitPassphrase}
          enterKeyHint="go"
          autoFocus
        />
        {failure === null && (
          <AppText variant="caption" color="textSecondary">
            {restoreStrings.passphraseHint}
          </AppText>
        )}
        {isDecryptionFailure && failure.chunkIndex > 0 && <Banner message={restoreStrings.damagedHint} />}
        {failure !== null && !isDecryptionFailure && (
          <Banner tone="error" message={describeFailure(failure)} />
        )}
      </View>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.sm },
});
