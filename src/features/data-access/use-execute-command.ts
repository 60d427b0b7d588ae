import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Command } from '../../commands/command';
import { runCommand } from '../../commands/run-command';
import { commonStrings } from '../../i18n/common';
import { useServices } from '../../services/services-context';
import { undoChanges } from '../../storage/undo-changes';
import type { RowChange } from '../../storage/write-rows';
import { showToast } from '../../ui/toast/show-toast';
import { useConnection } from './connection-context';
import { queryKeys } from './query-keys';
import { invalidateStorageQueries } from './use-storage-query';

type CommandOutcome<Result> = { isSaved: true; result: Result } | { isSaved: false };

/**
 * Returns the function through which screens write. It runs a command and refreshes the queries that it affects.
 * With `getMessage` it shows a toast that offers undo. A command that throws changes nothing, and the user is told.
 */
export function useExecuteCommand() {
  const connection = useConnection();
  const queryClient = useQueryClient();
  const { clock } = useServices();

  return useMemo(() => {
    function undoCommand(changes: RowChange[]): void {
      if (executeCommand(undoChanges, changes).isSaved) showToast(commonStrings.undone);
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
      invalidateStorageQueries(queryClient, new Set(changes.map((change) => change.table)));
      if (getMessage)
        showToast(getMessage(result), { label: commonStrings.undo, onPress: () => undoCommand(changes) });
      return { isSaved: true, result };
    }

    return executeCommand;
  }, [clock, connection, queryClient]);
}
