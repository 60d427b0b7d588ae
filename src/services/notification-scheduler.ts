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
   * Cancels every pending notification and schedules `notifications`, except those that are already due.
   * Calls run in order. iOS keeps at most 64 pending notifications.
   */
  replaceNotifications(notifications: ScheduledNotification[]): Promise<void>;
  /** The first subscriber also receives the tap that launched the app. Returns an unsubscribe function. */
  subscribeToTaps(listener: (data: NotificationData) => void): () => void;
}
