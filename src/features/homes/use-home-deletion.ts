import { deleteHomeInSteps } from '../../commands/delete-home-in-steps';
import { runLongCommand } from '../../commands/transfer/run-long-command';
import { createDeviceId } from '../../domain/sync/create-device-id';
import { homesStrings } from '../../i18n/homes';
import { useServices } from '../../services/services-context';
import { getHomeContents } from '../../storage/queries/home-contents';
import type { Home } from '../../storage/queries/homes';
import { useDialogs } from '../../ui/dialog/dialog-context';
import { showToast } from '../../ui/toast/show-toast';
import { useConnection } from '../data-access';
import { useTransferTask } from '../transfer';

export function useHomeDeletion() {
  const { crypto } = useServices();
  const connection = useConnection();
  const { askConfirmation } = useDialogs();
  const { progress, runTask } = useTransferTask();

  async function confirmDeletion({ id: homeId, name }: Home): Promise<void> {
    if (!(await askConfirmation(homesStrings.deleteConfirmation(name, getHomeContents(connection, homeId)))))
      return;
    const outcome = await runTask(homesStrings.deleting, (task) =>
      runLongCommand({ ...task, connection }, deleteHomeInSteps, {
        homeId,
        newDeviceId: createDeviceId(crypto),
      }),
    );
    if (outcome) showToast(homesStrings.deleted(name));
  }

  return { progress, confirmDeletion };
}
