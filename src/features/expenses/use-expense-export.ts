import { getMonthRange, type LocalMonth } from '../../domain/calendar/local-month';
import type { ReportProgress } from '../../domain/transfer/progress';
import { expenseExportStrings as strings } from '../../i18n/expenses';
import { formatMonth } from '../../i18n/format-month';
import { useServices } from '../../services/services-context';
import { listExpenseMonths, listExpenses } from '../../storage/queries/expenses';
import { useDialogs } from '../../ui/dialog/dialog-context';
import { showToast } from '../../ui/toast/show-toast';
import { useActiveHome, useConnection } from '../data-access';
import { useTransferTask } from '../transfer';
import { formatCsvHeader, formatCsvRows } from './format-expenses-csv';

/** `exportExpenses` asks whether to export `month` or everything. Only the latter sets `progress`. */
export function useExpenseExport() {
  const { fileStorage, sharing } = useServices();
  const { askChoice } = useDialogs();
  const connection = useConnection();
  const homeId = useActiveHome().id;
  const { progress, runTask } = useTransferTask();

  function writeFile(name: string, months: LocalMonth[], reportProgress?: ReportProgress) {
    const encoder = new TextEncoder();
    return fileStorage.writeExport({ name, mimeType: 'text/csv' }, async (writeChunk) => {
      writeChunk(encoder.encode(formatCsvHeader()));
      for (const [index, month] of months.entries()) {
        const expenses = listExpenses(connection, homeId, getMonthRange(month)).reverse();
        writeChunk(encoder.encode(formatCsvRows(expenses)));
        await reportProgress?.((index + 1) / months.length);
      }
    });
  }

  async function shareMonth(month: LocalMonth): Promise<void> {
    if (listExpenses(connection, homeId, getMonthRange(month)).length === 0)
      return showToast(strings.nothingToExport);
    await sharing.shareFile(await writeFile(strings.fileName(month), [month]));
  }

  async function shareAllMonths(): Promise<void> {
    const months = listExpenseMonths(connection, homeId);
    if (months.length === 0) return showToast(strings.nothingToExport);
    const outcome = await runTask(strings.writing, ({ reportProgress }) =>
      writeFile(strings.fileName(null), months, reportProgress),
    );
    if (outcome) await sharing.shareFile(outcome.result);
  }

  async function exportExpenses(month: LocalMonth): Promise<void> {
    const scope = await askChoice({
      title: strings.title,
      message: strings.message,
      options: [
        { value: 'month', label: formatMonth(month) },
        { value: 'all', label: strings.allExpenses },
      ],
    });
    if (!scope) return;
    try {
      await (scope === 'month' ? shareMonth(month) : shareAllMonths());
    } catch (error) {
      console.error('exportExpenses failed', error);
      showToast(strings.failed);
    }
  }

  return { progress, exportExpenses };
}
