import { useState } from 'react';
import { useController } from 'react-hook-form';
import type { Food, Serving, ServingUnit } from '../../domain/health/food';
import { convertServing, getBaseUnit, isBaseUnit, listServingUnits } from '../../domain/health/serving';
import { MILLI_PER_UNIT, type Unit } from '../../domain/quantity/quantity';
import { foodLogStrings } from '../../i18n/food-log';
import { servingUnitNames } from '../../i18n/format-intake';
import { formatNumberInput } from '../../i18n/format-number-input';
import { formStrings } from '../../i18n/forms';
import { ChoiceChips } from '../../ui/choice-chips';
import { Box, Text } from '../../ui/primitives';
import { FormTextField } from '../forms';
import { type EntryControl, needsPieceSize } from './entry-schema';

type ServingFieldsProps = {
  control: EntryControl;
  food: Food;
  initialServing: Serving;
  stockUnit: Unit | null;
};

export function ServingFields({ control, food, initialServing, stockUnit }: ServingFieldsProps) {
  const { onChange: setAmount } = useController({ control, name: 'amount' }).field;
  const { onChange: setPieceSize } = useController({ control, name: 'pieceSize' }).field;
  const { value: unit, onChange: setUnit } = useController({ control, name: 'unit' }).field;
  const [isAmountTyped, setIsAmountTyped] = useState(false);
  const units = listServingUnits(food);

  function typeAmount(text: string) {
    setIsAmountTyped(true);
    setAmount(text);
  }

  function changeUnit(nextUnit: ServingUnit) {
    setUnit(nextUnit);
    // An invalid value in a hidden field would block saving.
    if (!needsPieceSize(food, nextUnit, stockUnit)) setPieceSize('');
    if (isAmountTyped) return;
    // A proposed amount follows the unit, so that 200 ml does not become 200 glasses.
    const keepsAmount = isBaseUnit(nextUnit) || nextUnit === initialServing.unit;
    const amountMilli = keepsAmount ? convertServing(food, initialServing, nextUnit) : MILLI_PER_UNIT;
    setAmount(amountMilli === null ? '' : formatNumberInput(amountMilli / MILLI_PER_UNIT));
  }

  return (
    <Box gap="xs">
      <FormTextField
        control={control}
        name="amount"
        label={foodLogStrings.form.amount}
        onChangeText={typeAmount}
        keyboardType="decimal-pad"
        selectTextOnFocus
        trailing={
          <Text color="muted" paddingRight="m">
            {servingUnitNames[unit]}
          </Text>
        }
      />
      {units.length > 1 && (
        <ChoiceChips
          label={formStrings.unit}
          options={units}
          getOptionLabel={(option) => servingUnitNames[option]}
          value={unit}
          onChange={changeUnit}
        />
      )}
      {needsPieceSize(food, unit, stockUnit) && (
        <FormTextField
          control={control}
          name="pieceSize"
          label={formStrings.pieceSize(getBaseUnit(food))}
          hint={foodLogStrings.form.pieceSizeHint}
          keyboardType="decimal-pad"
        />
      )}
    </Box>
  );
}
