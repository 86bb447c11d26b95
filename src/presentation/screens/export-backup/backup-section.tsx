import type { BackupProgress } from '@application/backup/backup-progress';
import { createBackup, type CreatedBackup } from '@application/backup/create-backup';
import type { Failure } from '@domain/failure';
import { Banner } from '@presentation/components/feedback/banner';
import { Card } from '@presentation/components/layout/card';
import { Section } from '@presentation/components/layout/section';
import { ListRow } from '@presentation/components/lists/list-row';
import { AppText } from '@presentation/components/text/app-text';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useLongOperation } from '@presentation/hooks/use-long-operation';
import { useSettings } from '@presentation/hooks/use-settings';
import { backupStrings } from '@presentation/strings/backup';
import { commonStrings } from '@presentation/strings/common';
import { exportStrings } from '@presentation/strings/export';
import { describeFailure } from '@presentation/strings/failures';
import { restoreStrings } from '@presentation/strings/restore';
import { formatLastBackup } from '@presentation/strings/settings';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { BackupProgressCard } from './backup-progress-card';
import { CreatedBackupCard } from './created-backup-card';
import { PassphraseSheet } from './passphrase-sheet';

type BackupState =
  | { status: 'idle' | 'askingPassphrase' }
  | { status: 'created'; backup: CreatedBackup }
  | { status: 'failed'; failure: Failure; passphrase: string };

export function BackupSection({ isEmpty }: { isEmpty: boolean }): ReactNode {
  const context = useAppContext();
  const navigation = useNavigation();
  const { lastBackupAt } = useSettings();
  const operation = useLongOperation<BackupProgress>();
  const [state, setState] = useState<BackupState>({ status: 'idle' });

  function resetState(): void {
    setState({ status: 'idle' });
  }

  async function startBackup(passphrase: string): Promise<void> {
    resetState();
    const result = await operation.startOperation((options) => createBackup(context, passphrase, options));
    if (result.status === 'ok') setState({ status: 'created', backup: result.value });
    if (result.status === 'failed') setState({ ...result, passphrase });
  }

  return (
    <Section label={exportStrings.backupSection}>
      {operation.isRunning && (
        <BackupProgressCard
          icon="shield-checkmark-outline"
          strings={backupStrings.creating}
          operation={operation}
        />
      )}
      {state.status === 'created' && <CreatedBackupCard backup={state.backup} onSaved={resetState} />}
      {!operation.isRunning && state.status !== 'created' && (
        <Card>
          <ListRow
            icon="shield-checkmark-outline"
            title={backupStrings.create}
            subtitle={isEmpty ? backupStrings.nothingToBackUp : formatLastBackup(lastBackupAt)}
            isDisabled={isEmpty}
            onPress={() => setState({ status: 'askingPassphrase' })}
          />
        </Card>
      )}
      {state.status === 'failed' && (
        <Banner
          tone="error"
          message={describeFailure(state.failure)}
          action={{ label: commonStrings.tryAgain, onPress: () => void startBackup(state.passphrase) }}
        />
      )}
      <Card>
        <ListRow
          icon="time-outline"
          title={restoreStrings.title}
          subtitle={restoreStrings.rowDetail}
          isDisabled={operation.isRunning}
          onPress={() => navigation.navigate('RestoreBackup')}
        />
      </Card>
      <AppText variant="caption" color="textSecondary">
        {exportStrings.backupNote}
      </AppText>
      {state.status === 'askingPassphrase' && (
        <PassphraseSheet onSubmit={(passphrase) => void startBackup(passphrase)} onClose={resetState} />
      )}
    </Section>
  );
}
