import { router } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { activateHome } from '../../commands/activate-home';
import type { CommandContext } from '../../commands/command';
import { deleteHome } from '../../commands/delete-home';
import { createDeviceId } from '../../domain/sync/create-device-id';
import { homesStrings } from '../../i18n/homes';
import { joinDetails } from '../../i18n/join-text';
import { useServices } from '../../services/services-context';
import { countHomeContents } from '../../storage/queries/home-contents';
import type { Home } from '../../storage/queries/homes';
import { closeScreen } from '../../ui/close-screen';
import { useDialogs } from '../../ui/dialog/dialog-context';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { showToast } from '../../ui/toast/show-toast';
import { useActiveHome, useConnection, useExecuteCommand, useUndoHistory } from '../data-access';
import { openPaywall, useIsPremium } from '../premium';

const RENAME_OPTION = { value: 'rename', label: homesStrings.rename, icon: Pencil };
const DELETE_OPTION = { value: 'delete', label: homesStrings.delete, icon: Trash };

export function HomeRow({
  home,
  isShared,
  isOnlyHome,
}: {
  home: Home;
  isShared: boolean;
  isOnlyHome: boolean;
}) {
  const { crypto } = useServices();
  const connection = useConnection();
  const executeCommand = useExecuteCommand();
  const undoHistory = useUndoHistory();
  const { askChoice, askConfirmation } = useDialogs();
  const isPremium = useIsPremium();
  const isActive = useActiveHome().id === home.id;

  function switchToHome(): void {
    if (!isActive && !isPremium) openPaywall();
    else if (executeCommand(activateHome, { homeId: home.id }).isSaved) closeScreen();
  }

  // The id is created inside the command, so that a failure of `crypto` is reported like a failed write.
  function deleteThisHome(context: CommandContext): void {
    deleteHome(context, { homeId: home.id, newDeviceId: createDeviceId(crypto) });
  }

  async function confirmDeletion(): Promise<void> {
    const confirmation = homesStrings.deleteConfirmation(home.name, countHomeContents(connection, home.id));
    if (!(await askConfirmation(confirmation))) return;
    if (!executeCommand(deleteThisHome, undefined).isSaved) return;
    undoHistory.clearEntries();
    showToast(homesStrings.deleted(home.name));
  }

  async function showOptions(): Promise<void> {
    const options = isOnlyHome ? [RENAME_OPTION] : [RENAME_OPTION, DELETE_OPTION];
    const choice = await askChoice({ title: home.name, options });
    if (choice === 'rename') router.navigate({ pathname: '/home-name', params: { homeId: home.id } });
    if (choice === 'delete') await confirmDeletion();
  }

  return (
    <ListRow
      role="radio"
      aria-checked={isActive}
      title={home.name}
      subtitle={joinDetails([isActive && homesStrings.active, isShared && homesStrings.shared])}
      leading={<Icon icon={isActive ? CircleCheck : Circle} color={isActive ? 'primary' : 'muted'} />}
      onPress={switchToHome}
      accessory={
        <IconButton
          icon={Ellipsis}
          variant="plain"
          label={homesStrings.options(home.name)}
          onPress={showOptions}
        />
      }
    />
  );
}
