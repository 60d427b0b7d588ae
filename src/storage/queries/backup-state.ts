import { countDaysBetween, getLocalDate, type LocalDate } from '../../domain/calendar/local-date';
import { parseTimestamp } from '../../domain/sync/hybrid-timestamp';
import type { Connection } from '../connection';
import { BACKUP_STATE_ROW_ID, backupState } from '../schema/backup-state';
import { settings, SETTINGS_ROW_ID } from '../schema/settings';
import { findRow } from '../write-rows';
import { defineQuery } from './storage-query';

const PROMPT_INTERVAL_DAYS = 30;

/** Onboarding inserts the settings row. */
function findFirstUseDate(connection: Connection): LocalDate | null {
  const row = findRow(connection, settings, SETTINGS_ROW_ID);
  return row && getLocalDate(new Date(parseTimestamp(row.createdTimestamp).timeMs));
}

function getBackupState(connection: Connection, today: LocalDate) {
  const row = findRow(connection, backupState, BACKUP_STATE_ROW_ID);
  const lastBackupOn = row?.lastBackupOn ?? null;
  const isPromptDue = [lastBackupOn ?? findFirstUseDate(connection), row?.promptDismissedOn].every(
    (date) => !date || countDaysBetween(date, today) > PROMPT_INTERVAL_DAYS,
  );
  return { recoveryCode: row?.recoveryCode ?? null, lastBackupOn, isPromptDue };
}

export const backupStateQuery = defineQuery('backupState', [backupState], getBackupState);
