import { createTestHome } from '../../tests/support/test-database';
import { getSettings } from '../storage/queries/settings';
import { saveReminderSettings } from './save-reminder-settings';

test.each([
  { reminderDays: 1, reminderMinuteOfDay: 0 },
  { reminderDays: 14, reminderMinuteOfDay: 1439 },
])('%j is stored beside the active home', async (values) => {
  const home = await createTestHome();

  home.run(saveReminderSettings, values);

  expect(getSettings(home.connection)).toMatchObject({ ...values, activeHomeId: home.homeId });
});

test.each([
  { reminderDays: 0, reminderMinuteOfDay: 540 },
  { reminderDays: 15, reminderMinuteOfDay: 540 },
  { reminderDays: 3, reminderMinuteOfDay: 1440 },
])('%j is refused', async (values) => {
  const home = await createTestHome();

  expect(() => home.run(saveReminderSettings, values)).toThrow(RangeError);
});
