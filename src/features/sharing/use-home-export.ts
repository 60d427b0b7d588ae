import { recordHomeSent } from '../../commands/home-shares';
import { exportHome } from '../../commands/transfer/export-home';
import { runLongCommand } from '../../commands/transfer/run-long-command';
import type { VersionVector } from '../../domain/sync/version-vector';
import { collectBytes } from '../../domain/transfer/bytes';
import { createDataFrames, MAX_QR_TRANSFER_BYTES } from '../../domain/transfer/qr-frames';
import { catchFailure } from '../../domain/transfer/transfer-error';
import { sharingStrings } from '../../i18n/sharing';
import { useServices } from '../../services/services-context';
import type { HomeShare } from '../../storage/queries/home-shares';
import { useConnection, useExecuteCommand, useToday } from '../data-access';
import { type TaskContext, useFileExport } from '../transfer';

export function useHomeExport({ homeId, pairingCode: code }: HomeShare) {
  const { crypto } = useServices();
  const connection = useConnection();
  const today = useToday();
  const { progress, runTask, exportFile } = useFileExport();
  const executeCommand = useExecuteCommand();

  function recordSent(): void {
    executeCommand(recordHomeSent, { homeId });
  }

  async function shareFile(includesFinances = false): Promise<void> {
    const file = { label: sharingStrings.preparing, baseName: sharingStrings.fileName(today), code };
    const isShared = await exportFile(file, (task, output) =>
      runLongCommand({ ...task, connection }, exportHome, {
        homeId,
        baseVector: [],
        includesFinances,
        output,
      }),
    );
    if (isShared) recordSent();
  }

  /** Returns no frames when reading them would take too long. */
  async function createFrames(task: TaskContext, baseVector: VersionVector): Promise<string[]> {
    const writing = collectBytes((writeBytes) => {
      const output = { crypto, code, writeBytes, maxSizeBytes: MAX_QR_TRANSFER_BYTES };
      return runLongCommand({ ...task, connection }, exportHome, {
        homeId,
        baseVector,
        includesFinances: false,
        output,
      });
    });
    const bytes = await catchFailure(writing, 'tooLarge');
    return bytes ? createDataFrames(bytes) : [];
  }

  return { progress, runTask, shareFile, createFrames, recordSent };
}
