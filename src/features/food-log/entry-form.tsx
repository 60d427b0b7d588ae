import { type ReactNode, useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { MEALS } from '../../domain/health/meal';
import type { Unit } from '../../domain/quantity/quantity';
import { commonStrings } from '../../i18n/common';
import { foodLogStrings } from '../../i18n/food-log';
import { Button } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { Box } from '../../ui/primitives';
import { SheetScreen } from '../../ui/sheet-screen';
import { SwitchRow } from '../../ui/switch-row';
import { useToday } from '../data-access';
import { ChoiceField, DateField, useSheetForm } from '../forms';
import { createEntryInput, createEntrySchema, type EntryValues, hasEditableNutrients } from './entry-schema';
import { NutrientFields } from './nutrient-fields';
import { ServingFields } from './serving-fields';
import { ServingSummary } from './serving-summary';

type EntryFormProps = {
  initialValues: EntryValues;
  /** The switch that applies the entry to the pantry's stock in `unit`; `null` when there is no such stock. */
  stockOption: { unit: Unit; title: string; subtitle?: string } | null;
  notice?: ReactNode;
  submitLabel: string;
  saveValues: (values: EntryValues) => boolean | Promise<boolean>;
  onSaved: () => void;
  onDelete?: () => void;
};

export function EntryForm({
  initialValues,
  stockOption,
  notice,
  submitLabel,
  saveValues,
  onSaved,
  onDelete,
}: EntryFormProps) {
  const { food, serving } = initialValues;
  const isNewFood = food.nutrientSource === 'custom' && food.per100.kcal === null;
  const today = useToday();
  const stockUnit = stockOption?.unit ?? null;
  const schema = useMemo(() => createEntrySchema(food, stockUnit, today), [food, stockUnit, today]);
  const { control, submitForm } = useSheetForm({
    schema,
    defaultValues: createEntryInput(initialValues),
    saveValues,
    onSaved,
  });
  const { value: changesStock, onChange: setChangesStock } = useController({
    control,
    name: 'changesStock',
  }).field;
  const enteredValues = schema.safeParse(useWatch({ control })).data;

  return (
    <SheetScreen
      title={isNewFood ? foodLogStrings.form.customTitle : food.name}
      footer={
        <Box flexDirection="row" gap="s">
          {onDelete && (
            <Box minWidth={88}>
              <Button variant="danger" label={commonStrings.delete} onPress={onDelete} />
            </Box>
          )}
          <Box flex={1}>
            <Button label={submitLabel} onPress={submitForm} />
          </Box>
        </Box>
      }
    >
      {notice}
      {hasEditableNutrients(food) ? (
        <NutrientFields control={control} food={food} />
      ) : (
        <ServingSummary food={food} choice={enteredValues} />
      )}
      <ServingFields control={control} food={food} initialServing={serving} stockUnit={stockUnit} />
      {stockOption && (
        <RowCard>
          <SwitchRow
            title={stockOption.title}
            subtitle={stockOption.subtitle}
            isOn={changesStock}
            onChange={setChangesStock}
          />
        </RowCard>
      )}
      <ChoiceField
        control={control}
        name="meal"
        label={foodLogStrings.meal}
        options={MEALS}
        getOptionLabel={(meal) => foodLogStrings.meals[meal]}
      />
      <DateField control={control} name="date" label={foodLogStrings.form.date} direction="past" />
    </SheetScreen>
  );
}
