import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ScanText from 'lucide-react-native/icons/scan-text';
import Share from 'lucide-react-native/icons/share';
import { getLocalMonth } from '../../domain/calendar/local-month';
import { groupBy } from '../../domain/collections/group-by';
import type { Expense } from '../../domain/expenses/expense';
import { expenseExportStrings, expenseStrings } from '../../i18n/expenses';
import { formatDate } from '../../i18n/format-date';
import { receiptStrings } from '../../i18n/receipts';
import { monthSummaryQuery } from '../../storage/queries/month-summary';
import { FloatingButton } from '../../ui/floating-button';
import { GroupedList, type ListGroup } from '../../ui/grouped-list';
import { IconButton } from '../../ui/icon-button';
import { Box } from '../../ui/primitives';
import { Screen } from '../../ui/screen';
import { TabHeader } from '../../ui/tab-header';
import { useActiveHome, useStorageQuery, useToday } from '../data-access';
import { openReceiptScan } from '../receipts';
import { ProgressScreen } from '../transfer';
import { BudgetCard } from './budget-card';
import { DiscardedCostCard } from './discarded-cost-card';
import { ExpenseRow } from './expense-row';
import { MonthCard } from './month-card';
import { TrendCard } from './trend-card';
import { useExpenseExport } from './use-expense-export';
import { useSelectedMonth } from './use-selected-month';

function groupByDay(expenses: Expense[]): ListGroup<Expense>[] {
  return [...groupBy(expenses, (expense) => expense.date)].map(([date, items]) => ({
    title: formatDate(date, 'd MMMM EEEE'),
    items,
  }));
}

export function ExpensesScreen() {
  const home = useActiveHome();
  const today = useToday();
  const currentMonth = getLocalMonth(today);
  const [month, setMonth] = useSelectedMonth(currentMonth);
  const summary = useStorageQuery(monthSummaryQuery, { homeId: home.id, month, today });
  const { progress, exportExpenses } = useExpenseExport();
  if (progress) return <ProgressScreen {...progress} />;

  return (
    <Screen>
      <TabHeader overline={home.name} title={expenseStrings.title}>
        <IconButton
          icon={Share}
          label={expenseExportStrings.title}
          onPress={() => void exportExpenses(month)}
        />
        <IconButton icon={Plus} label={expenseStrings.add} onPress={() => router.navigate('/add-expense')} />
      </TabHeader>
      <GroupedList
        groups={groupByDay(summary.expenses)}
        getItemKey={(expense) => expense.id}
        renderItem={(expense) => <ExpenseRow expense={expense} />}
        header={
          <Box gap="s" paddingBottom="s">
            <MonthCard
              month={month}
              isRunning={month === currentMonth}
              summary={summary}
              onMonthChange={setMonth}
            />
            <Box flexDirection="row" flexWrap="wrap" gap="s">
              <BudgetCard spentKurus={summary.totalKurus} />
              <DiscardedCostCard month={month} />
            </Box>
            <TrendCard trend={summary.trend} />
          </Box>
        }
      />
      <FloatingButton icon={ScanText} label={receiptStrings.scan} onPress={() => openReceiptScan(today)} />
    </Screen>
  );
}
