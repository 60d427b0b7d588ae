import type { ContainerOutput } from '../../domain/transfer/container-chunks';
import type { TransferCode } from '../../domain/transfer/transfer-code';
import { transferStrings } from '../../i18n/transfer';
import { useServices } from '../../services/services-context';
import { useDialogs } from '../../ui/dialog/dialog-context';
import { type TaskContext, useTransferTask } from './use-transfer-task';

/** Like `useTransferTask`, and also returns `exportFile`. */
export function useFileExport() {
  const { crypto, fileStorage, sharing } = useServices();
  const { showMessage } = useDialogs();
  const { progress, runTask } = useTransferTask();

  /** Opens the share sheet with the file that `writeContainer` writes. Resolves to whether the sheet opened. */
  async function exportFile(
    { label, baseName, code }: { label: string; baseName: string; code: TransferCode },
    writeContainer: (task: TaskContext, output: ContainerOutput) => Promise<void>,
  ): Promise<boolean> {
    const metadata = { name: `${baseName}.kiler`, mimeType: 'application/octet-stream' };
    const outcome = await runTask(label, (task) =>
      fileStorage.writeExport(metadata, (writeBytes) => writeContainer(task, { crypto, code, writeBytes })),
    );
    if (!outcome) return false;
    try {
      await sharing.shareFile(outcome.result);
      return true;
    } catch (error) {
      console.error('shareFile failed', error);
      showMessage(transferStrings.failures.unknown);
      return false;
    }
  }

  return { progress, runTask, exportFile };
}
