import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { activateHome } from '../../commands/activate-home';
import { homesStrings } from '../../i18n/homes';
import { useServices } from '../../services/services-context';
import { findActiveHome, listHomes } from '../../storage/queries/homes';
import { showToast } from '../../ui/toast/show-toast';
import { useConnection, useExecuteCommand } from '../data-access';
import { openPaywall, useIsPremium } from '../premium';

/**
 * Opens the expiring products of a tapped digest's home. The active home stays when that one was deleted,
 * and without Premium, because the user could not switch back.
 */
export function useReminderTaps(): void {
  const { notificationScheduler } = useServices();
  const connection = useConnection();
  const executeCommand = useExecuteCommand();
  const isPremium = useIsPremium();

  function switchToHome(homeId: string): void {
    const home = listHomes(connection).find(({ id }) => id === homeId);
    if (!home || homeId === findActiveHome(connection)?.id) return;
    if (isPremium) executeCommand(activateHome, { homeId });
    else
      showToast(homesStrings.needsPremium(home.name), {
        label: homesStrings.showPremium,
        onPress: openPaywall,
      });
  }

  const handleTap = useEffectEvent((homeId: string) => {
    switchToHome(homeId);
    if (router.canDismiss()) router.dismissAll();
    router.navigate({ pathname: '/', params: { filter: 'expiring' } });
  });

  useEffect(
    () => notificationScheduler.subscribeToTaps(({ homeId }) => handleTap(homeId)),
    [notificationScheduler],
  );
}
