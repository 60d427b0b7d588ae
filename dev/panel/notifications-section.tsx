import type { ScheduledNotification } from '../../src/services/notification-scheduler';
import type { FakeNotificationScheduler } from '../fakes/fake-notification-scheduler';
import { useObservable } from '../fakes/use-observable';
import { PanelButton, PanelText, Section } from './controls';
import { formatTime } from './format-time';

type NotificationsSectionProps = { scheduler: FakeNotificationScheduler; onDone: () => void };

export function NotificationsSection({ scheduler, onDone }: NotificationsSectionProps) {
  const deliveredNotifications = useObservable(scheduler.deliveredNotifications);
  const pendingNotifications = useObservable(scheduler.pendingNotifications);

  function renderNotification({ deliveryTime, title, body, data }: ScheduledNotification, index: number) {
    return (
      <PanelButton
        key={index}
        label={`${formatTime(deliveryTime)} ${title}: ${body}`}
        onPress={() => {
          onDone();
          scheduler.tapNotification(data);
        }}
      />
    );
  }

  return (
    <Section title="Notifications">
      <PanelText>Delivered: {deliveredNotifications.length}</PanelText>
      {deliveredNotifications.map(renderNotification)}
      <PanelText>Scheduled: {pendingNotifications.length}</PanelText>
      {pendingNotifications.map(renderNotification)}
    </Section>
  );
}
