import Wallet from 'lucide-react-native/icons/wallet';
import { addMonths, type LocalMonth } from '../../domain/calendar/local-month';
import { expenseStrings } from '../../i18n/expenses';
import { formatMonth } from '../../i18n/format-month';
import type { MonthSummary } from '../../storage/queries/month-summary';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { PeriodStepper } from '../../ui/period-stepper';
import { Box, Text } from '../../ui/primitives';
import { CategoryBreakdown } from './category-breakdown';

type MonthCardProps = {
  month: LocalMonth;
  isRunning: boolean;
  summary: MonthSummary;
  onMonthChange: (month: LocalMonth) => void;
};

export function MonthCard({ month, isRunning, summary, onMonthChange }: MonthCardProps) {
  const { totalKurus, comparisonKurus, categoryAmounts } = summary;
  return (
    <Card padding="none">
      <PeriodStepper
        title={formatMonth(month)}
        previousLabel={expenseStrings.previousMonth}
        nextLabel={expenseStrings.nextMonth}
        isLatest={isRunning}
        onStep={(step) => onMonthChange(addMonths(month, step))}
      />
      {totalKurus === 0 ? (
        <EmptyState icon={Wallet} title={expenseStrings.emptyTitle} message={expenseStrings.emptyMessage} />
      ) : (
        <Box gap="m" paddingHorizontal="l" paddingBottom="l">
          <CategoryBreakdown categoryAmounts={categoryAmounts} totalKurus={totalKurus} />
          {comparisonKurus > 0 && (
            <Box borderTopWidth={1} borderColor="divider" paddingTop="m">
              <Text variant="caption" textAlign="center">
                {expenseStrings.describeChange(totalKurus / comparisonKurus - 1, isRunning)}
              </Text>
            </Box>
          )}
        </Box>
      )}
    </Card>
  );
}
