import { exportBackup } from '../../commands/transfer/export-backup';
import { runLongCommand } from '../../commands/transfer/run-long-command';
import { updateBackupState } from '../../commands/update-backup-state';
import type { TransferCode } from '../../domain/transfer/transfer-code';
import { backupStrings } from '../../i18n/backup';
import { useServices } from '../../services/services-context';
import { useDialogs } from '../../ui/dialog/dialog-context';
import { useConnection, useExecuteCommand, useToday } from '../data-access';
import { useFileExport } from '../transfer';
import { readBackupPreferences } from './backup-preferences';

export function useBackupExport() {
  const { keyValueStore } = useServices();
  const connection = useConnection();
  const today = useToday();
  const executeCommand = useExecuteCommand();
  const { askConfirmation } = useDialogs();
  const { progress, exportFile } = useFileExport();

  async function shareBackup(code: TransferCode): Promise<void> {
    const file = { label: backupStrings.writing, baseName: backupStrings.fileName(today), code };
    const wasShared = await exportFile(file, (task, output) =>
      runLongCommand({ ...task, connection }, exportBackup, {
        output,
        preferences: readBackupPreferences(keyValueStore),
      }),
    );
    // The share sheet does not report whether the file was saved.
    if (wasShared && (await askConfirmation(backupStrings.savedConfirmation)))
      executeCommand(updateBackupState, { lastBackupOn: today });
  }

  return { progress, shareBackup };
}
