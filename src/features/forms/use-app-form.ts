import { useRef } from 'react';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import type { ZodType } from 'zod';
import { commonStrings } from '../../i18n/common';
import { showToast } from '../../ui/toast/show-toast';
import { createResolver } from './create-resolver';

export type AppFormOptions<Input, Output> = {
  /** Turns the typed text into values. Its messages appear at the fields. */
  schema: ZodType<Output, Input>;
  defaultValues: NoInfer<Input>;
  /** Returns whether the values were saved. After `false` the form keeps its content and can be submitted again. */
  saveValues: (values: Output) => boolean | Promise<boolean>;
  onSaved?: () => void;
  /** Clears the form after each save, so that it can be filled in again. */
  isReusable?: boolean;
};

/** A form that saves its content at most once, however often `submitForm` is called. */
export function useAppForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  saveValues,
  onSaved,
  isReusable,
}: AppFormOptions<Input, Output>) {
  const form = useForm<Input, unknown, Output>({
    resolver: createResolver(schema),
    defaultValues: defaultValues as DefaultValues<Input>,
  });
  const saveStatus = useRef<'editing' | 'saving' | 'saved'>('editing');

  async function saveOnce(values: Output): Promise<void> {
    if (saveStatus.current !== 'editing') return;
    saveStatus.current = 'saving';
    let isSaved = false;
    try {
      isSaved = await saveValues(values);
    } catch (error) {
      console.error('saveValues failed', error);
      showToast(commonStrings.saveFailed);
    }
    saveStatus.current = isSaved && !isReusable ? 'saved' : 'editing';
    if (!isSaved) return;
    if (isReusable) form.reset();
    onSaved?.();
  }

  return {
    ...form,
    submitForm: () => void form.handleSubmit(saveOnce)(),
    isSaved: () => saveStatus.current === 'saved',
  };
}
