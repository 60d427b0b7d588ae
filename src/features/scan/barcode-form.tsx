import { Keyboard } from 'react-native';
import { z } from 'zod';
import { parseBarcodeInput } from '../../domain/barcode/parse-barcode';
import { inputErrors } from '../../i18n/input-errors';
import { scanStrings } from '../../i18n/scan';
import { Button } from '../../ui/button';
import { useDialogs } from '../../ui/dialog/dialog-context';
import { createParsedSchema, FormTextField, useAppForm } from '../forms';

const barcodeSchema = z.object({ code: createParsedSchema(parseBarcodeInput, inputErrors.barcode) });

export function BarcodeForm({
  autoFocus,
  onSubmit,
}: {
  autoFocus?: boolean;
  onSubmit: (barcode: string) => void;
}) {
  const { askConfirmation } = useDialogs();
  const { control, submitForm } = useAppForm({
    schema: barcodeSchema,
    defaultValues: { code: '' },
    isReusable: true,
    async saveValues({ code: { barcode, hasValidCheckDigit } }) {
      if (!hasValidCheckDigit && !(await askConfirmation(scanStrings.checkDigitConfirmation))) return false;
      Keyboard.dismiss();
      onSubmit(barcode);
      return true;
    },
  });

  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label={scanStrings.barcode}
        keyboardType="number-pad"
        autoFocus={autoFocus}
        onSubmitEditing={submitForm}
      />
      <Button label={scanStrings.findProduct} onPress={submitForm} />
    </>
  );
}
