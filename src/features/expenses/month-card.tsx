import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Wallet from 'lucide-react-native/icons/wallet';
import { addMonths, type LocalMonth } from '../../domain/calendar/local-month';
import { expenseStrings } from '../../i18n/expenses';
import { formatMonth } from '../../i18n/format-month';
import type { MonthSummary } from '../../storage/queries/month-summary';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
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
      <Box flexDirection="row" alignItems="center" paddingHorizontal="xs" paddingTop="xs">
        <IconButton
          variant="plain"
          icon={ChevronLeft}
          label={expenseStrings.previousMonth}
          onPress={() => onMonthChange(addMonths(month, -1))}
        />
        <Text variant="strong" role="heading" aria-live="polite" flex={1} textAlign="center">
          {formatMonth(month)}
        </Text>
        <IconButton
          variant="plain"
          icon={ChevronRight}
          label={expenseStrings.nextMonth}
          isDisabled={isRunning}
          onPress={() => onMonthChange(addMonths(month, 1))}
        />
      </Box>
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
