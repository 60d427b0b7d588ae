import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Command } from '../../commands/command';
import { runCommand } from '../../commands/run-command';
import { commonStrings } from '../../i18n/common';
import { undoHistoryStrings } from '../../i18n/undo-history';
import { useServices } from '../../services/services-context';
import { undoChanges } from '../../storage/undo-changes';
import type { RowChange } from '../../storage/write-rows';
import { showToast } from '../../ui/toast/show-toast';
import { useConnection } from './connection-context';
import { queryKeys } from './query-keys';
import { useUndoHistory } from './undo-history';
import { invalidateStorageQueries } from './use-storage-query';

type CommandOutcome<Result> = { isSaved: true; result: Result } | { isSaved: false };

/**
 * Returns the function through which screens write. It runs a command and refreshes the queries that it affects.
 * With `getMessage` it offers undo, in a toast and in the undo history. A command that throws changes nothing,
 * and the user is told.
 */
export function useExecuteCommand() {
  const connection = useConnection();
  const queryClient = useQueryClient();
  const { clock } = useServices();
  const undoHistory = useUndoHistory();

  return useMemo(() => {
    function offerUndo(message: string, changes: RowChange[]): void {
      const entry = { message, executedAt: clock.getCurrentTime(), undoCommand };
      function undoCommand(): void {
        const isUndoable = undoHistory.getEntries().includes(entry);
        if (!isUndoable || !executeCommand(undoChanges, changes).isSaved) return;
        undoHistory.removeEntry(entry);
        showToast(commonStrings.undone);
      }

      const spokenHint = undoHistory.getEntries().length === 0 ? undoHistoryStrings.spokenHint : undefined;
      undoHistory.addEntry(entry);
      showToast(message, { label: commonStrings.undo, onPress: undoCommand }, spokenHint);
    }

    function executeCommand<Input, Result>(
      command: Command<Input, Result>,
      input: NoInfer<Input>,
      getMessage?: (result: Result) => string,
    ): CommandOutcome<Result> {
      // The late result of a background task is dropped without a message: the task runs again afterwards.
      if (queryClient.isMutating({ mutationKey: queryKeys.longCommand }) > 0 && !getMessage)
        return { isSaved: false };

      let commandRun;
      try {
        commandRun = runCommand(connection, clock.getCurrentTime(), command, input);
      } catch (error) {
        console.error(`Command ${command.name} failed`, error);
        showToast(commonStrings.saveFailed);
        return { isSaved: false };
      }

      const { result, changes } = commandRun;
      invalidateStorageQueries(queryClient, changes);
      if (getMessage) offerUndo(getMessage(result), changes);
      return { isSaved: true, result };
    }

    return executeCommand;
  }, [clock, connection, queryClient, undoHistory]);
}
