import type { Clock } from '../../src/services/clock';
import type {
  NotificationData,
  NotificationScheduler,
  ScheduledNotification,
} from '../../src/services/notification-scheduler';
import { createFakePermission, type FakePermission } from './fake-permission';
import { createEmitter, createObservable, type Observable } from './observable';

export type FakeNotificationScheduler = NotificationScheduler &
  FakePermission & {
    pendingNotifications: Observable<ScheduledNotification[]>;
    /** Notifications that became due when the clock was moved, while the permission was granted. */
    deliveredNotifications: Observable<ScheduledNotification[]>;
    /** Without a subscriber the tap waits for the first one, as on a cold start. */
    tapNotification(data: NotificationData): void;
  };

export function createFakeNotificationScheduler(clock: Clock): FakeNotificationScheduler {
  const fakePermission = createFakePermission();
  const pendingNotifications = createObservable<ScheduledNotification[]>([]);
  const deliveredNotifications = createObservable<ScheduledNotification[]>([]);
  const taps = createEmitter<NotificationData>();
  let launchTap: NotificationData | null = null;

  const isInFuture = ({ deliveryTime }: ScheduledNotification) => deliveryTime > clock.getCurrentTime();

  clock.subscribe(() => {
    const dueNotifications = pendingNotifications.get().filter((notification) => !isInFuture(notification));
    pendingNotifications.set(pendingNotifications.get().filter(isInFuture));
    if (fakePermission.permission.get() === 'granted') {
      deliveredNotifications.set([...deliveredNotifications.get(), ...dueNotifications]);
    }
  });

  return {
    ...fakePermission,
    pendingNotifications,
    deliveredNotifications,
    replaceNotifications: async (notifications) => pendingNotifications.set(notifications.filter(isInFuture)),
    subscribeToTaps(listener) {
      if (launchTap) listener(launchTap);
      launchTap = null;
      return taps.subscribe(listener);
    },
    tapNotification(data) {
      if (taps.hasListeners()) taps.emit(data);
      else launchTap = data;
    },
  };
}
