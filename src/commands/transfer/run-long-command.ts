import { getLocalDate } from '../../domain/calendar/local-date';
import type { ReportProgress } from '../../domain/transfer/progress';
import type { Connection } from '../../storage/connection';
import { loadDeviceClock } from '../../storage/device-clock';
import { runLongTransaction } from '../../storage/long-transaction';
import type { CommandContext } from '../command';

export type LongCommandContext = CommandContext &
  Omit<ReturnType<typeof loadDeviceClock>, 'saveClock'> & { reportProgress: ReportProgress };

/** A user action that takes many short steps. It has no undo, and updates what is derived by itself. */
export type LongCommand<Input> = (context: LongCommandContext, input: Input) => Promise<void>;

/** Runs `command` in one transaction, during which no other command can run. */
export function runLongCommand<Input>(
  { connection, now, reportProgress }: { connection: Connection; now: Date; reportProgress: ReportProgress },
  command: LongCommand<Input>,
  input: NoInfer<Input>,
): Promise<void> {
  return runLongTransaction(connection, async () => {
    const { saveClock, ...clock } = loadDeviceClock(connection, now);
    const today = getLocalDate(now);
    await command(
      { ...clock, transaction: connection, now, today, reportProgress, recordChange: () => {} },
      input,
    );
    saveClock();
  });
}
