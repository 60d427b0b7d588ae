import { commonStrings } from '../../i18n/common';
import { reminderSettingsStrings } from '../../i18n/settings';
import { Banner } from '../../ui/banner';
import { openSystemSettings } from '../../ui/open-system-settings';
import { usePermission } from '../data-access';

export function NotificationPermissionBanner() {
  const { status, requestPermission } = usePermission('notificationScheduler');
  if (status === null) return null;
  if (status === 'granted') return <Banner {...reminderSettingsStrings.permissionGranted} />;

  const action =
    status === 'undetermined'
      ? { label: reminderSettingsStrings.grantPermission, onPress: () => void requestPermission() }
      : { label: commonStrings.openSystemSettings, onPress: openSystemSettings };
  return <Banner tone="warning" {...reminderSettingsStrings.permissionMissing} action={action} />;
}
