import { type FieldErrors, type FieldValues, useController } from 'react-hook-form';
import { UNIT_LABELS, type UnitLabel } from '../../domain/quantity/display-amount';
import type { Unit } from '../../domain/quantity/quantity';
import { formatQuantity } from '../../i18n/format-quantity';
import { formStrings } from '../../i18n/forms';
import { ChoiceChips } from '../../ui/choice-chips';
import { Box, Text } from '../../ui/primitives';
import { TextField, type TextFieldProps } from '../../ui/text-field';
import type { FieldBinding } from './form-text-field';
import {
  type QuantityInput,
  readQuantityInput,
  replaceUnitLabel,
  splitQuantityInput,
} from './quantity-input';
import { getMissingPieceSizeUnit, type TargetUnit } from './quantity-schema';

const CONVERTIBLE_UNIT_LABELS: Record<Unit, readonly UnitLabel[]> = {
  g: ['g', 'kg', 'adet'],
  ml: ['ml', 'L', 'adet'],
  pcs: UNIT_LABELS,
};

type QuantityFieldProps = Pick<
  TextFieldProps,
  'label' | 'placeholder' | 'autoFocus' | 'keyboardType' | 'onSubmitEditing'
> & {
  target: TargetUnit;
};

/** An amount with its unit typed or chosen. It asks for the size of one piece when the conversion to `target` needs it. */
export function QuantityField<Input extends FieldValues, Output>({
  control,
  name,
  target,
  ...textProps
}: FieldBinding<Input, Output, QuantityInput> & QuantityFieldProps) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const input: QuantityInput = value;
  const errors = fieldState.error as FieldErrors<QuantityInput> | undefined;

  const result = readQuantityInput(input);
  const parsedText = result.isValid ? formatQuantity(result.value) : null;
  const pieceSizeUnit = result.isValid ? getMissingPieceSizeUnit(result.value, target) : null;

  return (
    <Box gap="xs">
      <TextField
        ref={ref}
        value={input.text}
        onChangeText={(text) => onChange({ ...input, text })}
        error={errors?.text?.message}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        trailing={
          parsedText !== input.text && (
            <Text color="muted" paddingRight="m">
              {parsedText}
            </Text>
          )
        }
        {...textProps}
      />
      <ChoiceChips
        label={formStrings.unit}
        options={CONVERTIBLE_UNIT_LABELS[target?.unit ?? 'pcs']}
        getOptionLabel={(option) => option}
        value={splitQuantityInput(input).unitLabel}
        onChange={(option) => onChange(replaceUnitLabel(input, option))}
      />
      {pieceSizeUnit && (
        <TextField
          label={formStrings.pieceSize(pieceSizeUnit)}
          hint={formStrings.pieceSizeHint}
          value={input.pieceSizeText}
          onChangeText={(pieceSizeText) => onChange({ ...input, pieceSizeText })}
          error={errors?.pieceSizeText?.message}
          keyboardType="decimal-pad"
        />
      )}
    </Box>
  );
}
