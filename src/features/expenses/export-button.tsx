import Share from 'lucide-react-native/icons/share';
import { getMonthRange, type LocalMonth } from '../../domain/calendar/local-month';
import { expenseExportStrings } from '../../i18n/expenses';
import { formatMonth } from '../../i18n/format-month';
import { useServices } from '../../services/services-context';
import { listExpenses } from '../../storage/queries/expenses';
import { useDialogs } from '../../ui/dialog/dialog-context';
import { IconButton } from '../../ui/icon-button';
import { showToast } from '../../ui/toast/show-toast';
import { useActiveHome, useConnection } from '../data-access';
import { formatExpensesCsv } from './format-expenses-csv';

export function ExportButton({ month }: { month: LocalMonth }) {
  const { fileStorage, sharing } = useServices();
  const { askChoice } = useDialogs();
  const connection = useConnection();
  const home = useActiveHome();

  /** An `exportedMonth` of `null` selects all expenses. */
  async function shareExpenses(exportedMonth: LocalMonth | null): Promise<void> {
    const expenses = listExpenses(
      connection,
      home.id,
      exportedMonth ? getMonthRange(exportedMonth) : undefined,
    );
    if (expenses.length === 0) return showToast(expenseExportStrings.nothingToExport);
    const file = await fileStorage.writeExport(
      { name: expenseExportStrings.fileName(exportedMonth), mimeType: 'text/csv' },
      (writeChunk) => writeChunk(new TextEncoder().encode(formatExpensesCsv(expenses.reverse()))),
    );
    await sharing.shareFile(file);
  }

  async function exportExpenses(): Promise<void> {
    const scope = await askChoice({
      title: expenseExportStrings.title,
      message: expenseExportStrings.message,
      options: [
        { value: 'month', label: formatMonth(month) },
        { value: 'all', label: expenseExportStrings.allExpenses },
      ],
    });
    if (!scope) return;
    try {
      await shareExpenses(scope === 'month' ? month : null);
    } catch (error) {
      console.error('shareExpenses failed', error);
      showToast(expenseExportStrings.failed);
    }
  }

  return <IconButton icon={Share} label={expenseExportStrings.title} onPress={() => void exportExpenses()} />;
}
