import { useRef, useState } from 'react';
import type { ByteSource } from '../../domain/transfer/bytes';
import { type LockedContainer, openContainer, unlockContainer } from '../../domain/transfer/container-header';
import type { PairingFrame } from '../../domain/transfer/qr-frames';
import type { TransferCode } from '../../domain/transfer/transfer-code';
import { catchFailure } from '../../domain/transfer/transfer-error';
import { sharingStrings } from '../../i18n/sharing';
import { transferStrings } from '../../i18n/transfer';
import { useServices } from '../../services/services-context';
import { listHomeShares } from '../../storage/queries/home-shares';
import { type MergePreview, previewMerge } from '../../storage/transfer/preview-merge';
import { type HomeTransfer, openHomeTransfer } from '../../storage/transfer/read-home-changes';
import { useDialogs } from '../../ui/dialog/dialog-context';
import { useConnection } from '../data-access';
import { type TaskContext, useFilePicker, useTransferTask } from '../transfer';

type ReceiveStep =
  | { name: 'start' }
  /** With `container`, only its code is missing. With `needsFile`, the invitation had only the code. */
  | { name: 'scan'; container?: LockedContainer; needsFile?: boolean }
  | { name: 'code'; container: LockedContainer }
  | { name: 'preview'; transfer: HomeTransfer; preview: MergePreview };

export const START_STEP: ReceiveStep = { name: 'start' };

/** Takes a home from a file or from QR frames as far as the preview. */
export function useHomeReceiver() {
  const { crypto } = useServices();
  const connection = useConnection();
  const { showMessage } = useDialogs();
  const pickFile = useFilePicker();
  const { progress, runTask } = useTransferTask();
  const [step, setStep] = useState(START_STEP);
  const enteredCodes = useRef(new Set<TransferCode>());

  async function runStep(getNextStep: (task: TaskContext) => Promise<ReceiveStep>): Promise<void> {
    setStep((await runTask(transferStrings.reading, getNextStep))?.result ?? START_STEP);
  }

  async function readContainer(
    { reportProgress }: TaskContext,
    container: LockedContainer,
  ): Promise<ReceiveStep> {
    const storedCodes = listHomeShares(connection).map((share) => share.pairingCode);
    const unlockedContainer = await unlockContainer(container, [...enteredCodes.current, ...storedCodes]);
    if (!unlockedContainer) return { name: 'code', container };
    const transfer = await openHomeTransfer(connection, unlockedContainer);
    return { name: 'preview', transfer, preview: await previewMerge(connection, transfer, reportProgress) };
  }

  async function receiveFile(): Promise<void> {
    const file = await pickFile();
    if (file) await runStep(async (task) => readContainer(task, await openContainer(crypto, file, 'home')));
  }

  function receiveFrames(source: ByteSource): void {
    void runStep(async (task) => {
      const container = await catchFailure(openContainer(crypto, source, 'home'), 'wrongKind');
      if (container) return readContainer(task, container);
      showMessage(sharingStrings.wrongFrames);
      return START_STEP;
    });
  }

  function receiveCode(code: TransferCode, container: LockedContainer | undefined): void {
    enteredCodes.current.add(code);
    if (container) void runStep((task) => readContainer(task, container));
  }

  function receivePairingFrame({ code, dataFrame }: PairingFrame): void {
    if (step.name !== 'scan') return;
    if (!dataFrame && !step.container && !step.needsFile) setStep({ ...step, needsFile: true });
    receiveCode(code, step.container);
  }

  return { step, progress, setStep, receiveFile, receiveFrames, receiveCode, receivePairingFrame };
}
