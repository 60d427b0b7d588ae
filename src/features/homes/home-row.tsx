import { router } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { activateHome } from '../../commands/activate-home';
import { homesStrings } from '../../i18n/homes';
import { joinDetails } from '../../i18n/join-text';
import type { Home } from '../../storage/queries/homes';
import { closeScreen } from '../../ui/close-screen';
import { useDialogs } from '../../ui/dialog/dialog-context';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { useActiveHome, useExecuteCommand } from '../data-access';
import { openPaywall, useIsPremium } from '../premium';

const RENAME_OPTION = { value: 'rename', label: homesStrings.rename, icon: Pencil };
const DELETE_OPTION = { value: 'delete', label: homesStrings.delete, icon: Trash };

export function HomeRow({
  home,
  isShared,
  isOnlyHome,
  onDelete,
}: {
  home: Home;
  isShared: boolean;
  isOnlyHome: boolean;
  onDelete: () => Promise<void>;
}) {
  const executeCommand = useExecuteCommand();
  const { askChoice } = useDialogs();
  const isPremium = useIsPremium();
  const isActive = useActiveHome().id === home.id;

  function switchToHome(): void {
    if (!isActive && !isPremium) openPaywall();
    else if (executeCommand(activateHome, { homeId: home.id }).isSaved) closeScreen();
  }

  async function showOptions(): Promise<void> {
    const options = isOnlyHome ? [RENAME_OPTION] : [RENAME_OPTION, DELETE_OPTION];
    const choice = await askChoice({ title: home.name, options });
    if (choice === 'rename') router.navigate({ pathname: '/home-name', params: { homeId: home.id } });
    if (choice === 'delete') await onDelete();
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
