import { useEffect, useRef } from 'react';
import { useServices } from '../../services/services-context';
import { datedPackagesQuery } from '../../storage/queries/dated-packages';
import { settingsQuery } from '../../storage/queries/settings';
import { usePreference, useStorageQuery } from '../data-access';
import { restoredOnPreference } from './restored-on-preference';
import { scheduleReminders } from './schedule-reminders';
import { useReminderPermission } from './use-reminder-permission';

/** Schedules the digests at launch, on foreground, at midnight and whenever one of their inputs changes. */
export function useReminderSchedule(): void {
  const services = useServices();
  const { packages, homeCount } = useStorageQuery(datedPackagesQuery);
  const { reminderDays, reminderMinuteOfDay } = useStorageQuery(settingsQuery);
  const [restoredOn] = usePreference(restoredOnPreference);
  const permission = useReminderPermission(packages.length > 0);
  const previousRun = useRef(Promise.resolve());

  useEffect(() => {
    if (permission === null) return;
    // Without the permission nothing is recorded as delivered, so granting it later announces what is still due.
    const input = {
      packages: permission === 'granted' ? packages : [],
      homeCount,
      restoredOn,
      reminderDays,
      reminderMinuteOfDay,
    };
    let isInputCurrent = true;

    function queueRun(): void {
      previousRun.current = previousRun.current
        .then(() => (isInputCurrent ? scheduleReminders(services, input) : undefined))
        .catch((error: unknown) => console.error('Scheduling reminders failed', error));
    }

    queueRun();
    const unsubscribe = services.clock.subscribe(queueRun);
    return () => {
      isInputCurrent = false;
      unsubscribe();
    };
  }, [homeCount, packages, permission, reminderDays, reminderMinuteOfDay, restoredOn, services]);
}
