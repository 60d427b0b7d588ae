import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { ReportProgress } from '../../domain/transfer/progress';
import { TransferError } from '../../domain/transfer/transfer-error';
import { transferStrings } from '../../i18n/transfer';
import { useServices } from '../../services/services-context';
import { useDialogs } from '../../ui/dialog/dialog-context';
import { hideToast } from '../../ui/toast/show-toast';
import { invalidateStorageQueries, queryKeys } from '../data-access';

const RENDER_INTERVAL_MS = 100;

export type TaskContext = { now: Date; reportProgress: ReportProgress };

export type TaskProgress = { label: string; fraction: number; onCancel: () => void };

function createProgressReporter(
  signal: AbortSignal,
  showFraction: (fraction: number) => void,
): ReportProgress {
  let renderedAtMs = -Infinity;
  return async (fraction) => {
    if (performance.now() - renderedAtMs >= RENDER_INTERVAL_MS) {
      showFraction(fraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      renderedAtMs = performance.now();
    }
    if (signal.aborted) throw new Error('The task was cancelled');
  };
}

/**
 * Runs one export or import at a time, with `progress` for `ProgressScreen`. Leaving the screen cancels it, which
 * rolls it back. `runTask` resolves to `null` after a cancellation, and after a failure, which it shows.
 */
export function useTransferTask() {
  const { clock } = useServices();
  const { showMessage } = useDialogs();
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const runningTask = useRef<AbortController | null>(null);
  const { mutateAsync } = useMutation({
    mutationKey: queryKeys.longCommand,
    mutationFn: (runSteps: () => Promise<unknown>) => runSteps(),
    // Also after a failure: a query that ran meanwhile has seen rows that were rolled back.
    onSettled: () => invalidateStorageQueries(queryClient),
    gcTime: 0,
  });

  useEffect(() => () => runningTask.current?.abort(), []);

  async function runTask<Result>(
    label: string,
    task: (context: TaskContext) => Promise<Result>,
  ): Promise<{ result: Result } | null> {
    if (runningTask.current) return null;
    const controller = new AbortController();
    runningTask.current = controller;
    const reportProgress = createProgressReporter(controller.signal, (fraction) =>
      setProgress({ label, fraction, onCancel: () => controller.abort() }),
    );
    // Its undo would no longer apply.
    hideToast();
    try {
      await reportProgress(0);
      return {
        result: (await mutateAsync(() => task({ now: clock.getCurrentTime(), reportProgress }))) as Result,
      };
    } catch (error) {
      if (controller.signal.aborted) return null;
      if (!(error instanceof TransferError)) console.error(`The task "${label}" failed`, error);
      showMessage(transferStrings.failures[error instanceof TransferError ? error.failure : 'unknown']);
      return null;
    } finally {
      runningTask.current = null;
      setProgress(null);
    }
  }

  return { progress, runTask };
}
