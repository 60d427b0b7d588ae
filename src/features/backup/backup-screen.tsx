import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { updateBackupState } from '../../commands/update-backup-state';
import { createTransferCode } from '../../domain/transfer/transfer-code';
import { backupStrings } from '../../i18n/backup';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { ScreenBody } from '../../ui/screen-body';
import { StackHeader } from '../../ui/stack-header';
import { useConnection, useExecuteCommand } from '../data-access';
import { ProgressScreen } from '../transfer';
import { NewRecoveryCodeSteps, RecoveryCodeStep } from './recovery-code-steps';
import { RestoreFlow } from './restore-flow';
import { useBackupExport } from './use-backup-export';
import { useBackupState } from './use-backup-state';

export function BackupScreen() {
  const { crypto } = useServices();
  const connection = useConnection();
  const executeCommand = useExecuteCommand();
  const { recoveryCode, statusText } = useBackupState();
  const { progress, shareBackup } = useBackupExport();
  const [newCode] = useState(() => createTransferCode(crypto));
  const [isCodeShown, setIsCodeShown] = useState(false);
  const hideCode = () => setIsCodeShown(false);

  function saveNewCode(): boolean {
    if (!executeCommand(updateBackupState, { recoveryCode: newCode }).isSaved) return false;
    hideCode();
    void shareBackup(newCode);
    return true;
  }

  if (progress) return <ProgressScreen {...progress} />;
  if (isCodeShown && recoveryCode) return <RecoveryCodeStep code={recoveryCode} onBack={hideCode} />;
  if (isCodeShown) return <NewRecoveryCodeSteps code={newCode} onBack={hideCode} saveCode={saveNewCode} />;

  const startBackup = () => (recoveryCode ? shareBackup(recoveryCode) : setIsCodeShown(true));
  return (
    <RestoreFlow
      getConnection={() => connection}
      knownCode={recoveryCode}
      replacesData
      onRestored={() => router.dismissTo('/')}
    >
      {(startRestore) => (
        <Screen>
          <StackHeader title={backupStrings.title} />
          <ScreenBody footer={<Button label={backupStrings.backUp} onPress={startBackup} />}>
            <EmptyState icon={DatabaseBackup} title={statusText} message={backupStrings.introduction} />
            <RowCard>
              {recoveryCode ? (
                <ListRow
                  {...backupStrings.showCode}
                  leading={<IconTile icon={KeyRound} />}
                  onPress={() => setIsCodeShown(true)}
                />
              ) : null}
              <ListRow
                {...backupStrings.restore}
                leading={<IconTile icon={ArchiveRestore} />}
                onPress={startRestore}
              />
            </RowCard>
          </ScreenBody>
        </Screen>
      )}
    </RestoreFlow>
  );
}
