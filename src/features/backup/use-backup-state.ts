import { backupStrings } from '../../i18n/backup';
import { formatRelativeDate } from '../../i18n/format-date';
import { backupStateQuery } from '../../storage/queries/backup-state';
import { useStorageQuery, useToday } from '../data-access';

export function useBackupState() {
  const today = useToday();
  const state = useStorageQuery(backupStateQuery, today);
  const statusText = state.lastBackupOn
    ? backupStrings.lastBackup(formatRelativeDate(state.lastBackupOn, today))
    : backupStrings.neverBackedUp;
  return { ...state, statusText };
}
