import { BACKUP_STATE_ROW_ID, backupState } from '../storage/schema/backup-state';
import { type RowValues, upsertFields } from '../storage/write-rows';
import type { CommandContext } from './command';

export function updateBackupState(context: CommandContext, values: RowValues<typeof backupState>): void {
  upsertFields(context, backupState, BACKUP_STATE_ROW_ID, values);
}
