import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { deleteFoodLogEntry, editFoodLogEntry } from '../../commands/food-log';
import { type FoodLogEntry, getEntryChoice } from '../../domain/health/food-log-entry';
import type { Unit } from '../../domain/quantity/quantity';
import { commonStrings } from '../../i18n/common';
import { foodLogStrings } from '../../i18n/food-log';
import { formatServing } from '../../i18n/format-intake';
import { findEntryStock } from '../../storage/queries/entry-stock';
import { findFoodLogEntry } from '../../storage/queries/food-log';
import { closeScreen } from '../../ui/close-screen';
import { useDialogs } from '../../ui/dialog/dialog-context';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { SheetScreen } from '../../ui/sheet-screen';
import { useConnection, useExecuteCommand } from '../data-access';
import { EntryForm } from './entry-form';
import type { EntryValues } from './entry-schema';
import { useIncreaseQuestion } from './use-increase-question';

function createReturnStockChoice(entry: FoodLogEntry) {
  const { title, message, accept, decline } = foodLogStrings.returnStock;
  return {
    title,
    message: message(entry.name, formatServing(entry)),
    options: [
      { label: accept, value: true },
      { label: decline, value: false },
    ],
  };
}

function EditEntrySheet({ entry, stockUnit }: { entry: FoodLogEntry; stockUnit?: Unit }) {
  const { id: entryId, name, date, meal } = entry;
  const executeCommand = useExecuteCommand();
  const { askChoice } = useDialogs();
  const askIncreaseQuestion = useIncreaseQuestion(entry);
  const [isDeleted, setIsDeleted] = useState(false);

  // The sheet closes once the form is unmounted, which would otherwise ask about its unsaved changes.
  useEffect(() => {
    if (isDeleted) closeScreen();
  }, [isDeleted]);

  async function saveEntry(values: EntryValues): Promise<boolean> {
    if (!(await askIncreaseQuestion(values))) return false;
    const getMessage = () => foodLogStrings.updated(values.food.name);
    return executeCommand(editFoodLogEntry, { entryId, ...values }, getMessage).isSaved;
  }

  async function deleteEntry() {
    const returnsStock = stockUnit ? await askChoice(createReturnStockChoice(entry)) : false;
    if (returnsStock === null) return;
    const getMessage = () => foodLogStrings.deleted(name, returnsStock);
    setIsDeleted(executeCommand(deleteFoodLogEntry, { entryId, returnsStock }, getMessage).isSaved);
  }

  if (isDeleted) return <SheetScreen title={name} />;
  return (
    <EntryForm
      initialValues={{ ...getEntryChoice(entry), slot: { date, meal } }}
      stockOption={stockUnit ? { unit: stockUnit, ...foodLogStrings.form.adjustStock } : null}
      submitLabel={commonStrings.save}
      saveValues={saveEntry}
      onSaved={closeScreen}
      onDelete={deleteEntry}
    />
  );
}

export function EditEntryScreen() {
  const { entryId = '' } = useLocalSearchParams<{ entryId?: string }>();
  const connection = useConnection();
  // Read once, so that the entry stays available while the sheet closes after its deletion.
  const [props] = useState(() => {
    const entry = findFoodLogEntry(connection, entryId);
    return entry && { entry, stockUnit: findEntryStock(connection, entry)?.unit };
  });
  return props ? <EditEntrySheet {...props} /> : <NotFoundScreen />;
}
