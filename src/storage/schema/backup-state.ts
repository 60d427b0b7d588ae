import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createMergeableColumns } from './mergeable-columns';

export const BACKUP_STATE_ROW_ID = 'backup';

export const backupState = sqliteTable('backup_state', {
  ...createMergeableColumns(),
  /** Stored once the user has shown that they keep a copy. Every backup uses it. */
  recoveryCode: text('recovery_code'),
  lastBackupOn: text('last_backup_on'),
  promptDismissedOn: text('prompt_dismissed_on'),
});
