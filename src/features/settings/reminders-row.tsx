import Bell from 'lucide-react-native/icons/bell';
import { formatTimeOfDay } from '../../i18n/format-time-of-day';
import { joinDetails } from '../../i18n/join-text';
import { reminderSettingsStrings } from '../../i18n/settings';
import { settingsQuery } from '../../storage/queries/settings';
import { usePermission, useStorageQuery } from '../data-access';
import { SettingsRow } from './settings-row';

export function RemindersRow() {
  const { reminderDays, reminderMinuteOfDay } = useStorageQuery(settingsQuery);
  const { status } = usePermission('notificationScheduler');
  const isPermissionMissing = status !== null && status !== 'granted';
  return (
    <SettingsRow
      icon={Bell}
      title={reminderSettingsStrings.title}
      subtitle={joinDetails([
        reminderSettingsStrings.daysBefore(reminderDays),
        formatTimeOfDay(reminderMinuteOfDay),
      ])}
      badge={
        isPermissionMissing
          ? { label: reminderSettingsStrings.permissionMissing.title, tone: 'warning' }
          : undefined
      }
      href="/reminder-settings"
    />
  );
}
