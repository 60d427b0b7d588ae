import { router } from 'expo-router';
import { useEffect } from 'react';
import { activateHome } from '../../commands/activate-home';
import { useServices } from '../../services/services-context';
import { listHomes } from '../../storage/queries/homes';
import { useConnection, useExecuteCommand } from '../data-access';

/** Opens the expiring products of a tapped digest's home, or of the active home when that one was deleted. */
export function useReminderTaps(): void {
  const { notificationScheduler } = useServices();
  const connection = useConnection();
  const executeCommand = useExecuteCommand();

  useEffect(
    () =>
      notificationScheduler.subscribeToTaps(({ homeId }) => {
        if (listHomes(connection).some((home) => home.id === homeId))
          executeCommand(activateHome, { homeId });
        if (router.canDismiss()) router.dismissAll();
        router.navigate({ pathname: '/', params: { filter: 'expiring' } });
      }),
    [connection, executeCommand, notificationScheduler],
  );
}
