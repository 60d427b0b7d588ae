import { useEffect } from 'react';
import { reconcileAllHomes } from '../../commands/reconcile-automatic-items';
import { useServices } from '../../services/services-context';
import { useExecuteCommand } from '../data-access';

/** Reconciles automatic items at launch, on foreground and at midnight. `runCommand` does so after a change. */
export function useAutomaticItems(): void {
  const { clock } = useServices();
  const executeCommand = useExecuteCommand();

  useEffect(() => {
    const reconcileItems = () => void executeCommand(reconcileAllHomes, undefined);
    reconcileItems();
    return clock.subscribe(reconcileItems);
  }, [clock, executeCommand]);
}
