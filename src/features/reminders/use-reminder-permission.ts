import { useEffect } from 'react';
import { z } from 'zod';
import type { PermissionStatus } from '../../services/permission';
import { useServices } from '../../services/services-context';
import { definePreference, readPreference, usePermission, writePreference } from '../data-access';

/** Android reports `undetermined` after a first refusal, which alone would repeat the prompt at each launch. */
const wasPromptedPreference = definePreference('wasPromptedForReminders', z.boolean(), false);

/** Returns the notification permission, and requests it the first time that `isNeeded` is true. */
export function useReminderPermission(isNeeded: boolean): PermissionStatus | null {
  const { keyValueStore } = useServices();
  const { status, requestPermission } = usePermission('notificationScheduler');

  useEffect(() => {
    if (!isNeeded || status !== 'undetermined' || readPreference(keyValueStore, wasPromptedPreference))
      return;
    writePreference(keyValueStore, wasPromptedPreference, true);
    void requestPermission();
  }, [isNeeded, keyValueStore, requestPermission, status]);

  return status;
}
