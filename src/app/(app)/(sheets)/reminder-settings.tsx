export { ReminderSettingsScreen as default } from '../../../features/settings/reminder-settings-screen';
