import { useController } from 'react-hook-form';
import { z } from 'zod';
import {
  MAX_REMINDER_DAYS,
  MIN_REMINDER_DAYS,
  saveReminderSettings,
} from '../../commands/save-reminder-settings';
import { parseTimeOfDay } from '../../domain/calendar/parse-time-of-day';
import { commonStrings } from '../../i18n/common';
import { formatTimeOfDay } from '../../i18n/format-time-of-day';
import { reminderSettingsStrings } from '../../i18n/settings';
import { settingsQuery } from '../../storage/queries/settings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ChoiceChips } from '../../ui/choice-chips';
import { Text } from '../../ui/primitives';
import { SheetScreen } from '../../ui/sheet-screen';
import { Stepper } from '../../ui/stepper';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useExecuteCommand, useStorageQuery } from '../data-access';
import { createParsedSchema, FormTextField, useSheetForm } from '../forms';
import { NotificationPermissionBanner } from './notification-permission-banner';

const SUGGESTED_TIMES = ['09:00', '12:00', '17:30', '20:00'];

const reminderSchema = z.object({
  reminderDays: z.number(),
  reminderMinuteOfDay: createParsedSchema(parseTimeOfDay, reminderSettingsStrings.timeErrors),
});

export function ReminderSettingsScreen() {
  const { reminderDays, reminderMinuteOfDay } = useStorageQuery(settingsQuery);
  const executeCommand = useExecuteCommand();
  const { control, submitForm } = useSheetForm({
    schema: reminderSchema,
    defaultValues: { reminderDays, reminderMinuteOfDay: formatTimeOfDay(reminderMinuteOfDay) },
    saveValues: (values) =>
      executeCommand(saveReminderSettings, values, () => reminderSettingsStrings.saved).isSaved,
  });
  const isLargeText = useIsLargeText();
  const { field: daysField } = useController({ control, name: 'reminderDays' });
  const { field: timeField } = useController({ control, name: 'reminderMinuteOfDay' });

  return (
    <SheetScreen
      title={reminderSettingsStrings.title}
      footer={<Button label={commonStrings.save} onPress={submitForm} />}
    >
      <NotificationPermissionBanner />
      <Card flexDirection="row" flexWrap="wrap" alignItems="center" gap="m">
        <Text variant="strong" flex={1} minWidth={isLargeText ? '100%' : 0}>
          {reminderSettingsStrings.leadTime(daysField.value)}
        </Text>
        <Stepper
          label={reminderSettingsStrings.dayCount}
          value={daysField.value}
          minimum={MIN_REMINDER_DAYS}
          maximum={MAX_REMINDER_DAYS}
          onChange={daysField.onChange}
        />
      </Card>
      <Card gap="s">
        <FormTextField
          control={control}
          name="reminderMinuteOfDay"
          label={reminderSettingsStrings.time}
          hint={reminderSettingsStrings.timeHint}
          inputMode="decimal"
          selectTextOnFocus
          onSubmitEditing={submitForm}
        />
        <ChoiceChips
          label={reminderSettingsStrings.suggestedTimes}
          options={SUGGESTED_TIMES}
          getOptionLabel={(time) => time}
          value={timeField.value}
          onChange={timeField.onChange}
        />
      </Card>
    </SheetScreen>
  );
}
