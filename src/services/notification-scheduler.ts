import type { PermissionRequester } from './permission';

export type NotificationData = { homeId: string };

export type ScheduledNotification = {
  id: string;
  title: string;
  body: string;
  deliveryTime: Date;
  data: NotificationData;
};

export interface NotificationScheduler extends PermissionRequester {
  /**
   * Cancels every pending notification and schedules `notifications`, whose times must be in the future.
   * A pending one that was due earlier today, and that the system has delayed, is presented at once.
   * Calls run in order. iOS keeps at most 64 pending notifications.
   */
  replaceNotifications(notifications: ScheduledNotification[]): Promise<void>;
  /** The first subscriber also receives the tap that launched the app. Returns an unsubscribe function. */
  subscribeToTaps(listener: (data: NotificationData) => void): () => void;
}
