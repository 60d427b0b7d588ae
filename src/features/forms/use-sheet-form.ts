import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { FieldValues } from 'react-hook-form';
import { formStrings } from '../../i18n/forms';
import { closeScreen } from '../../ui/close-screen';
import { useDialogs } from '../../ui/dialog/dialog-context';
import { type AppFormOptions, useAppForm } from './use-app-form';

/** A form that is its own route. It closes after saving, and asks before it is closed with unsaved changes. */
export function useSheetForm<Input extends FieldValues, Output>(options: AppFormOptions<Input, Output>) {
  const form = useAppForm({ onSaved: closeScreen, ...options });
  const navigation = useNavigation();
  const { askConfirmation } = useDialogs();

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    if (form.isSaved() || (await askConfirmation(formStrings.discardConfirmation)))
      navigation.dispatch(data.action);
  });

  return form;
}
