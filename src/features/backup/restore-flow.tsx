import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { restoreBackup } from '../../commands/transfer/restore-backup';
import { runLongCommand } from '../../commands/transfer/run-long-command';
import {
  type Container,
  type LockedContainer,
  openContainer,
  unlockContainer,
} from '../../domain/transfer/container-header';
import type { TransferCode } from '../../domain/transfer/transfer-code';
import { backupStrings } from '../../i18n/backup';
import { formatLongDate } from '../../i18n/format-date';
import { transferStrings } from '../../i18n/transfer';
import { useServices } from '../../services/services-context';
import type { Connection } from '../../storage/connection';
import { validateBackup, type ValidatedBackup } from '../../storage/transfer/validate-backup';
import { useDialogs } from '../../ui/dialog/dialog-context';
import { showToast } from '../../ui/toast/show-toast';
import { usePreference, useToday } from '../data-access';
import { restoredOnPreference } from '../reminders';
import { CodeStep, ProgressScreen, useFilePicker, useTransferTask } from '../transfer';
import { restorePreferences } from './backup-preferences';

type RestoreFlowProps = {
  /** Called only after the backup has validated and the user has confirmed. */
  getConnection: () => Connection | Promise<Connection>;
  /** A backup under this code opens without a question. */
  knownCode?: TransferCode | null;
  replacesData?: boolean;
  onRestored?: () => void;
  /** Renders the screen on which the flow starts. */
  children: (startRestore: () => void) => ReactNode;
};

export function RestoreFlow({
  getConnection,
  knownCode,
  replacesData = false,
  onRestored,
  children,
}: RestoreFlowProps) {
  const { crypto, keyValueStore } = useServices();
  const queryClient = useQueryClient();
  const today = useToday();
  const [, setRestoredOn] = usePreference(restoredOnPreference);
  const { askConfirmation } = useDialogs();
  const pickFile = useFilePicker();
  const { progress, runTask } = useTransferTask();
  const [lockedContainer, setLockedContainer] = useState<LockedContainer | null>(null);

  async function applyBackup(backup: ValidatedBackup): Promise<void> {
    const outcome = await runTask(backupStrings.restoring, async (task) =>
      runLongCommand({ ...task, connection: await getConnection() }, restoreBackup, backup),
    );
    if (!outcome) return;
    restorePreferences(keyValueStore, queryClient, backup.preferences);
    setRestoredOn(today);
    showToast(backupStrings.restored);
    onRestored?.();
  }

  async function confirmRestore(container: Container): Promise<void> {
    setLockedContainer(null);
    const outcome = await runTask(transferStrings.reading, (task) =>
      validateBackup(container, task.reportProgress),
    );
    if (!outcome) return;
    const { createdOn, homeNames } = outcome.result;
    const confirmation = backupStrings.restoreConfirmation(
      formatLongDate(createdOn, today),
      homeNames,
      replacesData,
    );
    if (await askConfirmation(confirmation)) await applyBackup(outcome.result);
  }

  async function startRestore(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    const outcome = await runTask(transferStrings.reading, async () => {
      const container = await openContainer(crypto, file, 'backup');
      return { container, unlockedContainer: knownCode && (await unlockContainer(container, [knownCode])) };
    });
    if (!outcome) return;
    const { container, unlockedContainer } = outcome.result;
    if (unlockedContainer) await confirmRestore(unlockedContainer);
    else setLockedContainer(container);
  }

  if (progress) return <ProgressScreen {...progress} />;
  if (!lockedContainer) return children(startRestore);
  return (
    <CodeStep
      codeName={backupStrings.recoveryCode}
      message={backupStrings.codeRequest}
      container={lockedContainer}
      onUnlocked={confirmRestore}
      onBack={() => setLockedContainer(null)}
    />
  );
}
