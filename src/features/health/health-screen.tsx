import { router } from 'expo-router';
import { useState } from 'react';
import { addDays, type LocalDate } from '../../domain/calendar/local-date';
import { getReferenceIntakes } from '../../domain/health/reference-intakes';
import { formatDate, formatLongDate } from '../../i18n/format-date';
import { healthStrings } from '../../i18n/health';
import { dayEntriesQuery } from '../../storage/queries/food-log';
import { calorieTargetQuery } from '../../storage/queries/profile';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { PeriodStepper } from '../../ui/period-stepper';
import { Box } from '../../ui/primitives';
import { Screen } from '../../ui/screen';
import { useStorageQuery, useToday } from '../data-access';
import { FoodLogList } from '../food-log';
import { useIsPremium } from '../premium';
import { DashboardPreview } from './dashboard-preview';
import { DayDashboard, DayEnergy } from './day-summary';
import { HealthHeader } from './health-header';
import { WeekSection } from './week-section';

/** A selection lasts until the date changes, so that the next morning's breakfast is not logged under an old day. */
function useSelectedDate(today: LocalDate): [LocalDate, (date: LocalDate) => void] {
  const [selection, setSelection] = useState({ date: today, selectedOn: today });
  const isValid = selection.selectedOn === today && selection.date < today;
  return [isValid ? selection.date : today, (date) => setSelection({ date, selectedOn: today })];
}

export function HealthScreen() {
  const today = useToday();
  const isPremium = useIsPremium();
  const [date, selectDate] = useSelectedDate(today);
  const entries = useStorageQuery(dayEntriesQuery, date);
  const references = getReferenceIntakes(useStorageQuery(calorieTargetQuery));
  const DaySummary = isPremium ? DayDashboard : DayEnergy;

  return (
    <Screen>
      <HealthHeader date={date} onDateChange={selectDate} />
      <FoodLogList
        date={date}
        entries={entries}
        header={
          <>
            <Card padding="none">
              <PeriodStepper
                title={`${formatLongDate(date, today)} ${formatDate(date, 'EEEE')}`}
                previousLabel={healthStrings.previousDay}
                nextLabel={healthStrings.nextDay}
                isLatest={date === today}
                onStep={(dayCount) => selectDate(addDays(date, dayCount))}
              />
              <Box paddingHorizontal="l" paddingBottom="l" gap="m">
                <DaySummary entries={entries} references={references} />
                {references.kcal === null && (
                  <Button
                    variant="secondary"
                    label={healthStrings.setTarget}
                    onPress={() => router.navigate('/profile')}
                  />
                )}
              </Box>
            </Card>
            {date !== today && (
              <Button variant="text" label={healthStrings.returnToToday} onPress={() => selectDate(today)} />
            )}
            {isPremium && <WeekSection endDate={date} references={references} />}
          </>
        }
        footer={!isPremium && <DashboardPreview />}
      />
    </Screen>
  );
}
