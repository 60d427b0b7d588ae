import { startupStrings } from '../../i18n/startup';
import type { Services } from '../../services/services';
import { hideToast, showToast } from '../../ui/toast/show-toast';

/**
 * Deletes everything except the Premium state. It closes the database connection, so no screen may be mounted.
 * The database goes as a whole file together with its key, which covers every table, free page and log.
 */
export async function eraseAllData({
  database,
  fileStorage,
  keyValueStore,
  notificationScheduler,
}: Services): Promise<void> {
  // Its undo action would write to the closed connection.
  hideToast();
  // Not awaited: a scheduler that hangs must not keep the user on the progress screen.
  notificationScheduler.replaceNotifications([]).catch(() => showToast(startupStrings.remindersNotCancelled));
  await database.archive();
  await database.deleteArchives();
  keyValueStore.clear();
  fileStorage.deleteTemporaryFiles();
}
