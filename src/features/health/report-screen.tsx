import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState } from 'react';
import { addMonths, getLocalMonth } from '../../domain/calendar/local-month';
import { formatMonth } from '../../i18n/format-month';
import { healthStrings } from '../../i18n/health';
import { nutritionReportQuery } from '../../storage/queries/nutrition-summaries';
import { calorieTargetQuery } from '../../storage/queries/profile';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { PeriodStepper } from '../../ui/period-stepper';
import { Box } from '../../ui/primitives';
import { Screen } from '../../ui/screen';
import { ScreenBody } from '../../ui/screen-body';
import { StackHeader } from '../../ui/stack-header';
import { useStorageQuery, useToday } from '../data-access';
import { PremiumGuard } from '../premium';
import { DailyChart } from './daily-chart';
import { ReportAverages } from './report-averages';
import { ReportShares } from './report-shares';

const strings = healthStrings.report;

function Report() {
  const today = useToday();
  const [month, setMonth] = useState(getLocalMonth(today));
  const targetKcal = useStorageQuery(calorieTargetQuery);
  const report = useStorageQuery(nutritionReportQuery, { month, today });
  const previousReport = useStorageQuery(nutritionReportQuery, { month: addMonths(month, -1), today });

  return (
    <>
      <Card padding="none">
        <PeriodStepper
          title={formatMonth(month)}
          previousLabel={strings.previousMonth}
          nextLabel={strings.nextMonth}
          isLatest={month >= getLocalMonth(today)}
          onStep={(monthCount) => setMonth(addMonths(month, monthCount))}
        />
        {report ? (
          <Box paddingHorizontal="l" paddingBottom="m">
            <DailyChart period="month" days={report.days} nutrient="kcal" reference={targetKcal} />
          </Box>
        ) : (
          <EmptyState icon={CalendarRange} title={strings.emptyTitle} message={strings.emptyMessage} />
        )}
      </Card>
      {targetKcal === null && (
        <Button
          variant="secondary"
          label={healthStrings.setTarget}
          onPress={() => router.navigate('/profile')}
        />
      )}
      {report && (
        <>
          <ReportAverages report={report} previousReport={previousReport} />
          <ReportShares report={report} previousReport={previousReport} />
        </>
      )}
    </>
  );
}

export function ReportScreen() {
  return (
    <Screen>
      <StackHeader title={strings.title} />
      <ScreenBody>
        <PremiumGuard featureName={strings.title} description={strings.description}>
          <Report />
        </PremiumGuard>
      </ScreenBody>
    </Screen>
  );
}
