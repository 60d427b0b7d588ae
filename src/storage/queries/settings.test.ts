import { createTestDatabase, createTestHome } from '../../../tests/support/test-database';
import { settings, SETTINGS_ROW_ID } from '../schema/settings';
import { upsertFields } from '../write-rows';
import { getSettings } from './settings';

test('reminders default to three days ahead at 09:00', async () => {
  expect(getSettings(await createTestDatabase())).toMatchObject({
    reminderDays: 3,
    reminderMinuteOfDay: 540,
  });
});

test('a stored 0 overrides the default', async () => {
  const home = await createTestHome();
  home.run((context) => upsertFields(context, settings, SETTINGS_ROW_ID, { reminderMinuteOfDay: 0 }));
  expect(getSettings(home.connection).reminderMinuteOfDay).toBe(0);
});
